import { HOUR_MS, MINUTE_MS } from '../time';
import { getNextHourOffset, selectFrame } from './frames';

const RUN_TIME = Date.parse('2027-01-08T12:00Z');
const NOW = Date.parse('2027-01-08T16:40Z');
const RADAR_TIME = NOW - 3 * MINUTE_MS;
const MANIFEST = {
  runs: {
    us: { runTime: RUN_TIME, lastValidTime: RUN_TIME + 18 * HOUR_MS },
    global: { runTime: RUN_TIME, lastValidTime: RUN_TIME + 48 * HOUR_MS },
  },
  radarTimes: { conus: RADAR_TIME, alaska: null, hawaii: RADAR_TIME, carib: null, guam: null },
};

function selectRadarFrame(changes) {
  return selectFrame(MANIFEST, {
    layer: 'radar',
    hourOffset: 0,
    center: { lat: 45, lon: -93.3 },
    currentTime: NOW,
    ...changes,
  });
}

test('radar for now in the US is observed', () => {
  expect(selectRadarFrame({})).toEqual({ kind: 'observed', regionId: 'conus', time: RADAR_TIME });
});

test('Hawaii has its own radar mosaic', () => {
  expect(selectRadarFrame({ center: { lat: 21.3, lon: -157.9 } }).regionId).toBe('hawaii');
});

test.each([
  ['a later hour', { hourOffset: 1 }],
  ['another layer', { layer: 'wind' }],
  ['Sweden', { center: { lat: 59.3, lon: 18.1 } }],
  ['Saskatoon, beyond the range of US radars', { center: { lat: 52.1, lon: -106.7 } }],
  ['a region whose radar is unavailable', { center: { lat: 61.2, lon: -149.9 } }],
  ['radar that is over 30 minutes old', { currentTime: RADAR_TIME + 31 * MINUTE_MS }],
])('the models are used for %s', (_, changes) => {
  expect(selectRadarFrame(changes).kind).toBe('model');
});

test('hours count from the start of the current hour', () => {
  expect(selectRadarFrame({ hourOffset: 2 }).time).toBe(Date.parse('2027-01-08T18:00Z'));
});

test('an hour after the end of the US run uses only the global run', () => {
  expect(selectRadarFrame({ hourOffset: 15 }).runTimes).toEqual({ us: null, global: RUN_TIME });
});

test('an hour after the end of both runs has no frame', () => {
  expect(selectRadarFrame({ hourOffset: 45 })).toBeNull();
});

test('the animation loops after 48 hours', () => {
  expect([47, 48].map(getNextHourOffset)).toEqual([48, 0]);
});
