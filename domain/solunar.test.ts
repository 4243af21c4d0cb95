import { Body, Equator, Horizon, HourAngle, Observer } from 'astronomy-engine';

import { JUNE_MIDDAY, MINNEAPOLIS } from '../tests/support/weatherFactories';
import { calculateMoonPhase, calculateSolunarWindows } from './solunar';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './time';

const LUNAR_DAY = {
  ...MINNEAPOLIS,
  startTime: JUNE_MIDDAY + 4 * HOUR_MS,
  endTime: JUNE_MIDDAY + 29 * HOUR_MS,
};
const OBSERVER = new Observer(MINNEAPOLIS.lat, MINNEAPOLIS.lon, 0);

function listCentreDates(kind) {
  return calculateSolunarWindows(LUNAR_DAY)
    .filter((window) => window.kind === kind)
    .map(({ startTime, endTime }) => new Date((startTime + endTime) / 2));
}

test('alternates one-hour minor and two-hour major windows through a lunar day', () => {
  const windows = calculateSolunarWindows(LUNAR_DAY);
  expect(
    windows.map(({ kind, startTime, endTime }) => [kind, (endTime - startTime) / HOUR_MS]),
  ).toEqual([
    ['minor', 1],
    ['major', 2],
    ['minor', 1],
    ['major', 2],
  ]);
});

test('centres the major windows on the lower and upper transit', () => {
  const hourAngleMinutes = listCentreDates('major').map(
    (date) => Math.round(HourAngle(Body.Moon, date, OBSERVER) * 60) % (24 * 60),
  );
  expect(hourAngleMinutes).toEqual([12 * 60, 0]);
});

test('centres the minor windows on the moon crossing the horizon', () => {
  for (const date of listCentreDates('minor')) {
    const { ra, dec } = Equator(Body.Moon, date, OBSERVER, true, true);
    expect(Horizon(date, OBSERVER, ra, dec).altitude).toBeCloseTo(-0.83, 1);
  }
});

test('includes the whole of a window that is already under way', () => {
  const [window] = calculateSolunarWindows(LUNAR_DAY);
  const [overlappingWindow] = calculateSolunarWindows({
    ...LUNAR_DAY,
    startTime: window.endTime - MINUTE_MS,
  });
  expect(Math.abs(overlappingWindow.startTime - window.startTime)).toBeLessThan(1000);
});

test('returns one minor window on a day without a moonrise', () => {
  const startTime = Date.parse('2026-03-08T00:30:00-07:00');
  const windows = calculateSolunarWindows({
    lat: 40.015,
    lon: -105.2705,
    startTime,
    endTime: startTime + 22.5 * HOUR_MS,
  });
  expect(windows.map(({ kind }) => kind)).toEqual(['major', 'minor', 'major']);
});

test('returns only major windows while the moon never sets', () => {
  const startTime = Date.parse('2026-01-03T00:00:00Z');
  const windows = calculateSolunarWindows({
    lat: 69.65,
    lon: 18.96,
    startTime,
    endTime: startTime + DAY_MS,
  });
  expect(windows.map(({ kind }) => kind)).toEqual(['major', 'major']);
});

test.each([{ lat: 91 }, { lon: NaN }, { endTime: Infinity }, { endTime: 0 }])(
  'rejects %o',
  (change) => {
    expect(() => calculateSolunarWindows({ ...LUNAR_DAY, ...change })).toThrow(RangeError);
  },
);

test.each([
  ['2026-01-03T10:00:00Z', 'full', 100],
  ['2026-01-18T12:00:00Z', 'new', 0],
  ['2026-01-26T05:00:00Z', 'firstQuarter', 50],
])('the moon at %s is %s', (timestamp, name, illuminatedPct) => {
  expect(calculateMoonPhase(Date.parse(timestamp))).toEqual({ name, illuminatedPct });
});
