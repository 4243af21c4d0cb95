import sharp from 'sharp';

import { SAMPLE_LURE_TYPE_ID, SAMPLE_SPECIES_ID } from '../../../dev/seed/samplePhotos';
import { isConfident } from '../../../domain/recognition';
import { blurPhoto } from '../../../ml/evaluation/blurPhoto';
import { MODEL_DIRECTORIES } from '../../../ml/modelDirectories';
import { createSamplePhotos } from '../../../tests/support/samplePhotos';
import { createRecognizer } from './createRecognizer';

const recognizer = createRecognizer(MODEL_DIRECTORIES.compact);
const photos = await createSamplePhotos();

describe('a fish', () => {
  let identification;
  beforeAll(async () => {
    identification = await recognizer.identify('fish', photos.fish);
  });

  test('is identified confidently', () => {
    expect(identification.candidates[0].id).toBe(SAMPLE_SPECIES_ID);
    expect(isConfident(identification)).toBe(true);
  });

  test('has three candidates in descending confidence', () => {
    const confidences = identification.candidates.map(({ confidence }) => confidence);
    expect(confidences).toHaveLength(3);
    expect(confidences).toEqual(confidences.toSorted((left, right) => right - left));
  });

  test('has a length inside its range', () => {
    const { minCm, lengthCm, maxCm } = identification.length;
    expect(lengthCm).toBeGreaterThan(minCm);
    expect(lengthCm).toBeLessThan(maxCm);
  });

  test('is identified alike when stored sideways with an EXIF orientation', async () => {
    const sideways = await sharp(photos.fish)
      .rotate(270)
      .withMetadata({ orientation: 6 })
      .jpeg({ quality: 100 })
      .toBuffer();
    const { candidates } = await recognizer.identify('fish', sideways);
    expect(candidates[0]).toEqual({
      id: SAMPLE_SPECIES_ID,
      confidence: expect.closeTo(identification.candidates[0].confidence, 1),
    });
  });
});

describe('a lure', () => {
  let identification;
  beforeAll(async () => {
    identification = await recognizer.identify('lure', photos.lure);
  });

  test('is identified confidently, with the types of its family', () => {
    expect(identification.candidates[0].lureTypeIds).toContain(SAMPLE_LURE_TYPE_ID);
    expect(isConfident(identification)).toBe(true);
  });

  test('has the colour pattern of the lure, not of the dock', () => {
    expect(identification.colorPatternId).toBe('firetiger');
  });

  test('has similar products in descending similarity', () => {
    const similarities = identification.similarProducts.map(({ similarity }) => similarity);
    expect(similarities).toHaveLength(20);
    expect(similarities).toEqual(similarities.toSorted((left, right) => right - left));
  });
});

describe('an unusable photo', () => {
  test('is blurry when out of focus', async () => {
    expect(await recognizer.identify('fish', photos.blurredFish)).toMatchObject({
      issue: 'blurry',
      length: null,
    });
  });

  test('is blurry when the camera shook', async () => {
    const shaken = await blurPhoto(photos.fish, 'shake');
    expect(await recognizer.identify('fish', shaken)).toMatchObject({ issue: 'blurry' });
  });

  test.each(['fish', 'lure'])('has no subject in %s mode when the dock is empty', async (mode) => {
    expect(await recognizer.identify(mode, photos.emptyDock)).toMatchObject({ issue: 'noSubject' });
  });

  test.each([
    [1, 1],
    [4000, 2],
    [2, 4000],
    [800, 600],
  ])('is "Not sure" when black and %d × %d px', async (width, height) => {
    const png = await sharp({ create: { width, height, channels: 3, background: 'black' } })
      .png()
      .toBuffer();
    expect(isConfident(await recognizer.identify('lure', png))).toBe(false);
  });
});

test.each([
  ['greyscale', (image) => image.toColourspace('b-w').jpeg()],
  ['CMYK', (image) => image.toColourspace('cmyk').jpeg()],
  ['16-bit transparent', (image) => image.ensureAlpha(0.9).toColourspace('rgb16').png()],
])('finds the fish in a %s image', async (_, convertImage) => {
  const imageBytes = await convertImage(sharp(photos.fish)).toBuffer();
  expect(await recognizer.identify('fish', imageBytes)).toMatchObject({ issue: null });
});

test('rejects bytes that are not an image', async () => {
  await expect(recognizer.identify('fish', Buffer.from('text'))).rejects.toThrow(
    'unsupported image format',
  );
});

test('names the download command when the encoder is missing', () => {
  expect(() => createRecognizer('missing-directory')).toThrow('npm run model:download');
});
