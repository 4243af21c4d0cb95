import { buildCatchOn } from '../../tests/support/logFactories';
import { searchCatches } from './searchCatches';

const SPOTS_BY_ID = new Map([['spot-1', { name: 'Grandpa’s dock' }]]);
const MUSKELLUNGE = buildCatchOn('2026-06-15', {
  speciesId: 'muskellunge',
  lure: { name: 'Rapala X-Rap', lureTypeId: 'jerkbait', color: 'Firetiger' },
  spotId: 'spot-1',
  notes: 'Followed twice (figure eight)',
});
const CUSTOM_FISH = buildCatchOn('2026-06-14', { speciesId: null, customSpeciesName: 'Traíra' });

const findCatches = (query) => searchCatches([MUSKELLUNGE, CUSTOM_FISH], query, SPOTS_BY_ID);

test.each([
  ['species', 'MUSKEL'],
  ['nickname', 'musky'],
  ['lure name', 'x-rap'],
  ['lure type', 'jerkbait'],
  ['lure colour', 'firetiger'],
  ['spot, with either apostrophe', "grandpa's"],
  ['notes, with punctuation', '(figure'],
  ['words from several fields', 'dock rapala'],
])('finds a catch by %s', (_field, query) => {
  expect(findCatches(query)).toEqual([MUSKELLUNGE]);
});

test('ignores accents', () => {
  expect(findCatches('traira')).toEqual([CUSTOM_FISH]);
});

test('requires every word', () => {
  expect(findCatches('rapala traira')).toEqual([]);
});

test('a blank query returns every catch', () => {
  expect(findCatches('  ')).toHaveLength(2);
});
