import { SEASONS } from '../domain/season';
import { HABITATS, RARITIES, SPECIES_GROUPS } from '../domain/species';
import { CLARITIES } from '../domain/water';
import { LURE_TYPES } from './lureTypes';
import { REGIONS } from './regions';
import { findSpecies, findSpeciesByName, searchSpecies, SPECIES } from './species';

const listIds = (speciesList) => speciesList.map((species) => species.id);
const listInvalidIds = (isValid) => listIds(SPECIES.filter((species) => !isValid(species)));

describe('SPECIES', () => {
  test('has at least 100 species', () => {
    expect(SPECIES.length).toBeGreaterThanOrEqual(100);
  });

  test('derives each id from the common name', () => {
    expect(
      listInvalidIds(({ id, commonName }) => id === commonName.toLowerCase().replaceAll(' ', '-')),
    ).toEqual([]);
  });

  test.each([
    ['rarity', RARITIES],
    ['group', SPECIES_GROUPS],
    ['habitats', HABITATS],
    ['preferredClarity', CLARITIES],
    ['regionIds', Object.keys(REGIONS)],
  ])('uses exactly the declared values of %s', (field, declaredValues) => {
    expect(new Set(SPECIES.flatMap((species) => species[field]))).toEqual(new Set(declaredValues));
  });

  test('orders typical, trophy and maximum lengths', () => {
    expect(
      listInvalidIds(
        ({ typicalLengthCm: [minCm, maxCm], trophyLengthCm, maxLengthCm }) =>
          minCm < maxCm && maxCm < trophyLengthCm && trophyLengthCm < maxLengthCm,
      ),
    ).toEqual([]);
  });

  test('orders each temperature range', () => {
    expect(listInvalidIds(({ tempRangeC: [minC, maxC] }) => minC < maxC)).toEqual([]);
  });

  test('has a fit from 0 to 1 for each season', () => {
    expect(
      listInvalidIds(({ seasonFit }) =>
        SEASONS.every((season) => seasonFit[season] >= 0 && seasonFit[season] <= 1),
      ),
    ).toEqual([]);
  });

  test('lists at least five lure types for each species', () => {
    expect(listInvalidIds(({ bestLureTypeIds }) => new Set(bestLureTypeIds).size >= 5)).toEqual([]);
  });

  test('lists only known lure types', () => {
    const lureTypeIds = listIds(LURE_TYPES);

    expect(
      listInvalidIds(({ bestLureTypeIds }) =>
        bestLureTypeIds.every((id) => lureTypeIds.includes(id)),
      ),
    ).toEqual([]);
  });

  test('lists a weedless lure type for each species', () => {
    const weedlessIds = listIds(LURE_TYPES.filter((lureType) => lureType.isWeedless));

    expect(
      listInvalidIds(({ bestLureTypeIds }) =>
        bestLureTypeIds.some((id) => weedlessIds.includes(id)),
      ),
    ).toEqual([]);
  });

  test('has a look-alike for each species', () => {
    expect(listInvalidIds(({ lookAlikes }) => lookAlikes.length > 0)).toEqual([]);
  });

  test('lists only known species as look-alikes', () => {
    expect(
      listInvalidIds(({ lookAlikes }) =>
        lookAlikes.every(({ speciesId }) => findSpecies(speciesId)),
      ),
    ).toEqual([]);
  });
});

describe('findSpecies', () => {
  test('returns the species with the id', () => {
    expect(findSpecies('walleye').scientificName).toBe('Sander vitreus');
  });

  test.each([null, 'kraken', 'constructor'])('returns null for %s', (id) => {
    expect(findSpecies(id)).toBeNull();
  });
});

describe('findSpeciesByName', () => {
  test.each([
    ['LMB', 'largemouth-bass'],
    [' Large Mouth BASS ', 'largemouth-bass'],
    ['smallie', 'smallmouth-bass'],
    ['Redfish', 'red-drum'],
    ['Doré', 'walleye'],
    ['esox lucius', 'northern-pike'],
  ])('resolves "%s" to %s', (name, expectedId) => {
    expect(findSpeciesByName(name).id).toBe(expectedId);
  });

  test.each(['bass', 'trout', 'crappie', 'perch', 'kingfish', ''])(
    'returns null for the ambiguous name "%s"',
    (name) => {
      expect(findSpeciesByName(name)).toBeNull();
    },
  );

  test('resolves every name of a species to that species', () => {
    expect(
      listInvalidIds((species) =>
        [species.id, species.commonName, species.scientificName, ...species.aliases].every(
          (name) => findSpeciesByName(name) === species,
        ),
      ),
    ).toEqual([]);
  });
});

describe('searchSpecies', () => {
  test('ranks an exact alias first', () => {
    expect(searchSpecies('brown')[0].id).toBe('brown-trout');
  });

  test('ranks a word prefix above a substring', () => {
    const ids = listIds(searchSpecies('sa'));

    expect(ids.indexOf('sauger')).toBeLessThan(ids.indexOf('gafftopsail-catfish'));
  });

  test('matches a partly typed second word', () => {
    expect(listIds(searchSpecies('lake tr'))).toEqual(['lake-trout']);
  });

  test('returns every species alphabetically for an empty query', () => {
    expect(listIds(searchSpecies(' '))).toEqual(listIds(SPECIES).sort());
  });

  test.each(['zzz', 'щука'])('returns no species for "%s"', (query) => {
    expect(searchSpecies(query)).toEqual([]);
  });
});
