// Prints each LureProduct as one line of JSON.
import { loadCatalogue } from '../../data/catalogue/loadCatalogue';

// EPIPE means that the reader, such as `head`, needs no more lines.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
});

const lines = loadCatalogue().products.map((product) => JSON.stringify(product));
console.log(lines.join('\n'));
