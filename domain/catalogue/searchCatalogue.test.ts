import fc from 'fast-check';
import { loadCatalogue } from '../../data/catalogue/loadCatalogue';
import { countFilterOptions, NO_FILTERS, searchCatalogue } from './searchCatalogue';

const catalogue = loadCatalogue();

function searchNames(query) {
  return searchCatalogue(catalogue, query).map(({ brand, model }) => `${brand} ${model}`);
}

describe('searchCatalogue', () => {
  it('returns every product for a blank query', () => {
    expect(searchCatalogue(catalogue, '  ')).toHaveLength(catalogue.products.length);
  });

  it('lists well-known lures first', () => {
    expect(searchNames('').slice(0, 3)).toEqual([
      'Rapala Original Floater',
      'Yamamoto Senko',
      'Mepps Aglia',
    ]);
  });

  it.each([
    ['an unfinished word', 'husky je', 'Rapala Husky Jerk'],
    ['upper case', 'HUSKY JERK', 'Rapala Husky Jerk'],
    ['words in another order', 'jerk husky rapala', 'Rapala Husky Jerk'],
    ['a missing hyphen', 'zman chatterbait', 'Z-Man Original ChatterBait'],
    ['a missing apostrophe', 'devils horse', "Smithwick Devil's Horse"],
    ['a typographic apostrophe', 'devil’s horse', "Smithwick Devil's Horse"],
    ['a missing space', 'huskyjerk', 'Rapala Husky Jerk'],
    ['an extra space', 'kast master', 'Acme Kastmaster'],
    ['diacritics', 'sølvkroken pirat', 'Solvkroken Pirat'],
    ['a missing letter', 'rapla husky', 'Rapala Husky Jerk'],
    ['an extra letter', 'rappala husky', 'Rapala Husky Jerk'],
    ['a wrong first letter', 'tapala husky', 'Rapala Husky Jerk'],
    ['transposed letters', 'rapala huksy', 'Rapala Husky Jerk'],
    ['a typo that is a word of another product', 'zoom super flute', 'Zoom Super Fluke'],
    ['the Japanese name', 'スティーズクランク', 'Daiwa Steez Crank'],
    ['half-width katakana', 'ｽﾃｨｰｽﾞｸﾗﾝｸ', 'Daiwa Steez Crank'],
    ['a spelling of the source', 'vision oneten', 'Megabass Vision 110'],
  ])('finds a product from %s', (_, query, expectedName) => {
    expect(searchNames(query)[0]).toBe(expectedName);
  });

  it.each(['booyah spinnerbait', 'booyah spinner bait', 'booyah spinnerbaits'])(
    'matches the type name in "%s"',
    (query) => {
      expect(searchNames(query)).toContain('Booyah Pond Magic');
    },
  );

  it('ranks a name match above a type match', () => {
    expect(searchNames('booyah spinnerbait')[0]).toBe('Booyah HD Spinnerbait');
  });

  it('corrects no typo in a query that matches as typed', () => {
    expect(searchNames('flute')).not.toContain('Zoom Fluke');
  });

  it('does not treat a different number as a typo', () => {
    expect(searchNames('whopper plopper 131')).toEqual([]);
  });

  it.each(['qqqzzzxxx', '🎣', '.*'])('returns nothing for "%s"', (query) => {
    expect(searchNames(query)).toEqual([]);
  });

  it('returns no product twice for any query', () => {
    const hasDistinctResults = (query) => {
      const products = searchCatalogue(catalogue, query);
      return new Set(products).size === products.length;
    };
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), hasDistinctResults),
      { seed: 1 },
    );
  });

  it.each([
    [{ speciesId: 'walleye' }, ({ species }) => species.includes('walleye')],
    [{ technique: 'trolling' }, ({ techniques }) => techniques.includes('trolling')],
    [{ condition: 'weeds' }, ({ conditions }) => conditions.includes('weeds')],
    [{ lureTypeId: 'popper' }, ({ lureTypeId }) => lureTypeId === 'popper'],
  ])('applies the filter %o', (filter, isExpected) => {
    const products = searchCatalogue(catalogue, '', { ...NO_FILTERS, ...filter });
    expect(products).toEqual(catalogue.products.filter(isExpected));
  });

  it('combines the query with several filters', () => {
    const filters = { ...NO_FILTERS, technique: 'ice-fishing', lureTypeId: 'balance-jig' };
    const models = searchCatalogue(catalogue, 'rapala', filters).map(({ model }) => model);
    expect(models).toEqual(['Jigging Rap', 'WH Series Jigging Rap']);
  });
});

describe('countFilterOptions', () => {
  const filters = { ...NO_FILTERS, speciesId: 'walleye', lureTypeId: 'jerkbait' };
  const counts = countFilterOptions(catalogue, 'rapala', filters);

  it.each([
    ['speciesId', 'northern-pike'],
    ['technique', 'twitching'],
    ['condition', 'clear-water'],
    ['lureTypeId', 'shad-crankbait'],
  ])('gives the result count of setting %s to %s', (filterName, option) => {
    const products = searchCatalogue(catalogue, 'rapala', { ...filters, [filterName]: option });
    expect(counts[filterName].get(option)).toBe(products.length);
  });

  it('omits an option without results', () => {
    expect(counts.lureTypeId.has('dry-fly')).toBe(false);
  });
});
