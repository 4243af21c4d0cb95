import { HttpsError } from 'firebase-functions/v2/https';

const MAX_IMAGE_BYTE_COUNT = 10_000_000;
const MAX_IMAGE_PIXEL_COUNT = 50_000_000;

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];

/** Throws invalid-argument unless bytes is a photo within the limits. Reads only the header. */
export async function validateImage(bytes: Buffer): Promise<void> {
  if (bytes.length > MAX_IMAGE_BYTE_COUNT) {
    throw new HttpsError(
      'invalid-argument',
      `The file has ${bytes.length} bytes; the limit is 10 MB`,
    );
  }
  const { default: sharp } = await import('sharp');
  const metadata =
    bytes.length > 0 &&
    (await sharp(bytes, { limitInputPixels: false })
      .metadata()
      .catch(() => null));
  if (!metadata || !ACCEPTED_FORMATS.includes(metadata.format)) {
    throw new HttpsError('invalid-argument', 'The file is not a JPEG, PNG or WebP image');
  }
  if (metadata.width * metadata.height > MAX_IMAGE_PIXEL_COUNT) {
    throw new HttpsError(
      'invalid-argument',
      `The image is ${metadata.width}x${metadata.height} pixels; the limit is 50 megapixels`,
    );
  }
}
