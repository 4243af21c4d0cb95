import { SPECIES } from '../../data/species';
import { buildCatchOn } from '../../tests/support/logFactories';
import { CATCH_LIMITS } from '../catches';
import { listSpeciesOptions } from './speciesOptions';

const CATCHES = [
  buildCatchOn('2026-06-03', { speciesId: null, customSpeciesName: 'Pacu' }),
  buildCatchOn('2026-06-02'),
  buildCatchOn('2026-06-01'),
];

const listOptions = (query) => listSpeciesOptions(query, CATCHES, { lat: 45, lon: -93.3 });

test('lists recent species, then local ones, then the rest', () => {
  expect([...new Set(listOptions('').map(({ section }) => section))]).toEqual([
    'recent',
    'local',
    'all',
  ]);
});

test('lists each species and each typed name once', () => {
  expect(listOptions('')).toHaveLength(SPECIES.length + 1);
});

test('offers an unknown name, trimmed, after the partial matches', () => {
  expect(listOptions(' Gar ').at(-1)).toEqual({
    section: 'typed',
    choice: { speciesId: null, customSpeciesName: 'Gar' },
  });
});

test.each(['walleye', 'pacu'])('does not offer the known name "%s" as a new one', (query) => {
  expect(listOptions(query).map(({ section }) => section)).toEqual(['recent']);
});

test('cuts a typed name to the maximum length', () => {
  expect(listOptions('x'.repeat(500))[0].choice.customSpeciesName).toHaveLength(
    CATCH_LIMITS.maxNameLength,
  );
});
