import { HttpsError } from 'firebase-functions/v2/https';

import { validateImage } from './validateImage';

export const MAX_STORED_BYTE_COUNT = 500_000;

const INITIAL_EDGE_PX = 1600;
const EDGE_REDUCTION_FACTOR = 0.75;

/** Returns imageBytes as an upright JPEG without metadata, below MAX_STORED_BYTE_COUNT. */
export async function encodeStoredJpeg(imageBytes: Buffer): Promise<Buffer> {
  await validateImage(imageBytes);
  const { default: sharp } = await import('sharp');
  for (let edgePx = INITIAL_EDGE_PX; ; edgePx = Math.round(edgePx * EDGE_REDUCTION_FACTOR)) {
    const jpeg = await sharp(imageBytes)
      .autoOrient()
      .resize(edgePx, edgePx, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 82 })
      .toBuffer()
      .catch(() => {
        throw new HttpsError('invalid-argument', 'The image data is truncated or corrupt');
      });
    if (jpeg.length < MAX_STORED_BYTE_COUNT) return jpeg;
  }
}
