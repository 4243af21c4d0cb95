import { buildReport, JUNE_MIDDAY, MINNEAPOLIS } from '../../tests/support/weatherFactories';
import { HOUR_MS } from '../time';
import { addCachedReport, findCachedReport } from './weatherCache';
import { isStale } from './weatherReport';

test('finds the report of the cell that contains a position', () => {
  const reports = [buildReport({ lat: 45.1 }), buildReport()];
  expect(findCachedReport({ reports }, MINNEAPOLIS)).toEqual(buildReport());
});

test.each([[null], ['text'], [[{ lat: 45, lon: -93.3 }]]])(
  'finds nothing in the corrupt cache %j',
  (reports) => {
    expect(findCachedReport({ reports }, MINNEAPOLIS)).toBeNull();
  },
);

test('replaces the earlier report of a cell', () => {
  const newerReport = buildReport({ fetchedAt: JUNE_MIDDAY + HOUR_MS });
  expect(addCachedReport({ reports: [buildReport()] }, newerReport).reports).toEqual([newerReport]);
});

test('keeps the five newest cells', () => {
  const cache = [1, 2, 3, 4, 5, 6]
    .map((lat) => buildReport({ lat }))
    .reduce(addCachedReport, { reports: [] });
  expect(cache.reports.map(({ lat }) => lat)).toEqual([6, 5, 4, 3, 2]);
});

test('a report becomes stale after six hours', () => {
  const sixHoursLater = JUNE_MIDDAY + 6 * HOUR_MS;
  expect([
    isStale(buildReport(), sixHoursLater),
    isStale(buildReport(), sixHoursLater + 1),
  ]).toEqual([false, true]);
});
