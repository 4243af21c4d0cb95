import { roundPosition, type Position } from '../position';
import { readArray, readNumber } from './readJson';
import { parseWeatherReport, type WeatherReport } from './weatherReport';

// The cache is read before the first screen, and a report takes about 35 kB.
const MAX_REPORT_COUNT = 5;

/** The latest reports, newest first. They come from storage, so each is validated when read. */
export interface WeatherCache {
  reports: readonly unknown[];
}

function isReportOfCell(report: unknown, position: Position): boolean {
  const { lat, lon } = roundPosition(position);
  return readNumber(report, 'lat') === lat && readNumber(report, 'lon') === lon;
}

export function findCachedReport(cache: WeatherCache, position: Position): WeatherReport | null {
  return parseWeatherReport(
    readArray(cache.reports).find((report) => isReportOfCell(report, position)),
  );
}

/** Replaces the report of the same cell, and evicts the oldest report beyond the fifth. */
export function addCachedReport(cache: WeatherCache, report: WeatherReport): WeatherCache {
  const otherReports = readArray(cache.reports).filter((cached) => !isReportOfCell(cached, report));
  return { reports: [report, ...otherReports].slice(0, MAX_REPORT_COUNT) };
}
