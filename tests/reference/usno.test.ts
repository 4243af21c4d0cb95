import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import Papa from 'papaparse';

import { calculateSunEvents } from '../../domain/scoring/sunEvents';
import { calculateSolunarWindows } from '../../domain/solunar';
import { HOUR_MS, MINUTE_MS } from '../../domain/time';

const TOLERANCE_MS = 2 * MINUTE_MS;
const POLAR_CIRCLE_LAT = 66.5;

const csvText = readFileSync(
  join(process.env.REFERENCE_DIRECTORY, 'fixtures/usno/rise_set_transit.csv'),
  'utf8',
);
const events = Papa.parse(csvText, { header: true, skipEmptyLines: true }).data.map((row) => ({
  body: row.body,
  name: row.event,
  lat: Number(row.latitude),
  lon: Number(row.longitude),
  time: Date.parse(row.utc_time),
}));

function hasSolunarWindow({ name, lat, lon, time }) {
  const expectedKind = name.endsWith('transit') ? 'major' : 'minor';
  return calculateSolunarWindows({
    lat,
    lon,
    startTime: time - HOUR_MS,
    endTime: time + HOUR_MS,
  }).some(
    ({ kind, startTime, endTime }) =>
      kind === expectedKind && Math.abs((startTime + endTime) / 2 - time) <= TOLERANCE_MS,
  );
}

function hasSunEvent({ name, lat, lon, time }) {
  return calculateSunEvents({ lat, lon }, time - TOLERANCE_MS, time + TOLERANCE_MS).some(
    ({ kind }) => kind === `sun${name}`,
  );
}

test('every USNO moon event is within 2 minutes of the centre of a solunar window', () => {
  const moonEvents = events.filter(({ body }) => body === 'moon');
  expect(moonEvents.length).toBeGreaterThan(2500);
  expect(moonEvents.filter((event) => !hasSolunarWindow(event))).toEqual([]);
});

test('every USNO sunrise and sunset outside the polar circles is matched within 2 minutes', () => {
  const sunEvents = events.filter(
    ({ body, lat }) => body === 'sun' && Math.abs(lat) < POLAR_CIRCLE_LAT,
  );
  expect(sunEvents.length).toBeGreaterThan(2500);
  expect(sunEvents.filter((event) => !hasSunEvent(event))).toEqual([]);
});
