import { generateReport } from '../../dev/fakes/createFakeWeather';
import { createMemoryStorage } from '../../dev/fakes/createMemoryStorage';
import { createCatch } from '../../domain/catches';
import { UNKNOWN_CONDITIONS } from '../../domain/conditions';
import { DAY_MS, HOUR_MS } from '../../domain/time';
import { findWeatherHour } from '../../domain/weather/weatherReport';
import { createOwnerStores } from '../../store/createStores';
import { buildReport, JUNE_MIDDAY, MINNEAPOLIS } from '../../tests/support/weatherFactories';
import { backfillFromCache, backfillFromNetwork } from './backfillConditions';

vi.mock('../reportError');

const MIAMI = { lat: 25.76, lon: -80.19 };
let catches;
let fetchReport;

beforeEach(() => {
  catches = createOwnerStores(createMemoryStorage(), 'angler').catches;
  fetchReport = vi.fn(async (position, pastDayCount) =>
    generateReport(position, JUNE_MIDDAY, pastDayCount),
  );
});

function saveCatch(fields = {}) {
  return catches.save(
    createCatch({
      id: 'catch',
      userId: 'angler',
      caughtAt: JUNE_MIDDAY,
      updatedAt: 1000,
      timeZone: 'America/Chicago',
      needsConditions: true,
      ...MINNEAPOLIS,
      ...fields,
    }),
  );
}

const getCatch = (id = 'catch') => catches.getState().recordsById.get(id);
const runCachePass = (...reports) => backfillFromCache(catches, { reports }, JUNE_MIDDAY);
const runNetworkPass = () => backfillFromNetwork(catches, { fetchReport }, JUNE_MIDDAY);

function editDuringRequest(changes) {
  fetchReport.mockImplementationOnce(async () => {
    await catches.update('catch', (record) => ({ ...record, ...changes }));
    return buildReport();
  });
}

test('fills in the cached weather and keeps the water clarity', async () => {
  await saveCatch({ conditions: { ...UNKNOWN_CONDITIONS, waterClarity: 'muddy' } });
  await runCachePass(buildReport());
  expect(getCatch().conditions).toEqual({
    airTempC: 20,
    waterClarity: 'muddy',
    windKph: 10,
    windDirectionDeg: 180,
    pressureHpa: 1015,
    pressureTrend: 'steady',
    cloudPct: 40,
    source: 'primary',
  });
});

test('sets source to "cache" for a forecast fetched hours before the catch', async () => {
  await saveCatch();
  await runCachePass(buildReport({ fetchedAt: JUNE_MIDDAY - 3 * HOUR_MS }));
  expect(getCatch().conditions.source).toBe('cache');
});

test.each([
  ['is stale', { fetchedAt: JUNE_MIDDAY - 7 * HOUR_MS }],
  ['belongs to another cell', { lat: 45.1 }],
])('leaves the catch pending when the cached report %s', async (_, reportFields) => {
  await saveCatch();
  await runCachePass(buildReport(reportFields));
  expect(getCatch()).toMatchObject({ needsConditions: true, conditions: UNKNOWN_CONDITIONS });
});

test('queues a completed catch for sync without overtaking later edits', async () => {
  await saveCatch({ syncState: 'synced' });
  await runCachePass(buildReport());
  expect(getCatch()).toMatchObject({
    needsConditions: false,
    syncState: 'pending',
    updatedAt: 1001,
  });
});

test('gives a catch whose time was edited the weather of its new time and own position', async () => {
  const caughtAt = JUNE_MIDDAY - 60 * DAY_MS;
  await saveCatch({ caughtAt, ...MIAMI, conditions: { ...UNKNOWN_CONDITIONS, airTempC: -30 } });
  await runNetworkPass();
  expect(getCatch().conditions.airTempC).toBe(
    findWeatherHour(generateReport(MIAMI, caughtAt).hourly, caughtAt).tempC,
  );
});

test.each([
  ['a time before the history', { caughtAt: JUNE_MIDDAY - 93 * DAY_MS }],
  ['no position', { lat: null, lon: null }],
])('gives no conditions to a catch with %s', async (_, fields) => {
  await saveCatch({
    ...fields,
    conditions: { ...UNKNOWN_CONDITIONS, airTempC: 20, source: 'primary' },
  });
  await runCachePass(buildReport());
  expect(getCatch()).toMatchObject({ needsConditions: false, conditions: UNKNOWN_CONDITIONS });
});

test('makes one request for each cell, long enough for its oldest catch', async () => {
  await saveCatch({ id: 'recent' });
  await saveCatch({ id: 'older', lat: 45.01, caughtAt: JUNE_MIDDAY - 20 * DAY_MS });
  await saveCatch({ id: 'distant', ...MIAMI });
  await runNetworkPass();
  expect(fetchReport.mock.calls.map(([, pastDayCount]) => pastDayCount)).toEqual([31, 7]);
});

test('completes the other cells when one request fails', async () => {
  await saveCatch({ id: 'failed', caughtAt: JUNE_MIDDAY - HOUR_MS });
  await saveCatch({ id: 'completed', ...MIAMI });
  fetchReport.mockRejectedValueOnce(new Error('Service unavailable'));
  await runNetworkPass();
  expect([getCatch('failed').needsConditions, getCatch('completed').needsConditions]).toEqual([
    true,
    false,
  ]);
});

test('leaves the catch pending when the fallback source lacks its hour', async () => {
  await saveCatch();
  fetchReport.mockResolvedValueOnce(buildReport({ provider: 'nws', hourly: [] }));
  await runNetworkPass();
  expect(getCatch().needsConditions).toBe(true);
});

test('keeps notes that are edited during the request', async () => {
  await saveCatch();
  editDuringRequest({ notes: 'By the dock' });
  await runNetworkPass();
  expect(getCatch()).toMatchObject({ notes: 'By the dock', conditions: { airTempC: 20 } });
});

test('discards the result when the time is edited during the request', async () => {
  await saveCatch();
  editDuringRequest({ caughtAt: JUNE_MIDDAY - DAY_MS });
  await runNetworkPass();
  expect(getCatch()).toMatchObject({ needsConditions: true, conditions: UNKNOWN_CONDITIONS });
});
