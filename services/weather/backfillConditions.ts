import { getCatchPosition, type Catch } from '../../domain/catches';
import type { Position } from '../../domain/position';
import {
  applyWeatherSnapshot,
  findWeatherSnapshot,
  needsSameConditions,
  type WeatherSnapshot,
} from '../../domain/weather/catchConditions';
import { selectPastDayCount, type PastDayCount } from '../../domain/weather/history';
import { findCachedReport, type WeatherCache } from '../../domain/weather/weatherCache';
import { getCellKey, type WeatherReport } from '../../domain/weather/weatherReport';
import { reportError } from '../reportError';
import type { RecordCollection } from '../storage/recordCollection';
import type { WeatherService } from './createWeatherService';

/** The catches that one request can serve. */
interface CellBatch {
  position: Position;
  pastDayCount: PastDayCount;
  records: Catch[];
}

interface Lookup {
  record: Catch;
  snapshot: WeatherSnapshot | null;
}

function listPendingCatches(catches: RecordCollection<Catch>): Catch[] {
  return catches.getState().records.filter((record) => record.needsConditions);
}

/** Returns null for a catch that has no position or is older than the weather history. */
function createBatch(record: Catch, time: number): CellBatch | null {
  const position = getCatchPosition(record);
  const pastDayCount = selectPastDayCount(record.caughtAt, time);
  return position && pastDayCount && { position, pastDayCount, records: [record] };
}

function groupByCell(records: readonly Catch[], time: number): CellBatch[] {
  const batchesByCellKey = new Map<string, CellBatch>();
  // The oldest catch of a cell comes first, so its pastDayCount covers the rest.
  for (const record of [...records].sort((a, b) => a.caughtAt - b.caughtAt)) {
    const batch = createBatch(record, time);
    if (!batch) continue;
    const existingBatch = batchesByCellKey.get(getCellKey(batch.position));
    if (existingBatch) existingBatch.records.push(record);
    else batchesByCellKey.set(getCellKey(batch.position), batch);
  }
  return [...batchesByCellKey.values()];
}

function lookUpWeather(records: readonly Catch[], report: WeatherReport): Lookup[] {
  return records.map((record) => ({
    record,
    snapshot: findWeatherSnapshot(report, record.caughtAt),
  }));
}

/** Skips a catch whose time or position changed since its lookup, and keeps every other edit. */
async function saveLookups(
  catches: RecordCollection<Catch>,
  lookups: readonly Lookup[],
): Promise<void> {
  const lookupsById = new Map(lookups.map((lookup) => [lookup.record.id, lookup]));
  await catches.updateAll([...lookupsById.keys()], (current) => {
    const lookup = lookupsById.get(current.id);
    if (!lookup || !needsSameConditions(current, lookup.record)) return current;
    return applyWeatherSnapshot(current, lookup.snapshot);
  });
}

/** Completes the pending catches that cache covers, and those whose weather can never be known. */
export async function backfillFromCache(
  catches: RecordCollection<Catch>,
  cache: WeatherCache,
  time: number,
): Promise<void> {
  const pendingRecords = listPendingCatches(catches);
  const cacheHits = groupByCell(pendingRecords, time).flatMap(({ position, records }) => {
    const report = findCachedReport(cache, position);
    return report ? lookUpWeather(records, report).filter(({ snapshot }) => snapshot) : [];
  });
  const impossibleLookups = pendingRecords
    .filter((record) => !createBatch(record, time))
    .map((record) => ({ record, snapshot: null }));
  await saveLookups(catches, [...cacheHits, ...impossibleLookups]);
}

/** Makes one request for each cell. The catches of a cell whose request fails stay pending. */
export async function backfillFromNetwork(
  catches: RecordCollection<Catch>,
  weather: WeatherService,
  time: number,
): Promise<void> {
  for (const { position, pastDayCount, records } of groupByCell(
    listPendingCatches(catches),
    time,
  )) {
    const report = await weather.fetchReport(position, pastDayCount).catch(reportError);
    if (!report) continue;
    // An hour that the fallback source lacks may still come from the primary source later.
    const finalLookups = lookUpWeather(records, report).filter(
      ({ snapshot }) => snapshot || report.provider === 'primary',
    );
    await saveLookups(catches, finalLookups);
  }
}
