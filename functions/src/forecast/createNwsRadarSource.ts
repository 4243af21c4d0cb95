import type { ObservedFrame } from '../../../domain/forecast/frames';
import type { RadarRegionId } from '../../../domain/forecast/radarRegions';
import { TILE_SIZE, type Tile } from '../../../domain/forecast/tiles';
import { fetchSource } from './fetchSource';
import type { RadarSource } from './sources';

export const NWS_RADAR_URL = 'https://opengeo.ncep.noaa.gov/geoserver';

const HALF_WORLD_METERS = Math.PI * 6_378_137;
const TIME_DIMENSION_PATTERN = /<Dimension[^>]*name="time"[^>]*>([^<]+)</;

/** Reads the National Weather Service's base reflectivity mosaics from its WMS at baseUrl. */
export function createNwsRadarSource(baseUrl: string): RadarSource {
  function requestWms(regionId: RadarRegionId, params: Record<string, string>): Promise<Response> {
    const query = new URLSearchParams({ service: 'WMS', version: '1.3.0', ...params });
    return fetchSource(`${baseUrl}/${regionId}/${getLayerName(regionId)}/ows?${query}`);
  }

  return {
    async fetchLatestTime(regionId: RadarRegionId): Promise<number> {
      const response = await requestWms(regionId, { request: 'GetCapabilities' });
      const [, timeList = ''] = TIME_DIMENSION_PATTERN.exec(await response.text()) ?? [];
      const latestTime = Math.max(...timeList.split(',').map((text) => Date.parse(text.trim())));
      if (Number.isNaN(latestTime)) throw new Error(`Radar region ${regionId} lists no times`);
      return latestTime;
    },

    async fetchTile({ regionId, time }: ObservedFrame, tile: Tile): Promise<Buffer> {
      const response = await requestWms(regionId, {
        request: 'GetMap',
        layers: getLayerName(regionId),
        styles: '',
        crs: 'EPSG:3857',
        bbox: getMercatorBox(tile).join(','),
        width: String(TILE_SIZE),
        height: String(TILE_SIZE),
        format: 'image/png',
        transparent: 'true',
        time: new Date(time).toISOString(),
      });
      // A WMS reports an error as XML with status 200.
      const contentType = response.headers.get('content-type');
      if (!contentType?.startsWith('image/png')) {
        throw new Error(`Radar region ${regionId} returned content type ${contentType}`);
      }
      return Buffer.from(await response.arrayBuffer());
    },
  };
}

function getLayerName(regionId: RadarRegionId): string {
  return `${regionId}_bref_qcd`;
}

/** Returns the west, south, east and north edges of a tile in EPSG:3857 metres. */
function getMercatorBox({ z, x, y }: Tile): number[] {
  const tileMeters = (2 * HALF_WORLD_METERS) / 2 ** z;
  const west = x * tileMeters - HALF_WORLD_METERS;
  const north = HALF_WORLD_METERS - y * tileMeters;
  return [west, north - tileMeters, west + tileMeters, north];
}
