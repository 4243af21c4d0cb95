import type { BlockCache, OmFileReader, OmHttpBackend } from '@openmeteo/file-reader';
import { LRUCache } from 'lru-cache';
import { array, boolean, date, object } from 'yup';
import type { ModelId, ModelRun } from '../../../domain/forecast/frames';
import { fetchSource } from './fetchSource';
import { GRIDS } from './grids';
import { SOURCE_TIMEOUT_MS, type CellRange, type Field, type ModelSource } from './sources';

export const OPEN_METEO_SPATIAL_URL = 'https://openmeteo.s3.amazonaws.com/data_spatial';

const DOMAINS: Record<ModelId, string> = { us: 'ncep_rrfs_conus', global: 'ecmwf_ifs025' };
const RANGE_BYTES = 64 * 1024;
const MAX_CACHED_RANGE_COUNT = 256;
const MAX_OPEN_FILE_COUNT = 256;

const latestRunSchema = object({
  completed: boolean().required().isTrue(),
  reference_time: date().required(),
  valid_times: array(date().required()).required().min(1),
});

type ReaderLibrary = typeof import('@openmeteo/file-reader');

/** Reads Open-Meteo's spatial .om files under baseUrl by HTTP range request. */
export function createOpenMeteoModelSource(baseUrl: string): ModelSource {
  const rangeCache = createRangeCache();
  // A backend remembers its file's size, which saves a HEAD request for each read.
  const backendsByUrl = new LRUCache<string, OmHttpBackend>({ max: MAX_OPEN_FILE_COUNT });
  let libraryPromise: Promise<ReaderLibrary> | undefined;

  async function openFile(library: ReaderLibrary, url: string): Promise<OmFileReader | null> {
    const backend =
      backendsByUrl.get(url) ?? new library.OmHttpBackend({ url, timeoutMs: SOURCE_TIMEOUT_MS });
    backendsByUrl.set(url, backend);
    try {
      return await backend.asCachedReader(rangeCache);
    } catch (error) {
      // A backend would repeat its first failure forever.
      backendsByUrl.delete(url);
      if (error instanceof Error && 'statusCode' in error && error.statusCode === 404) return null;
      throw error;
    }
  }

  return {
    async fetchLatestRun(modelId: ModelId): Promise<ModelRun> {
      const response = await fetchSource(`${baseUrl}/${DOMAINS[modelId]}/latest.json`);
      const run = await latestRunSchema.validate(await response.json());
      return {
        runTime: run.reference_time.getTime(),
        lastValidTime: Math.max(...run.valid_times.map((time) => time.getTime())),
      };
    },

    async readCells(field: Field, range: CellRange): Promise<Float32Array | null> {
      const library = await (libraryPromise ??= loadLibrary());
      const file = await openFile(library, `${baseUrl}/${formatFilePath(field)}`);
      const variable = await file?.getChildByName(field.variable).finally(() => file.dispose());
      if (!variable) return null;
      try {
        assertDimensions(field.modelId, variable.getDimensions());
        const ranges = [
          { start: range.startRow, end: range.endRow },
          { start: range.startColumn, end: range.endColumn },
        ];
        return await variable.read({ type: library.OmDataType.FloatArray, ranges });
      } finally {
        variable.dispose();
      }
    },
  };
}

/** Call once: concurrent first calls of initWasm create separate WebAssembly instances. */
async function loadLibrary(): Promise<ReaderLibrary> {
  const library = await import('@openmeteo/file-reader');
  await library.initWasm();
  return library;
}

/** Replaces the reader's LruBlockCache, in which a failed request is an unhandled rejection. */
function createRangeCache(): BlockCache {
  const cache = new LRUCache<bigint, Uint8Array, () => Promise<Uint8Array>>({
    max: MAX_CACHED_RANGE_COUNT,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _staleValue, { context: fetchRange }) => fetchRange(),
  });
  return {
    keyKind: 'bigint',
    blockSize: () => RANGE_BYTES,
    size: async () => undefined,
    get: (key, fetchRange) => cache.forceFetch(key, { context: fetchRange }),
    prefetch: async (key, fetchRange) => void (await cache.fetch(key, { context: fetchRange })),
    clear: () => cache.clear(),
  };
}

/** Returns, for example, ecmwf_ifs025/2027/01/08/1200Z/2027-01-08T1500.om. */
function formatFilePath({ modelId, runTime, validTime }: Field): string {
  const formatTime = (time: number): string =>
    new Date(time).toISOString().slice(0, 16).replace(':', '');
  const runDirectory = `${formatTime(runTime).replace(/[-T]/g, '/')}Z`;
  return `${DOMAINS[modelId]}/${runDirectory}/${formatTime(validTime)}.om`;
}

/** A changed grid would otherwise draw the weather at the wrong positions. */
function assertDimensions(modelId: ModelId, [rowCount, columnCount]: number[]): void {
  if (rowCount !== GRIDS[modelId].rowCount || columnCount !== GRIDS[modelId].columnCount) {
    throw new Error(`Unexpected grid of ${columnCount}×${rowCount} cells in ${DOMAINS[modelId]}`);
  }
}
