import { join } from 'node:path';
import { loadCatalogue } from '../../data/catalogue/loadCatalogue';
import compiledCatalogue from '../../data/catalogue/products.json';
import { findClosestProducts } from '../../domain/catalogue/findClosestProducts';
import { LURE_TYPE_IDS } from '../../domain/lures';
import { createProducts } from '../../scripts/catalogue/createProducts';
import { encodeCatalogue } from '../../scripts/catalogue/encodeCatalogue';
import { splitIntoGroups } from '../../domain/groups';
import { SOURCE_COLUMNS } from '../../scripts/catalogue/mergeListings';
import { readRows } from '../../scripts/catalogue/readTable';

const directory = process.env.REFERENCE_DIRECTORY;
const sourceRows = readRows(join(directory, 'data/lures/lure_products.csv'), ',', SOURCE_COLUMNS);

it('bundles the catalogue that the source and the tables compile to', () => {
  expect(encodeCatalogue(createProducts(sourceRows), compiledCatalogue.wellKnownIds)).toEqual(
    compiledCatalogue,
  );
});

it('resolves at least 99% of the photographed source products', () => {
  const getName = ({ brand, model }) => `${brand} ${model}`;
  const sourceNames = new Set(sourceRows.map(getName));
  const photoRows = readRows(join(directory, 'photos/lures.csv'), ',', ['brand', 'model']).filter(
    (photo) => sourceNames.has(getName(photo)),
  );
  const photos = splitIntoGroups(photoRows, getName).map(([photo]) => photo);

  // Every dry fly is a staple, so the first result is a listing only if the name was resolved.
  const lureTypeIds = ['dry-fly', ...LURE_TYPE_IDS];
  const resolvedPhotos = photos.filter((photo) => {
    const lure = {
      lureTypeIds,
      colorPatternId: null,
      similarProducts: [{ ...photo, similarity: 1 }],
    };
    return findClosestProducts(loadCatalogue(), lure)[0].source === 'listing';
  });
  expect(resolvedPhotos.length / photos.length).toBeGreaterThanOrEqual(0.99);
});
