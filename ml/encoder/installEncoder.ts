import { rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { ENCODER_FILE_NAME } from '../../functions/src/recognition/encoder';
import { convertToOnnx } from './convertToOnnx';
import type { GraphModel } from './graphModel';
import { readSourceFile } from './readSourceFile';

/** Converts the pretrained model, writes it atomically to `modelDirectory` and returns its path. */
export async function installEncoder(
  modelDirectory: string,
  sourceDirectory?: string,
): Promise<string> {
  const modelJson = await readSourceFile('model.json', sourceDirectory);
  const model = JSON.parse(modelJson.toString()) as GraphModel;
  const shardNames = model.weightsManifest.flatMap((group) => group.paths);
  const shards = await Promise.all(shardNames.map((name) => readSourceFile(name, sourceDirectory)));
  const encoderPath = join(modelDirectory, ENCODER_FILE_NAME);
  await writeFile(`${encoderPath}.partial`, convertToOnnx(model, shards));
  await rename(`${encoderPath}.partial`, encoderPath);
  return encoderPath;
}
