import { classifySky } from './sky';
import { createWeatherHour } from './weatherReport';

test.each([
  [{ cloudPct: 10 }, 'clear'],
  [{ cloudPct: 50 }, 'partlyCloudy'],
  [{ cloudPct: 90 }, 'cloudy'],
  [{ precipMm: 1, tempC: 5 }, 'rain'],
  [{ precipMm: 1, tempC: -2 }, 'snow'],
  [{ precipMm: 1, hasThunder: true }, 'thunder'],
  [{ tempC: 5 }, null],
])('classifies %j as %s', (fields, expectedSky) => {
  expect(classifySky(createWeatherHour(0, fields))).toBe(expectedSky);
});
