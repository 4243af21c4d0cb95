// Compiles the source CSV and the tables into data/catalogue/products.json.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createProductId } from '../../domain/catalogue/products';
import { createProducts, type ProductRecord } from './createProducts';
import { encodeCatalogue } from './encodeCatalogue';
import { createModelKey, SOURCE_COLUMNS } from './mergeListings';
import { readRows, readTable } from './readTable';

const OUTPUT_PATH = join(__dirname, '../../data/catalogue/products.json');

function readWellKnownIds(products: readonly ProductRecord[]): string[] {
  return readTable('wellKnown.model-labelled.tsv', ['name']).map(({ name }) => {
    const product = products.find(({ brand, model }) => `${brand} ${model}` === name);
    if (!product)
      throw new Error(`wellKnown.model-labelled.tsv names an unknown product "${name}"`);
    return createProductId(product.brand, product.model);
  });
}

const sourcePath = process.argv[2];
if (!sourcePath) {
  console.error('Usage: npm run catalogue:compile -- SOURCE_CSV');
  process.exit(2);
}

const products = createProducts(readRows(sourcePath, ',', SOURCE_COLUMNS));
// One line per brand keeps the diff of a correction small.
const json = JSON.stringify(encodeCatalogue(products, readWellKnownIds(products))).replaceAll(
  '{"brand"',
  '\n{"brand"',
);
writeFileSync(OUTPUT_PATH, `${json}\n`);

const listedProducts = products.filter(({ source }) => source === 'listing');
console.log(`Products from the source: ${listedProducts.length}`);
console.log(
  `Models among them, ignoring sizes: ${new Set(listedProducts.map(createModelKey)).size}`,
);
console.log(`Staples: ${products.length - listedProducts.length}`);
console.log(`Output size: ${Math.round(Buffer.byteLength(json) / 1000)} kB`);
