import type { ModelId, ModelRun, ObservedFrame } from '../../../domain/forecast/frames';
import type { RadarRegionId } from '../../../domain/forecast/radarRegions';
import type { Tile } from '../../../domain/forecast/tiles';
import { MINUTE_MS } from '../../../domain/time';

export const SOURCE_TIMEOUT_MS = 8000;

/** Limits how long a file that was requested before its publication counts as missing. */
export const RENDER_CACHE_TTL_MS = 10 * MINUTE_MS;

/** Open-Meteo's names. Winds are in m/s, and precipitation is in mm since the previous time step. */
export type Variable =
  | 'cape'
  | 'cloud_cover'
  | 'precipitation'
  | 'radar_reflectivity'
  | 'wind_gusts_10m'
  | 'wind_speed_10m'
  | 'wind_u_component_10m'
  | 'wind_v_component_10m';

/** One variable at one time step of a model run. */
export interface Field {
  modelId: ModelId;
  runTime: number;
  validTime: number;
  variable: Variable;
}

/** A rectangle of grid cells. The ends are exclusive. */
export interface CellRange {
  startColumn: number;
  endColumn: number;
  startRow: number;
  endRow: number;
}

export interface ModelSource {
  fetchLatestRun(modelId: ModelId): Promise<ModelRun>;
  /** Returns the cells in row-major order, or null when field is not published. */
  readCells(field: Field, range: CellRange): Promise<Float32Array | null>;
}

export interface RadarSource {
  fetchLatestTime(regionId: RadarRegionId): Promise<number>;
  /** Returns a PNG image. */
  fetchTile(frame: ObservedFrame, tile: Tile): Promise<Buffer>;
}

export interface ForecastSources {
  modelSource: ModelSource;
  radarSource: RadarSource;
}
