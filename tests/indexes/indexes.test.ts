import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';

import { fieldOverrides, indexes } from '../../firestore.indexes.json';
import { findQueries, type QueryShape } from './findQueries';

// The emulator answers any query, so a missing index would first fail in production.

const queries = ['services', 'functions/src']
  .flatMap((directory) =>
    readdirSync(directory, { recursive: true, encoding: 'utf8' }).map((name) =>
      join(directory, name),
    ),
  )
  .filter((path) => path.endsWith('.ts') && !path.endsWith('.test.ts'))
  .flatMap((path) => findQueries(readFileSync(path, 'utf8')).map((shape) => ({ path, ...shape })));

function matchesIndex(shape: QueryShape, index: (typeof indexes)[number]) {
  const prefixFields = index.fields.slice(0, shape.equalityFields.length);
  return (
    index.collectionGroup === shape.collectionId &&
    index.queryScope === shape.queryScope &&
    isDeepStrictEqual(
      new Set(prefixFields.map((field) => field.fieldPath)),
      new Set(shape.equalityFields),
    ) &&
    isDeepStrictEqual(index.fields.slice(prefixFields.length), shape.orderedFields)
  );
}

function hasSingleFieldIndex({ collectionId, queryScope }: QueryShape, fieldPath, order) {
  const override = fieldOverrides.find(
    (field) => field.collectionGroup === collectionId && field.fieldPath === fieldPath,
  );
  if (!override) return queryScope === 'COLLECTION';
  return override.indexes.some((index) => index.queryScope === queryScope && index.order === order);
}

function isIndexed(shape: QueryShape) {
  const { equalityFields, orderedFields } = shape;
  if (indexes.some((index) => matchesIndex(shape, index))) return true;
  // Firestore merges single-field indexes for a query with only equality filters.
  if (orderedFields.length === 0) {
    return equalityFields.every((fieldPath) => hasSingleFieldIndex(shape, fieldPath, 'ASCENDING'));
  }
  const isSingleField = equalityFields.length === 0 && orderedFields.length === 1;
  return (
    isSingleField && hasSingleFieldIndex(shape, orderedFields[0].fieldPath, orderedFields[0].order)
  );
}

test.each(queries)('an index covers the query at $path:$line', (shape) => {
  expect(shape).toSatisfy(isIndexed);
});

test('every composite index serves a query', () => {
  const unusedIndexes = indexes.filter(
    (index) => !queries.some((shape) => matchesIndex(shape, index)),
  );

  expect(unusedIndexes).toEqual([]);
});

test.each([
  ['a filter with an order', "query(collection(f, 'posts'), where('a', '==', 1), orderBy('b'))"],
  ['the opposite order', "f.collection('posts').where('hidden', '==', false).orderBy('createdAt')"],
  ['a filter with a range', "f.collection('posts').where('a', '==', 1).where('b', '<', 2).get()"],
  ['a collection group', "f.collectionGroup('likes').where('a', '==', 1)"],
  ['a collection group without a literal name', "f.collectionGroup(id).where('userId', '==', 1)"],
  ['an exempted field', "f.collection('areas').orderBy('tallies')"],
])('reports a missing index for %s', (_description, sourceText) => {
  expect(findQueries(sourceText).map(isIndexed)).toEqual([false]);
});
