import { buildHourly, JUNE_MIDDAY } from '../../tests/support/weatherFactories';
import { getPressureTrend } from './pressureTrend';

test.each([
  [1024.1, 1023.1, 'falling'],
  [1015, 1014.1, 'steady'],
  [1015, 1015.9, 'steady'],
  [1015, 1016, 'rising'],
  [null, 1015, null],
  [1015, null, null],
])('a change from %s to %s hPa in three hours is %s', (earlierHpa, currentHpa, expectedTrend) => {
  const hourly = buildHourly((hourOffset) => ({
    pressureHpa: hourOffset === -3 ? earlierHpa : currentHpa,
  }));
  expect(getPressureTrend(hourly, JUNE_MIDDAY)).toBe(expectedTrend);
});
