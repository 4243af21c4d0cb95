import { join } from 'node:path';

import { readLabelTable } from '../photos/readLabelTable';

/** Returns a lookup from the path of a lure photo to its model-labelled colour pattern id. */
export function readColorLabels(): (photoPath: string) => string | undefined {
  return readLabelTable(join(__dirname, 'labels.csv'));
}
