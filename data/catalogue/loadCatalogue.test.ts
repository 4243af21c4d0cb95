import { LURE_TYPE_IDS } from '../../domain/lures';
import { findSpecies } from '../species';
import { loadCatalogue } from './loadCatalogue';
import compiledCatalogue from './products.json';

const { products, productsById } = loadCatalogue();

describe('loadCatalogue', () => {
  it('decodes the catalogue only once', () => {
    expect(loadCatalogue()).toBe(loadCatalogue());
  });

  it('has more than 8,200 products apart from the staples', () => {
    expect(products.filter(({ source }) => source === 'listing').length).toBeGreaterThan(8200);
  });

  it('gives each product a distinct id', () => {
    expect(productsById.size).toBe(products.length);
  });

  it.each([
    ['rapala-huskyjerk', 'Rapala', 'Husky Jerk'],
    ['daiwa-steezcrank', 'Daiwa', 'Steez Crank'],
    ['zman-finessetrd', 'Z-Man', 'Finesse TRD'],
  ])('keeps the stored id %s', (id, brand, model) => {
    expect(productsById.get(id)).toMatchObject({ brand, model });
  });

  it('marks a staple by its source', () => {
    expect(productsById.get('billlewis-ratltrap').source).toBe('staple');
  });

  it('writes every brand, model and colour in ASCII', () => {
    const names = products.flatMap(({ brand, model, colors }) => [brand, model, ...colors]);
    expect(names.filter((name) => !/^[ -~]+$/.test(name))).toEqual([]);
  });

  it('has products of every lure type', () => {
    expect(new Set(products.map(({ lureTypeId }) => lureTypeId))).toEqual(new Set(LURE_TYPE_IDS));
  });

  it('uses only known species ids', () => {
    const speciesIds = new Set(products.flatMap(({ species }) => species));
    expect([...speciesIds].filter((id) => !findSpecies(id))).toEqual([]);
  });

  it('gives species to every product except squid jigs', () => {
    const productsWithoutSpecies = products.filter(({ species }) => species.length === 0);
    const lureTypeIds = new Set(productsWithoutSpecies.map(({ lureTypeId }) => lureTypeId));
    expect([...lureTypeIds]).toEqual(['squid-jig']);
  });

  it('has no product named as gear', () => {
    const gearPattern = /\b(rods?|reels?|hooks|sinkers?|snaps?|swivels?|pliers|shirts?)$/i;
    expect(products.filter(({ model }) => gearPattern.test(model))).toEqual([]);
  });

  it('bundles less than 600 kB', () => {
    expect(Buffer.byteLength(JSON.stringify(compiledCatalogue))).toBeLessThan(600_000);
  });
});
