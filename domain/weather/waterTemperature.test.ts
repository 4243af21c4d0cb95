import { buildHourly, JUNE_MIDDAY } from '../../tests/support/weatherFactories';
import { estimateWaterTempC } from './waterTemperature';

function estimateFrom(getTempC) {
  return estimateWaterTempC(
    buildHourly((hourOffset) => ({ tempC: getTempC(hourOffset) })),
    JUNE_MIDDAY,
  );
}

test('returns the mean air temperature of the past week', () => {
  expect(estimateFrom((hourOffset) => (hourOffset <= -84 ? 10 : 20))).toBe(15);
});

test('ignores forecast hours', () => {
  expect(estimateFrom((hourOffset) => (hourOffset > 0 ? 35 : 12))).toBe(12);
});

test('is floored at freezing', () => {
  expect(estimateFrom(() => -15)).toBe(0);
});

test('is unknown with fewer than 24 past hours', () => {
  expect(estimateFrom((hourOffset) => (hourOffset > -23 ? 20 : null))).toBeNull();
});
