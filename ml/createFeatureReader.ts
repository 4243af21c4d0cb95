import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { deserialize, serialize } from 'node:v8';

import { ENCODER_FILE_NAME, loadEncoder } from '../functions/src/recognition/encoder';
import { extractFeatures, type PhotoFeatures } from '../functions/src/recognition/extractFeatures';
import { decodeImage } from '../functions/src/recognition/image';
import { CACHE_DIRECTORY } from './modelDirectories';
import { createCacheKey, readThroughCache } from './readThroughCache';

export type FeatureReader = (imageBytes: Uint8Array) => Promise<PhotoFeatures>;

/**
 * Returns the function's own feature extraction, cached on disk by encoder and image content.
 * Delete CACHE_DIRECTORY after changing the preprocessing.
 */
export async function createFeatureReader(modelDirectory: string): Promise<FeatureReader> {
  const encoder = await loadEncoder(modelDirectory, 1);
  const encoderKey = createCacheKey(await readFile(join(modelDirectory, ENCODER_FILE_NAME)));
  return async (imageBytes) => {
    const path = join(CACHE_DIRECTORY, 'features', encoderKey, createCacheKey(imageBytes));
    const bytes = await readThroughCache(path, async () =>
      serialize(await extractFeatures(encoder, await decodeImage(imageBytes))),
    );
    return deserialize(bytes) as PhotoFeatures;
  };
}
