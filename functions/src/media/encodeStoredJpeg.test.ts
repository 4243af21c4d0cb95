import { randomBytes } from 'node:crypto';

import sharp from 'sharp';

import { encodeStoredJpeg, MAX_STORED_BYTE_COUNT } from './encodeStoredJpeg';

function createImage(width, height) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

function createNoiseJpeg(size) {
  return sharp(randomBytes(size * size * 3), { raw: { width: size, height: size, channels: 3 } })
    .jpeg()
    .toBuffer();
}

test('turns a rotated photo upright', async () => {
  const photo = await createImage(40, 20).withMetadata({ orientation: 6 }).jpeg().toBuffer();

  expect(await sharp(await encodeStoredJpeg(photo)).metadata()).toMatchObject({
    width: 20,
    height: 40,
  });
});

test('removes metadata', async () => {
  const photo = await createImage(40, 20)
    .withExif({ IFD3: { GPSLatitudeRef: 'N' } })
    .jpeg()
    .toBuffer();

  expect((await sharp(await encodeStoredJpeg(photo)).metadata()).exif).toBeUndefined();
});

test('reduces an incompressible photo to under 500 kB', async () => {
  expect((await encodeStoredJpeg(await createNoiseJpeg(1600))).length).toBeLessThan(
    MAX_STORED_BYTE_COUNT,
  );
});

test.each(['', 'plain text', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'])(
  'refuses the file %j',
  async (text) => {
    await expect(encodeStoredJpeg(Buffer.from(text))).rejects.toThrow('not a JPEG, PNG or WebP');
  },
);

test('refuses a truncated photo', async () => {
  await expect(encodeStoredJpeg((await createNoiseJpeg(200)).subarray(0, 5000))).rejects.toThrow(
    'truncated or corrupt',
  );
});

test('refuses a file over 10 MB', async () => {
  await expect(encodeStoredJpeg(Buffer.alloc(10_000_001))).rejects.toThrow('the limit is 10 MB');
});

test('refuses an image over 50 megapixels', async () => {
  await expect(encodeStoredJpeg(await createImage(7100, 7100).jpeg().toBuffer())).rejects.toThrow(
    'the limit is 50 megapixels',
  );
});
