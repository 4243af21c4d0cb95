import { decodeCatalogue } from '../../domain/catalogue/compiledCatalogue';
import { createProducts } from './createProducts';
import { encodeCatalogue } from './encodeCatalogue';

const DEFAULT_ROW = {
  brand: 'Daiwa',
  model: 'STEEZ CRANK',
  colour: '',
  source_category: 'クランクベイト',
  source_species: '',
};

function compileRows(...rows) {
  return createProducts(rows.map((row) => ({ ...DEFAULT_ROW, ...row }))).filter(
    ({ source }) => source === 'listing',
  );
}

describe('names', () => {
  it.each([
    ['restores katakana to English', 'スティーズクランク', 'Steez Crank'],
    ['prefers the fewest words to the longest first word', 'クリアアユ', 'Clear Ayu'],
    ['keeps one half of a bilingual name', 'ピーナッツPEANUT', 'Peanut'],
    ['changes upper case to title case except in abbreviations', 'STEEZ SHAD MR', 'Steez Shad MR'],
    ['separates a size from the word before it', 'ARGO105F', 'Argo 105F'],
  ])('%s', (_, model, expectedModel) => {
    expect(compileRows({ model })).toMatchObject([{ model: expectedModel }]);
  });

  it('rejects a word that is not in the word table', () => {
    expect(() => compileRows({ model: '麒麟' })).toThrow('lacks a word of "麒麟"');
  });

  it("replaces a distributor's brand with the maker's", () => {
    expect(compileRows({ brand: 'Smith', model: 'ザラパピー' })).toMatchObject([
      { brand: 'Heddon' },
    ]);
  });

  it('excludes gear', () => {
    expect(compileRows({ brand: 'Spro', model: 'TroutSbiro' })).toEqual([]);
  });
});

describe('merging', () => {
  it('merges a Japanese spelling into the Latin one', () => {
    expect(compileRows({ model: 'スティーズクランク' }, {})).toMatchObject([
      { model: 'Steez Crank', originalNames: ['スティーズクランク'] },
    ]);
  });

  it('merges a model with its only size', () => {
    expect(compileRows({ model: 'Steez Crank 100' }, {})).toMatchObject([{ model: 'Steez Crank' }]);
  });

  it('keeps the sizes that the source names separately', () => {
    expect(compileRows({ model: 'Steez Crank 100' }, { model: 'Steez Crank 200' })).toHaveLength(2);
  });

  it('rejects a listing that duplicates a staple', () => {
    expect(() => compileRows({ brand: 'Mepps', model: 'Black Fury' })).toThrow(
      'More than one product',
    );
  });
});

describe('colours', () => {
  it.each([
    [
      'translates a colour and removes its number',
      '#10 ウォーターメロンペッパー',
      ['Watermelon Pepper'],
    ],
    ['expands abbreviations', 'MAT CHART', ['Matte Chartreuse']],
    ["drops a maker's code", '14KCD', []],
  ])('%s', (_, colour, expectedColors) => {
    expect(compileRows({ colour })[0].colors).toEqual(expectedColors);
  });

  it('lists a colour once across spellings', () => {
    expect(compileRows({ colour: 'ブルーギル' }, { colour: 'BLUE GILL' })[0].colors).toEqual([
      'Bluegill',
    ]);
  });

  it('moves a colour out of the model name', () => {
    expect(compileRows({ brand: 'Pickup', model: 'ワスプスラローム50S クリア' })).toMatchObject([
      { model: 'Wasp Slalom 50S', colors: ['Clear'] },
    ]);
  });
});

describe('types', () => {
  it.each([
    [
      'a keyword within the category',
      { model: 'Urban Craw', source_category: 'ワーム' },
      'soft-craw',
    ],
    ['the category over a keyword of another family', { model: 'Urban Craw' }, 'crankbait'],
    ['a model rule over the category', { brand: 'Rapala', model: 'JIGGING RAP' }, 'balance-jig'],
  ])('uses %s', (_, row, expectedTypeId) => {
    expect(compileRows(row)[0].lureTypeId).toBe(expectedTypeId);
  });

  it('rejects a soft plastic that no rule matches', () => {
    expect(() => compileRows({ model: 'Unknown', source_category: 'ワーム' })).toThrow(
      'no rule for "Daiwa Unknown"',
    );
  });
});

describe('encoding', () => {
  const [record] = compileRows({
    model: 'スティーズクランク',
    colour: 'アユ',
    source_species: 'シイラ',
  });
  const [{ product }] = decodeCatalogue(encodeCatalogue([record], []));

  it('preserves the names and colours', () => {
    expect(product).toMatchObject({
      brand: 'Daiwa',
      model: 'Steez Crank',
      colors: ['Ayu'],
      originalNames: ['スティーズクランク'],
    });
  });

  it("derives species and water from the source's target fish", () => {
    expect(product).toMatchObject({
      species: ['mahi-mahi'],
      conditions: expect.arrayContaining(['saltwater']),
    });
  });

  it('rejects a name that contains a separator', () => {
    expect(() => encodeCatalogue([{ ...record, model: 'A|B' }], [])).toThrow(
      'contains a separator',
    );
  });
});
