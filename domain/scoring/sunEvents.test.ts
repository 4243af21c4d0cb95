import { Body, Observer, SearchRiseSet } from 'astronomy-engine';

import { JUNE_MIDDAY, MINNEAPOLIS } from '../../tests/support/weatherFactories';
import { DAY_MS, MINUTE_MS } from '../time';
import { calculateSunEvents, isDaylight } from './sunEvents';

const SVALBARD = { lat: 78.2, lon: 15.6 };

test.each([MINNEAPOLIS, { lat: -41.3, lon: 174.8 }, { lat: 21.3, lon: -157.9 }])(
  'agrees with astronomy-engine within a minute at %j',
  (position) => {
    const observer = new Observer(position.lat, position.lon, 0);
    const events = calculateSunEvents(position, JUNE_MIDDAY, JUNE_MIDDAY + DAY_MS);
    expect(events).toHaveLength(2);
    for (const { kind, time } of events) {
      const expected = SearchRiseSet(
        Body.Sun,
        observer,
        kind === 'sunrise' ? 1 : -1,
        new Date(JUNE_MIDDAY),
        1,
      );
      expect(Math.abs(time - expected.date.getTime())).toBeLessThan(MINUTE_MS);
    }
  },
);

test('finds no event during polar day', () => {
  expect(calculateSunEvents(SVALBARD, JUNE_MIDDAY, JUNE_MIDDAY + 2 * DAY_MS)).toEqual([]);
});

test('daylight ends at sunset', () => {
  const [sunset] = calculateSunEvents(MINNEAPOLIS, JUNE_MIDDAY, JUNE_MIDDAY + DAY_MS);
  expect(isDaylight(MINNEAPOLIS, sunset.time - MINUTE_MS)).toBe(true);
  expect(isDaylight(MINNEAPOLIS, sunset.time + MINUTE_MS)).toBe(false);
});

test('midnight is daylight during polar day', () => {
  expect(isDaylight(SVALBARD, Date.parse('2026-06-15T23:00:00Z'))).toBe(true);
});
