import type { ForecastManifest, Frame } from '../domain/forecast/frames';
import { formatTilePathTemplate } from '../domain/forecast/tilePaths';
import { fillTileTemplate, type Tile } from '../domain/forecast/tiles';
import { SECOND_MS } from '../domain/time';
import { fetchAnonymously, fetchJson, HttpStatusError } from './fetchJson';

const TIMEOUT_MS = 20 * SECOND_MS;

export interface ForecastService {
  fetchManifest(): Promise<ForecastManifest>;
  getTileUrlTemplate(frame: Frame): string;
  /** Downloads one tile. The phones' maps report neither loaded nor failed tiles themselves. */
  isTilePublished(frame: Frame, tile: Tile): Promise<boolean>;
}

export function createForecastService(functionsUrl: string): ForecastService {
  const getTileUrlTemplate = (frame: Frame): string =>
    `${functionsUrl}/forecast${formatTilePathTemplate(frame)}`;

  return {
    getTileUrlTemplate,

    async fetchManifest() {
      const manifest = await fetchJson(`${functionsUrl}/forecast/manifest`, TIMEOUT_MS);
      const { runs, radarTimes } = manifest as Partial<ForecastManifest>;
      if (!runs || !radarTimes) throw new Error('Forecast manifest lacks runs or radarTimes');
      return { runs, radarTimes };
    },

    async isTilePublished(frame, tile) {
      const url = fillTileTemplate(getTileUrlTemplate(frame), tile);
      const response = await fetchAnonymously(url, TIMEOUT_MS);
      if (response.ok || response.status === 404) return response.ok;
      throw new HttpStatusError(response.status);
    },
  };
}
