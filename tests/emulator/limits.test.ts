import { deleteExpiredDocuments } from '../../functions/src/expiry/createExpiryFunctions';
import { enforceRateLimit } from '../../functions/src/rateLimits/enforceRateLimit';
import { createFirestoreProject } from './createFirestoreProject';

const project = await createFirestoreProject('limits');

beforeEach(() => project.reset([]));
afterAll(() => project.close());

function countRequest(subject, time) {
  return enforceRateLimit(
    project.admin,
    { bucket: 'test', subject, maxCount: 1, windowMs: 1000 },
    time,
  );
}

test('a request over the limit is refused', async () => {
  await countRequest('ana', 0);

  await expect(countRequest('ana', 999)).rejects.toMatchObject({ code: 'resource-exhausted' });
});

test('a request in the next window is accepted', async () => {
  await countRequest('ana', 0);

  await expect(countRequest('ana', 1000)).resolves.toBeUndefined();
});

test('each subject has its own limit', async () => {
  await countRequest('ana', 0);

  await expect(countRequest('ben', 0)).resolves.toBeUndefined();
});

test('the hourly purge deletes only expired uploads', async () => {
  const uploads = project.admin.collection('uploads');
  await uploads.doc('expired').set({ expiresAt: 1 });
  await uploads.doc('current').set({ expiresAt: 3 });

  await deleteExpiredDocuments(project.admin, 2);

  expect((await uploads.get()).docs.map(({ id }) => id)).toEqual(['current']);
});
