import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { PHOTO_JPEG_QUALITY, PHOTO_MAX_EDGE_PX } from '../../constants/config';

/** ImageManipulator decodes HEIC, applies the EXIF orientation and writes no metadata. */
export async function encodePhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const scale = PHOTO_MAX_EDGE_PX / Math.max(original.width, original.height);
  if (scale < 1) context.resize({ width: Math.round(original.width * scale) });

  const resized = await context.renderAsync();
  const result = await resized.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_JPEG_QUALITY });
  // A decoded camera photo holds about 50 MB of native memory until it is released.
  for (const nativeObject of [original, resized, context]) nativeObject.release();
  return result.uri;
}
