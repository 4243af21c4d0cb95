import { existsSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import Papa from 'papaparse';
import { object, string } from 'yup';

import type { IdentificationMode } from '../../domain/recognition';

export const NOT_FISH_LABEL = 'not-fish';

const INDEX_FILE_NAMES = { fish: 'fish.csv', lure: 'lures.csv' };
const SPLITS = ['train', 'validation', 'test'] as const;

const rowSchema = object({
  path: string().required(),
  label: string().required(),
  split: string().oneOf(SPLITS).required(),
  source_repo: string().required(),
  brand: string().default(''),
  model: string().default(''),
});

export interface LabelledPhoto {
  /** Absolute path of the image. */
  path: string;
  label: string;
  split: (typeof SPLITS)[number];
  source: string;
  /** Empty unless the photo shows a known lure product. */
  brand: string;
  model: string;
}

/** Reads the index of `mode` from each of `photoDirectories` that has one. At least one must. */
export function readPhotos(photoDirectories: string[], mode: IdentificationMode): LabelledPhoto[] {
  const fileName = INDEX_FILE_NAMES[mode];
  const indexed = photoDirectories.filter((directory) => existsSync(join(directory, fileName)));
  if (indexed.length === 0) {
    throw new Error(
      `Expected a PHOTO_DIRECTORY that holds ${fileName}, received [${photoDirectories.join(', ')}]`,
    );
  }
  return indexed.flatMap((directory) =>
    readCsv(join(directory, fileName)).map((row) => {
      const { path, label, split, source_repo: source, brand, model } = rowSchema.validateSync(row);
      return { path: resolve(directory, path), label, split, source, brand, model };
    }),
  );
}

export function readCsv(path: string): Record<string, string>[] {
  return Papa.parse<Record<string, string>>(readFileSync(path, 'utf8'), {
    header: true,
    skipEmptyLines: true,
  }).data;
}

export function getProductKey({ brand, model }: { brand: string; model: string }): string {
  return `${brand}/${model}`;
}
