import { buildHourly, JUNE_MIDDAY } from '../../tests/support/weatherFactories';
import { HOUR_MS } from '../time';
import { findHazard } from './hazards';

test('reports thunder in preference to earlier gusts', () => {
  const hourly = buildHourly((hourOffset) => ({ gustKph: 60, hasThunder: hourOffset === 4 }));
  expect(findHazard(hourly, JUNE_MIDDAY)).toEqual({
    kind: 'thunder',
    time: JUNE_MIDDAY + 4 * HOUR_MS,
  });
});

test('reports when strong gusts start and their maximum', () => {
  const hourly = buildHourly((hourOffset) => ({ gustKph: [20, 50, 70][hourOffset] ?? 20 }));
  expect(findHazard(hourly, JUNE_MIDDAY)).toEqual({
    kind: 'gusts',
    time: JUNE_MIDDAY + HOUR_MS,
    gustKph: 70,
  });
});

test('ignores thunder that has passed or is six hours away', () => {
  const hourly = buildHourly((hourOffset) => ({
    hasThunder: hourOffset === -1 || hourOffset === 6,
  }));
  expect(findHazard(hourly, JUNE_MIDDAY)).toBeNull();
});
