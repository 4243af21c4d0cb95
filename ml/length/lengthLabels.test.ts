import { join } from 'node:path';

import { readCsv } from '../photos/readPhotos';

test('keeps photos with an angler-reported length out of the training labels', () => {
  const trainingPaths = new Set(readCsv(join(__dirname, 'labels.csv')).map(({ path }) => path));
  const reportedRows = readCsv(join(__dirname, 'blind-labels.csv'));
  expect(reportedRows.filter(({ path }) => trainingPaths.has(path))).toEqual([]);
});
