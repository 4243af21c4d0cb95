import { HOUR_MS } from '../time';
import type { Frame } from './frames';
import { FORECAST_LAYERS } from './layers';
import { RADAR_REGION_IDS } from './radarRegions';
import { MAX_TILE_ZOOM, type Tile } from './tiles';

const NO_RUN = 'none';
const TILE_PATTERN = /^(.*)\/(\d{1,2})\/(\d{1,8})\/(\d{1,8})\.png$/;
const OBSERVED_FRAME_PATTERN = /^\/observed\/([a-z]+)\/(\d{13})$/;
const MODEL_FRAME_PATTERN = /^\/([a-z]+)\/(\d{13}|none)\/(\d{13}|none)\/(\d{13})$/;

export interface TileRequest {
  frame: Frame;
  tile: Tile;
}

/** Returns /LAYER/US_RUN/GLOBAL_RUN/TIME/{z}/{x}/{y}.png or /observed/REGION/TIME/{z}/{x}/{y}.png. */
export function formatTilePathTemplate(frame: Frame): string {
  const segments =
    frame.kind === 'observed'
      ? ['observed', frame.regionId]
      : [frame.layer, frame.runTimes.us ?? NO_RUN, frame.runTimes.global ?? NO_RUN];
  return `/${segments.join('/')}/${frame.time}/{z}/{x}/{y}.png`;
}

/** Returns null for an unknown layer or region, a zoom above MAX_TILE_ZOOM or any malformed path. */
export function parseTilePath(path: string): TileRequest | null {
  const [, framePath = '', z, x, y] = TILE_PATTERN.exec(path) ?? [];
  const tile = { z: Number(z), x: Number(x), y: Number(y) };
  const isValidTile = tile.z <= MAX_TILE_ZOOM && Math.max(tile.x, tile.y) < 2 ** tile.z;
  const frame = parseObservedFrame(framePath) ?? parseModelFrame(framePath);
  return frame && isValidTile ? { frame, tile } : null;
}

function parseObservedFrame(path: string): Frame | null {
  const [, regionName, time] = OBSERVED_FRAME_PATTERN.exec(path) ?? [];
  const regionId = RADAR_REGION_IDS.find((id) => id === regionName);
  return regionId ? { kind: 'observed', regionId, time: Number(time) } : null;
}

function parseModelFrame(path: string): Frame | null {
  const [, layerName, usRun, globalRun, time] = MODEL_FRAME_PATTERN.exec(path) ?? [];
  const layer = FORECAST_LAYERS.find((id) => id === layerName);
  const areWholeHours = [usRun, globalRun, time].every(
    (text) => text === NO_RUN || Number(text) % HOUR_MS === 0,
  );
  if (!layer || !areWholeHours) return null;

  const parseRunTime = (text?: string): number | null => (text === NO_RUN ? null : Number(text));
  const runTimes = { us: parseRunTime(usRun), global: parseRunTime(globalRun) };
  return { kind: 'model', layer, runTimes, time: Number(time) };
}
