import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';

export function createCacheKey(content: Uint8Array | string): string {
  return createHash('sha256').update(content).digest('hex').slice(0, 16);
}

/** Returns the file at `path`, first writing it atomically from `createContent` if it is absent. */
export async function readThroughCache(
  path: string,
  createContent: () => Promise<Uint8Array>,
): Promise<Buffer> {
  if (!existsSync(path)) {
    const temporaryPath = `${path}.${process.pid}`;
    await mkdir(dirname(path), { recursive: true });
    await writeFile(temporaryPath, await createContent());
    await rename(temporaryPath, path);
  }
  return readFile(path);
}
