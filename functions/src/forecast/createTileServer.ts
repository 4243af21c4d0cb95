import * as logger from 'firebase-functions/logger';
import { LRUCache } from 'lru-cache';
import { MODEL_IDS, type ForecastManifest } from '../../../domain/forecast/frames';
import { COLOR_SCALES } from '../../../domain/forecast/layers';
import { RADAR_REGION_IDS } from '../../../domain/forecast/radarRegions';
import type { TileRequest } from '../../../domain/forecast/tilePaths';
import { MINUTE_MS } from '../../../domain/time';
import { createCellReader } from './createCellReader';
import { encodeTile } from './encodeTile';
import { sampleTile } from './sampleTile';
import { RENDER_CACHE_TTL_MS, type ForecastSources } from './sources';

const LATEST_TTL_MS = 2 * MINUTE_MS;

/** Above zoom 10, Android requests the same tile once for each screen tile that it scales it to. */
const MAX_CACHED_TILE_COUNT = 256;

export interface TileServer {
  /** Throws when no model is available. */
  getManifest(): Promise<ForecastManifest>;
  /** Returns a PNG image, or null when the frame is not published for the tile. */
  getTile(request: TileRequest): Promise<Buffer | null>;
}

export function createTileServer(sources: ForecastSources): TileServer {
  const { modelSource, radarSource } = sources;
  const readCells = createCellReader(modelSource);
  const getRuns = cacheLatest(MODEL_IDS, (id) => modelSource.fetchLatestRun(id));
  const getRadarTimes = cacheLatest(RADAR_REGION_IDS, (id) => radarSource.fetchLatestTime(id));

  async function renderTile({ frame, tile }: TileRequest): Promise<Buffer | undefined> {
    if (frame.kind === 'observed') return radarSource.fetchTile(frame, tile);
    const values = await sampleTile(readCells, frame, tile);
    return values ? encodeTile(values, COLOR_SCALES[frame.layer]) : undefined;
  }

  const tileCache = new LRUCache<string, Buffer, TileRequest>({
    max: MAX_CACHED_TILE_COUNT,
    ttl: RENDER_CACHE_TTL_MS,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _staleValue, { context }) => renderTile(context),
  });

  return {
    async getManifest(): Promise<ForecastManifest> {
      const [runs, radarTimes] = await Promise.all([getRuns(), getRadarTimes()]);
      if (!runs.us && !runs.global) throw new Error('No model run is available');
      return { runs, radarTimes };
    },

    async getTile(request: TileRequest): Promise<Buffer | null> {
      return (await tileCache.fetch(JSON.stringify(request), { context: request })) ?? null;
    },
  };
}

/** Returns a getter of the latest value for each id. After a failure it is the last one, or null. */
function cacheLatest<Id extends string, Value>(
  ids: readonly Id[],
  fetchLatest: (id: Id) => Promise<Value>,
): () => Promise<Record<Id, Value | null>> {
  const cache = new LRUCache<Id, [Id, Value | null]>({
    max: ids.length,
    ttl: LATEST_TTL_MS,
    fetchMethod: async (id, staleEntry) => {
      try {
        return [id, await fetchLatest(id)];
      } catch (error) {
        logger.warn(`Forecast source ${id} is unavailable`, error);
        return [id, staleEntry?.[1] ?? null];
      }
    },
  });
  return async () => {
    const entries = await Promise.all(ids.map((id) => cache.forceFetch(id)));
    return Object.fromEntries(entries) as Record<Id, Value | null>;
  };
}
