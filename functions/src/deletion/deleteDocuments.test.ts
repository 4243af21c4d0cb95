import { deleteDocuments } from './deleteDocuments';

/** Returns a query over ids whose documents can only be deleted individually. */
function createQuery(ids) {
  const listDocuments = (maxCount) =>
    [...ids].slice(0, maxCount).map((id) => ({ ref: { delete: async () => ids.delete(id) } }));
  return {
    select: () => ({
      limit: (maxCount) => ({ get: async () => ({ docs: listDocuments(maxCount) }) }),
    }),
  };
}

test('deletes several pages of documents without a write batch', async () => {
  const ids = new Set(Array(250).keys());
  await deleteDocuments(createQuery(ids));
  expect(ids.size).toBe(0);
});
