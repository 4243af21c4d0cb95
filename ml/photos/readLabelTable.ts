import { basename } from 'node:path';

import { readCsv } from './readPhotos';

/**
 * Reads a CSV file with the columns `path` and `label`, and returns a lookup by photo path. Photos
 * match by file name, so the photo directory may be anywhere.
 */
export function readLabelTable(tablePath: string): (photoPath: string) => string | undefined {
  const labelsByFileName = new Map(
    readCsv(tablePath).map(({ path, label }) => [basename(path!), label]),
  );
  return (photoPath) => labelsByFileName.get(basename(photoPath));
}
