import type { Position } from '../position';
import { HOUR_MS, MINUTE_MS } from '../time';
import type { ForecastLayer } from './layers';
import { findRadarRegionId, type RadarRegionId } from './radarRegions';

export const MAX_HOUR_OFFSET = 48;
const MAX_RADAR_AGE_MS = 30 * MINUTE_MS;

/** In order of preference: each pixel comes from the first model that covers it. */
export const MODEL_IDS = ['us', 'global'] as const;
export type ModelId = (typeof MODEL_IDS)[number];

export interface ModelRun {
  runTime: number;
  lastValidTime: number;
}

/** The newest data of each source, or null for a source that is unavailable. */
export interface ForecastManifest {
  runs: Record<ModelId, ModelRun | null>;
  radarTimes: Record<RadarRegionId, number | null>;
}

export interface ModelFrame {
  kind: 'model';
  layer: ForecastLayer;
  runTimes: Record<ModelId, number | null>;
  time: number;
}

export interface ObservedFrame {
  kind: 'observed';
  regionId: RadarRegionId;
  time: number;
}

/** One picture of the animation. Its fields determine its pixels, so its tiles are immutable. */
export type Frame = ModelFrame | ObservedFrame;

export interface FrameSelection {
  layer: ForecastLayer;
  hourOffset: number;
  center: Position;
  currentTime: number;
}

/** Returns the start of the hour that is hourOffset hours after the current one. */
export function getForecastHour(currentTime: number, hourOffset: number): number {
  return (Math.floor(currentTime / HOUR_MS) + hourOffset) * HOUR_MS;
}

/** Returns the following hour of the animation, which loops. */
export function getNextHourOffset(hourOffset: number): number {
  return hourOffset < MAX_HOUR_OFFSET ? hourOffset + 1 : 0;
}

/** Returns null when no source has published the selected hour. */
export function selectFrame(manifest: ForecastManifest, selection: FrameSelection): Frame | null {
  return selectObservedFrame(manifest, selection) ?? selectModelFrame(manifest, selection);
}

function selectObservedFrame(
  { radarTimes }: ForecastManifest,
  { layer, hourOffset, center, currentTime }: FrameSelection,
): ObservedFrame | null {
  const regionId = findRadarRegionId(center);
  if (layer !== 'radar' || hourOffset !== 0 || regionId === null) return null;
  const time = radarTimes[regionId];
  if (time === null || currentTime - time > MAX_RADAR_AGE_MS) return null;
  return { kind: 'observed', regionId, time };
}

function selectModelFrame(
  { runs }: ForecastManifest,
  { layer, hourOffset, currentTime }: FrameSelection,
): ModelFrame | null {
  const time = getForecastHour(currentTime, hourOffset);
  const getRunTime = (run: ModelRun | null): number | null =>
    run && run.runTime <= time && time <= run.lastValidTime ? run.runTime : null;
  const runTimes = { us: getRunTime(runs.us), global: getRunTime(runs.global) };
  if (runTimes.us === null && runTimes.global === null) return null;
  return { kind: 'model', layer, runTimes, time };
}
