import { resolve } from 'node:path';

export const MODEL_DIRECTORIES = {
  full: resolve(__dirname, '../functions/models/full'),
  compact: resolve(__dirname, '../dev/models/compact'),
};
export type EncoderName = keyof typeof MODEL_DIRECTORIES;

export const CACHE_DIRECTORY = resolve(__dirname, '../.cache/recognition');
