import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'papaparse';

import { findSpecies } from '../../data/species';

const MIXED_GROUP_PATTERN = /-unspecified$|^(other|not)-fish$/;

test('lists every species of the labelled photos', () => {
  const csv = readFileSync(path.join(process.env.REFERENCE_DIRECTORY, 'photos/fish.csv'), 'utf8');
  const labels = new Set(
    parse(csv, { header: true, skipEmptyLines: true }).data.map((row) => row.label),
  );

  expect(
    [...labels].filter((label) => !MIXED_GROUP_PATTERN.test(label) && !findSpecies(label)),
  ).toEqual([]);
});
