import { createMemoryPhotoFiles } from '../../dev/fakes/createMemoryPhotoFiles';
import { createMemoryStorage } from '../../dev/fakes/createMemoryStorage';
import { DAY_MS } from '../../domain/time';
import { removeUnusedPhotos, removeUnusedPhotosDaily } from './removeUnusedPhotos';

async function listRemainingPhotos(entries) {
  const photoFiles = createMemoryPhotoFiles(new Map([['a.jpg', new Uint8Array(1)]]));
  await removeUnusedPhotos(createMemoryStorage(entries), photoFiles);
  return photoFiles.listKeys();
}

test('removes a photo that no record refers to', async () => {
  expect(await listRemainingPhotos([['guest/catches/1', '{"photoKey":"b.jpg"}']])).toEqual([]);
});

test.each([
  ['a signed-out account', 'ana/catches/1', '{"photoKey":"a.jpg"}'],
  ['a draft', 'guest/drafts/new', '{"values":{"photoKey":"a.jpg"}}'],
  ['a truncated record', 'guest/catches/1', '{"photoKey":"a.jpg","sha'],
])('keeps the photo of %s', async (_description, key, json) => {
  expect(await listRemainingPhotos([[key, json]])).toEqual(['a.jpg']);
});

test('the daily scan removes an unused photo only when it finds it a second time', async () => {
  const storage = createMemoryStorage();
  const photoFiles = createMemoryPhotoFiles(new Map([['a.jpg', new Uint8Array(1)]]));

  await removeUnusedPhotosDaily(storage, photoFiles, 0);
  expect(photoFiles.hasFile('a.jpg')).toBe(true);

  await removeUnusedPhotosDaily(storage, photoFiles, DAY_MS);
  expect(photoFiles.hasFile('a.jpg')).toBe(false);
});
