import { createSampleRecords } from '../../dev/seed/createSampleRecords';
import { buildCatchAt, buildCatches, TIME_ZONES } from '../../tests/support/logFactories';
import { sumCounts } from '../log/catchGroups';
import { convertToMetric } from '../units';
import { buildPatternCharts } from './charts';

const buildCharts = (catches, spots = []) =>
  buildPatternCharts(catches, {
    units: 'imperial',
    spotsById: new Map(spots.map((spot) => [spot.id, spot])),
  });

test('every chart counts each fully described catch once', () => {
  const { catches, spots } = createSampleRecords(200);

  expect(Object.values(buildCharts(catches, spots)).map(sumCounts)).toEqual(Array(8).fill(200));
});

test.each(['lure', 'clarity', 'pressureTrend', 'temperature', 'depth', 'spot'])(
  'the %s chart does not count an unknown value',
  (chart) => {
    expect(sumCounts(buildCharts(buildCatches(1))[chart])).toBe(0);
  },
);

test.each(TIME_ZONES)('the month chart uses the local month in %s', (timeZone) => {
  const catches = ['2026-06-30T23:59', '2026-06-01T00:00'].map((localTime) =>
    buildCatchAt(localTime, { timeZone }),
  );

  expect(buildCharts(catches).month[5].count).toBe(2);
});

test.each([40, 50, 55, 60, 65, 70, 75, 80])(
  'water entered as %d °F is in the band that starts there',
  (tempF) => {
    const catches = buildCatches(1, {
      waterTempC: convertToMetric('temperature', tempF, 'imperial'),
    });

    expect(buildCharts(catches).temperature).toMatchObject([{ key: { min: tempF }, count: 1 }]);
  },
);

test('keeps only the empty bands between the shallowest and the deepest catch', () => {
  const catches = [2, 5].flatMap((depthM) => buildCatches(1, { depthM }));

  expect(buildCharts(catches).depth.map(({ key, count }) => [key.min, count])).toEqual([
    [5, 1],
    [10, 0],
    [15, 1],
  ]);
});
