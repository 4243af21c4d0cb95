import {
  Body,
  Illumination,
  MoonPhase,
  Observer,
  SearchHourAngle,
  SearchRiseSet,
} from 'astronomy-engine';
import { isValidPosition, type Position } from './position';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './time';

export interface SolunarWindow {
  kind: 'major' | 'minor';
  startTime: number;
  endTime: number;
}

interface SolunarQuery extends Position {
  startTime: number;
  endTime: number;
}

const MOON_PHASES = [
  'new',
  'waxingCrescent',
  'firstQuarter',
  'waxingGibbous',
  'full',
  'waningGibbous',
  'lastQuarter',
  'waningCrescent',
] as const;
export type MoonPhaseName = (typeof MOON_PHASES)[number];

const WINDOW_DURATIONS_MS = { major: 2 * HOUR_MS, minor: HOUR_MS } as const;
const UPPER_TRANSIT_HOUR_ANGLE = 0;
const LOWER_TRANSIT_HOUR_ANGLE = 12;
const RISE_DIRECTION = 1;
const SET_DIRECTION = -1;

/** Returns the time of the first event after fromTime, or null if there is none. */
type EventSearch = (fromTime: number) => number | null;

function collectEventTimes(search: EventSearch, startTime: number, endTime: number): number[] {
  const eventTimes: number[] = [];
  let eventTime = search(startTime);
  while (eventTime !== null && eventTime < endTime) {
    eventTimes.push(eventTime);
    eventTime = search(eventTime + MINUTE_MS);
  }
  return eventTimes;
}

function collectWindows(
  kind: SolunarWindow['kind'],
  search: EventSearch,
  query: SolunarQuery,
): SolunarWindow[] {
  const radiusMs = WINDOW_DURATIONS_MS[kind] / 2;
  return collectEventTimes(search, query.startTime - radiusMs, query.endTime + radiusMs).map(
    (eventTime) => ({ kind, startTime: eventTime - radiusMs, endTime: eventTime + radiusMs }),
  );
}

function createTransitSearch(observer: Observer, hourAngle: number): EventSearch {
  return (fromTime) =>
    SearchHourAngle(Body.Moon, observer, hourAngle, new Date(fromTime)).time.date.getTime();
}

function createHorizonSearch(observer: Observer, direction: number, endTime: number): EventSearch {
  return (fromTime) => {
    // The extra day keeps the limit positive; a negative limit would search backwards.
    const dayLimit = (endTime - fromTime) / DAY_MS + 1;
    return (
      SearchRiseSet(Body.Moon, observer, direction, new Date(fromTime), dayLimit)?.date.getTime() ??
      null
    );
  };
}

/**
 * Returns, in order, the whole windows that overlap startTime to endTime. A major window lasts
 * 2 h and is centred on the moon's upper or lower transit. A minor window lasts 1 h and is centred
 * on moonrise or moonset. Throws a RangeError for an invalid position or time range.
 */
export function calculateSolunarWindows(query: SolunarQuery): SolunarWindow[] {
  const { lat, lon, startTime, endTime } = query;
  if (!isValidPosition({ lat, lon })) {
    throw new RangeError(`lat must be within ±90 and lon within ±180; received ${lat}, ${lon}`);
  }
  if (!Number.isFinite(endTime - startTime) || endTime < startTime) {
    throw new RangeError(
      `startTime and endTime must be finite and in order; received ${startTime}, ${endTime}`,
    );
  }
  const observer = new Observer(lat, lon, 0);
  return [
    ...collectWindows('major', createTransitSearch(observer, UPPER_TRANSIT_HOUR_ANGLE), query),
    ...collectWindows('major', createTransitSearch(observer, LOWER_TRANSIT_HOUR_ANGLE), query),
    ...collectWindows('minor', createHorizonSearch(observer, RISE_DIRECTION, endTime), query),
    ...collectWindows('minor', createHorizonSearch(observer, SET_DIRECTION, endTime), query),
  ].sort((a, b) => a.startTime - b.startTime);
}

export function calculateMoonPhase(time: number): { name: MoonPhaseName; illuminatedPct: number } {
  const date = new Date(time);
  const phaseIndex = Math.round((MoonPhase(date) / 360) * MOON_PHASES.length);
  return {
    // An angle near 360° rounds past the last phase, to the next new moon.
    name: MOON_PHASES[phaseIndex] ?? 'new',
    illuminatedPct: Math.round(Illumination(Body.Moon, date).phase_fraction * 100),
  };
}
