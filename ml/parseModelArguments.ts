import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { ENCODER_FILE_NAME } from '../functions/src/recognition/encoder';
import { assertEncoderExists } from '../functions/src/recognition/model';
import { MODEL_DIRECTORIES, type EncoderName } from './modelDirectories';

/** Parses the command line. `--encoder` defaults to `full` once downloaded, otherwise `compact`. */
export function parseModelArguments(): {
  encoderName: EncoderName;
  modelDirectory: string;
  positionals: string[];
} {
  const { values, positionals } = parseArgs({
    options: { encoder: { type: 'string' } },
    allowPositionals: true,
  });
  const isDownloaded = existsSync(join(MODEL_DIRECTORIES.full, ENCODER_FILE_NAME));
  const encoderName = values.encoder ?? (isDownloaded ? 'full' : 'compact');
  if (encoderName !== 'full' && encoderName !== 'compact') {
    throw new Error(`--encoder must be "compact" or "full", received "${encoderName}"`);
  }
  const modelDirectory = MODEL_DIRECTORIES[encoderName];
  assertEncoderExists(modelDirectory);
  return { encoderName, modelDirectory, positionals };
}
