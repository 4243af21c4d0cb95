import { buildHourly, buildOutlook } from '../../tests/support/weatherFactories';
import { HOUR_MS } from '../time';
import { findBestWindow } from './bestWindow';

test('is the next twilight in constant weather', () => {
  expect(findBestWindow(buildOutlook())).toMatchObject({
    dayPart: 'dusk',
    startTime: Date.parse('2026-06-15T19:00:00-05:00'),
    endTime: Date.parse('2026-06-15T23:00:00-05:00'),
  });
});

test('is a later twilight when the pressure falls then', () => {
  const hourly = buildHourly((hourOffset) => ({ pressureHpa: hourOffset < 15 ? 1015 : 1012 }));
  expect(findBestWindow(buildOutlook({ hourly }))).toMatchObject({
    dayPart: 'dawn',
    startTime: Date.parse('2026-06-16T04:00:00-05:00'),
  });
});

test('skips a twilight with thunder', () => {
  const hourly = buildHourly((hourOffset) => ({ hasThunder: hourOffset < 12 }));
  expect(findBestWindow(buildOutlook({ hourly })).dayPart).toBe('dawn');
});

test('is limited in length when every hour scores the same', () => {
  const { startTime, endTime, dayPart } = findBestWindow(
    buildOutlook({ position: { lat: 78.2, lon: 15.6 } }),
  );
  expect([endTime - startTime, dayPart]).toEqual([4 * HOUR_MS, 'day']);
});
