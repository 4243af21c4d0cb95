import { loadCatalogue } from '../../data/catalogue/loadCatalogue';
import { matchColorPattern } from '../../data/colorPatterns';
import { CLOSEST_PRODUCT_COUNT, findClosestProducts } from './findClosestProducts';

function findClosest(lure) {
  return findClosestProducts(loadCatalogue(), {
    lureTypeIds: ['crankbait'],
    colorPatternId: null,
    similarProducts: [],
    ...lure,
  });
}

describe('findClosestProducts', () => {
  it('ranks similar products first, by descending similarity', () => {
    const similarProducts = [
      { brand: 'O.S.P', model: 'BLITZ', similarity: 0.7 },
      { brand: 'Rapala', model: 'RISTO RAP', similarity: 0.9 },
    ];
    expect(findClosest({ similarProducts }).slice(0, 2)).toMatchObject([
      { model: 'Risto Rap' },
      { model: 'Blitz' },
    ]);
  });

  it('resolves a Japanese source name', () => {
    const similarProducts = [{ brand: 'Daiwa', model: 'スティーズクランク', similarity: 0.9 }];
    expect(findClosest({ similarProducts })[0].id).toBe('daiwa-steezcrank');
  });

  it('resolves a product that the source lists under its distributor', () => {
    const similarProducts = [{ brand: 'Smith', model: 'オリジナルザラスプーク', similarity: 0.9 }];
    expect(findClosest({ lureTypeIds: ['walking-bait'], similarProducts })[0].id).toBe(
      'heddon-zaraspook',
    );
  });

  it.each([
    ['is of another type', { brand: 'Yamamoto', model: 'Senko', similarity: 0.9 }],
    ['is not in the catalogue', { brand: 'Fox', model: '1077', similarity: 0.9 }],
    [
      'is already the first result',
      { brand: 'Storm', model: 'ORIGINAL WIGGLE WART', similarity: 0.9 },
    ],
  ])('is unchanged by a similar product that %s', (_, similarProduct) => {
    expect(findClosest({ similarProducts: [similarProduct] })).toEqual(findClosest({}));
  });

  it('prefers products that are sold in the colour pattern', () => {
    const products = findClosest({ colorPatternId: 'pink' }).filter(({ colors }) =>
      colors.map(matchColorPattern).includes('pink'),
    );
    expect(products).toHaveLength(CLOSEST_PRODUCT_COUNT);
  });

  it('falls back to the best-known product of the type', () => {
    expect(findClosest({ lureTypeIds: ['stick-worm'] })[0].id).toBe('yamamoto-senko');
  });
});
