import sharp from 'sharp';

import { PHOTO_JPEG_QUALITY, PHOTO_MAX_EDGE_PX } from '../../constants/config';

/** Returns the JPEG that the app would upload for the image at `path`. */
export function prepareUpload(path: string): Promise<Buffer> {
  return sharp(path, { autoOrient: true })
    .resize(PHOTO_MAX_EDGE_PX, PHOTO_MAX_EDGE_PX, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: Math.round(100 * PHOTO_JPEG_QUALITY) })
    .toBuffer();
}
