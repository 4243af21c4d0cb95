import { loadCatalogue } from '../../data/catalogue/loadCatalogue';
import { readTable } from './readTable';

it('gives the expected type to at least 90% of the model-labelled sample', () => {
  const sample = readTable('typeSample.model-labelled.tsv', ['productId', 'expectedTypeId']);
  const { productsById } = loadCatalogue();
  const correctRows = sample.filter(
    ({ productId, expectedTypeId }) => productsById.get(productId).lureTypeId === expectedTypeId,
  );
  expect(correctRows.length / sample.length).toBeGreaterThanOrEqual(0.9);
});
