import { mergeObservedHours, parseNwsObservations } from './nwsObservations';
import { createWeatherHour, findWeatherHour } from './weatherReport';

const parseClockTime = (clockTime) => Date.parse(`2026-07-15T${clockTime}:00Z`);

function buildObservation(clockTime, seaLevelPa, barometricPa) {
  return {
    properties: {
      timestamp: `2026-07-15T${clockTime}:00+00:00`,
      temperature: { unitCode: 'wmoUnit:degC', value: 20 },
      seaLevelPressure: { unitCode: 'wmoUnit:Pa', value: seaLevelPa },
      barometricPressure: { unitCode: 'wmoUnit:Pa', value: barometricPa },
    },
  };
}

function findPressure(features, clockTime) {
  const hours = parseNwsObservations({ features }, parseClockTime('18:20'));
  return findWeatherHour(hours, parseClockTime(clockTime))?.pressureHpa;
}

test('gives each hour its nearest reading', () => {
  const features = [
    buildObservation('17:54', 101_500, null),
    buildObservation('17:10', 101_300, null),
  ];
  expect([findPressure(features, '17:00'), findPressure(features, '18:00')]).toEqual([1013, 1015]);
});

test('takes every pressure from the field that has more readings', () => {
  const features = [
    buildObservation('17:54', 101_700, 101_500),
    buildObservation('14:54', null, 101_500),
  ];
  expect(findPressure(features, '18:00')).toBe(1015);
});

test('ignores a reading that is over 90 minutes from the hour', () => {
  expect(findPressure([buildObservation('16:20', 101_500, null)], '18:00')).toBeUndefined();
});

test('assigns no reading to a future hour', () => {
  expect(findPressure([buildObservation('18:15', 101_500, null)], '19:00')).toBeUndefined();
});

test('replaces only the forecast values that were observed', () => {
  const forecast = createWeatherHour(0, { tempC: 20, windKph: 10, cloudPct: 50 });
  const observed = createWeatherHour(0, { tempC: 22, pressureHpa: 1010 });
  expect(mergeObservedHours([forecast], [observed])).toMatchObject([
    { tempC: 22, windKph: 10, cloudPct: 50, pressureHpa: 1010 },
  ]);
});
