import { SPECIES } from '../../data/species';
import { buildCatches } from '../../tests/support/logFactories';
import { listCustomEntries, listTiers } from './collection';
import { buildSpeciesRecords } from './speciesRecords';

const MINNEAPOLIS = { lat: 45, lon: -93.3 };
const BLUEGILLS = buildCatches(2, { speciesId: 'bluegill' });

const buildTiers = (catches, scope = 'all') =>
  listTiers(buildSpeciesRecords(catches), scope, MINNEAPOLIS);
const listEntries = (catches, scope?) =>
  buildTiers(catches, scope).flatMap(({ entries }) => entries);
const listSpeciesIds = (scope) => listEntries(BLUEGILLS, scope).map(({ speciesId }) => speciesId);

test('an empty log lists every species as uncaught', () => {
  expect(listEntries([]).map(({ catchCount }) => catchCount)).toEqual(SPECIES.map(() => 0));
});

test('a species counts once, in its own tier', () => {
  expect(buildTiers(BLUEGILLS).map(({ caughtCount }) => caughtCount)).toEqual([1, 0, 0, 0, 0]);
});

test('caught species come first in their tier', () => {
  expect(listEntries(BLUEGILLS)[0]).toMatchObject({ speciesId: 'bluegill', catchCount: 2 });
});

test.each([
  ['caught', 'bluegill', 'walleye'],
  ['uncaught', 'walleye', 'bluegill'],
  ['local', 'walleye', 'sailfish'],
])('the %s scope lists %s and omits %s', (scope, listedId, omittedId) => {
  expect(listSpeciesIds(scope)).toContain(listedId);
  expect(listSpeciesIds(scope)).not.toContain(omittedId);
});

test('typed names that differ only in case are one species', () => {
  const catches = ['pacu', 'Pacu'].flatMap((customSpeciesName) =>
    buildCatches(1, { speciesId: null, customSpeciesName }),
  );

  expect(listCustomEntries(buildSpeciesRecords([...catches, ...BLUEGILLS]))).toMatchObject([
    { customSpeciesName: 'Pacu', catchCount: 2 },
  ]);
});
