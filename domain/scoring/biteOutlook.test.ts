import { buildOutlook, JUNE_MIDDAY } from '../../tests/support/weatherFactories';
import { HOUR_MS, MINUTE_MS } from '../time';

test('covers 48 consecutive hours from the current one', () => {
  const { hours } = buildOutlook({ time: JUNE_MIDDAY + 40 * MINUTE_MS });
  expect(hours.map(({ startTime }) => (startTime - JUNE_MIDDAY) / HOUR_MS)).toEqual([
    ...Array(48).keys(),
  ]);
});

test('scores an hour as the mean of its three best species', () => {
  for (const { score, picks } of buildOutlook().hours) {
    expect(score).toBe(Math.round((picks[0].score + picks[1].score + picks[2].score) / 3));
  }
});

test('follows the seasons of the southern hemisphere', () => {
  expect(buildOutlook({ position: { lat: -41.3, lon: 174.8 } }).currentHour.conditions.season).toBe(
    'winter',
  );
});

test('picks five species from season and time when there is no weather', () => {
  const { picks, weather, conditions } = buildOutlook({ hourly: [] }).currentHour;
  expect(picks).toHaveLength(5);
  expect([weather, conditions.waterTempC, conditions.pressureTrend]).toEqual([null, null, null]);
});
