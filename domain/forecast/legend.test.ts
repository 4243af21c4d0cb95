import { UNIT_SYSTEMS } from '../units';
import { convertRainRateToReflectivity, FORECAST_LAYERS } from './layers';
import { createLegend } from './legend';

test('20 mph is marked where 32.2 km/h is on the colour bar', () => {
  const tick = createLegend('wind', 'imperial').ticks.find(({ value }) => value === 20);
  expect(tick.fraction).toBeCloseTo(32.19 / 72, 3);
});

test('rain rates are in the units of the angler', () => {
  expect(UNIT_SYSTEMS.map((units) => createLegend('radar', units).unitSymbol)).toEqual([
    'in/h',
    'mm/h',
  ]);
});

test.each(FORECAST_LAYERS)('every %s tick is inside the colour bar', (layer) => {
  const ticks = UNIT_SYSTEMS.flatMap((units) => createLegend(layer, units).ticks);
  expect(ticks.filter(({ fraction }) => fraction < 0.1 || fraction > 0.9)).toEqual([]);
});

test('10 mm of rain an hour is 39 dBZ', () => {
  expect(convertRainRateToReflectivity(10)).toBeCloseTo(39, 1);
});
