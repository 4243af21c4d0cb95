// Prints each LureProduct as one line of JSON.
import { loadCatalogue } from '../../data/catalogue/loadCatalogue';

const lines = loadCatalogue().products.map((product) => JSON.stringify(product));
console.log(lines.join('\n'));
