import { findSpeciesAt } from '../data/species';
import { isInland } from './inland';

const OXFORD = { lat: 51.75, lon: -1.26 };

test.each([
  ['Oxford', OXFORD],
  ['Chicago', { lat: 41.88, lon: -87.63 }],
  ['Milan', { lat: 45.46, lon: 9.19 }],
])('%s is inland', (_name, position) => {
  expect(isInland(position)).toBe(true);
});

test.each([
  ['Brighton', { lat: 50.82, lon: -0.14 }],
  ['Tampa', { lat: 27.95, lon: -82.46 }],
  ['the open Gulf of Mexico', { lat: 27.5, lon: -85 }],
])('%s is not inland', (_name, position) => {
  expect(isInland(position)).toBe(false);
});

test('an inland position inside a coastal region has no sea fish', () => {
  expect(findSpeciesAt(OXFORD).filter(({ habitats }) => !habitats.includes('fresh'))).toEqual([]);
});
