import sharp from 'sharp';

import { renderFishPhoto } from '../../dev/seed/samplePhotos';
import { launchBrowser } from '../../scripts/browser/launchBrowser';
import { openPreview } from '../../scripts/browser/openPreview';
import { pickFile } from '../../scripts/browser/pickFile';

const browser = await launchBrowser();
afterAll(() => browser.close());

/** Stored on its side with an orientation tag, as a phone camera stores it. */
const rotatedPhoto = await sharp(await renderFishPhoto())
  .rotate(-90)
  .withMetadata({ orientation: 6 })
  .withExifMerge({ IFD2: { DateTimeOriginal: '2026:06:15 16:25:00' } })
  .toBuffer();

async function submitPhoto(page) {
  await pickFile(page.getByRole('button', { name: 'Choose from gallery' }), rotatedPhoto);
  await page.getByText('Top matches').waitFor();
}

test('on a fresh install, a gallery photo is identified, logged and still there after a restart', async () => {
  const page = await openPreview(browser, { isPersistent: true });
  for (const name of ['Get started', 'Continue', 'Not now'])
    await page.getByRole('button', { name }).click();
  await page.getByRole('tab', { name: 'Identify' }).click();
  await submitPhoto(page);
  await page.getByRole('button', { name: 'Save catch' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await page.goto('/log');

  expect(await page.getByRole('button', { name: /Largemouth Bass/ }).innerText()).toContain(
    '4:25 PM',
  );
});

test('a rotated photo is stored upright and without metadata', async () => {
  const page = await openPreview(browser, { path: '/identify' });
  await submitPhoto(page);

  const storedBytes = await page.evaluate(async () => {
    const { photoFiles } = window.riffleServices;
    const [photoKey] = await photoFiles.listKeys();
    return photoFiles.readBytes(photoFiles.getUri(photoKey));
  });

  const { width, height, exif } = await sharp(storedBytes).metadata();
  expect(width).toBeGreaterThan(height);
  expect(exif).toBeUndefined();
});
