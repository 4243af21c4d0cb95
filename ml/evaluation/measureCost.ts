import sharp from 'sharp';

import { PHOTO_MAX_EDGE_PX } from '../../constants/config';
import { createRecognizer } from '../../functions/src/recognition/createRecognizer';
import { readPhotos } from '../photos/readPhotos';

const PHOTO_COUNT = 31;

/**
 * Times fish identification on test photos scaled to the largest size that the app uploads. The
 * memory figure is the peak of this process, so call this before other work.
 */
export async function measureCost(
  photoDirectories: string[],
  modelDirectory: string,
): Promise<{ medianMs: number; peakMemoryMb: number }> {
  const recognizer = createRecognizer(modelDirectory);
  const photos = readPhotos(photoDirectories, 'fish').filter(({ split }) => split === 'test');
  const durationsMs: number[] = [];
  for (const { path } of photos.slice(0, PHOTO_COUNT)) {
    const jpeg = await sharp(path)
      .resize(PHOTO_MAX_EDGE_PX, PHOTO_MAX_EDGE_PX, { fit: 'inside' })
      .jpeg()
      .toBuffer();
    const startTime = performance.now();
    await recognizer.identify('fish', jpeg);
    durationsMs.push(performance.now() - startTime);
  }
  durationsMs.sort((left, right) => left - right);
  return {
    medianMs: Math.round(durationsMs[Math.floor(durationsMs.length / 2)]!),
    peakMemoryMb: Math.round(process.resourceUsage().maxRSS / 1024),
  };
}
