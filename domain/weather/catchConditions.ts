import type { Catch } from '../catches';
import { UNKNOWN_CONDITIONS, type ConditionSnapshot } from '../conditions';
import { markEdited } from '../records';
import { HOUR_MS } from '../time';
import { getPressureTrend } from './pressureTrend';
import { findWeatherHour, isStale, type WeatherReport } from './weatherReport';

export type WeatherSnapshot = Omit<ConditionSnapshot, 'waterClarity'>;

/**
 * Returns the weather at time, or null if report lacks that hour or was already stale by then.
 * source is "cache" when report was fetched over an hour before time.
 */
export function findWeatherSnapshot(report: WeatherReport, time: number): WeatherSnapshot | null {
  const hour = findWeatherHour(report.hourly, time);
  if (!hour || isStale(report, time)) return null;
  return {
    airTempC: hour.tempC,
    windKph: hour.windKph,
    windDirectionDeg: hour.windDirectionDeg,
    pressureHpa: hour.pressureHpa,
    pressureTrend: getPressureTrend(report.hourly, time),
    cloudPct: hour.cloudPct,
    source: time - report.fetchedAt > HOUR_MS ? 'cache' : report.provider,
  };
}

/** Returns true if current still needs the weather that was looked up for requested. */
export function needsSameConditions(current: Catch, requested: Catch): boolean {
  return (
    current.needsConditions &&
    current.caughtAt === requested.caughtAt &&
    current.lat === requested.lat &&
    current.lon === requested.lon
  );
}

/**
 * Returns record with the weather of snapshot, or with unknown weather if snapshot is null.
 * updatedAt advances by 1 ms only, so a later edit on another phone still wins the sync.
 */
export function applyWeatherSnapshot(record: Catch, snapshot: WeatherSnapshot | null): Catch {
  const { waterClarity } = record.conditions;
  const conditions = { ...UNKNOWN_CONDITIONS, ...snapshot, waterClarity };
  return markEdited({ ...record, conditions, needsConditions: false }, record.updatedAt);
}
