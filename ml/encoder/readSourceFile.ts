import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import checksums from './checksums.json';

const SOURCE_URL =
  'https://raw.githubusercontent.com/nextcloud/recognize/3babf578a657443a9c9997296f976225588d682a/model/';
const DOWNLOAD_TIMEOUT_MS = 300_000;
const SHA256_BY_FILE_NAME: Record<string, string> = checksums;

/**
 * Returns one file of the pretrained model after verifying its SHA-256. The file is read from
 * `sourceDirectory` when that is given, and downloaded otherwise.
 */
export async function readSourceFile(fileName: string, sourceDirectory?: string): Promise<Buffer> {
  const bytes = await (sourceDirectory
    ? readFile(join(sourceDirectory, fileName))
    : downloadFile(SOURCE_URL + fileName));
  const actual = createHash('sha256').update(bytes).digest('hex');
  const expected = SHA256_BY_FILE_NAME[fileName];
  if (actual !== expected) {
    throw new Error(`SHA-256 of ${fileName} is ${actual}, expected ${expected}`);
  }
  return bytes;
}

async function downloadFile(url: string): Promise<Buffer> {
  const response = await fetch(url, { signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS) });
  if (!response.ok) throw new Error(`GET ${url} returned HTTP ${response.status}`);
  return Buffer.from(await response.arrayBuffer());
}
