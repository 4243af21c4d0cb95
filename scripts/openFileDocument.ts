import { closeSync, openSync, readSync, statSync } from 'node:fs';
import { basename } from 'node:path';

import type { PickedDocument } from '../services/documents';

/** Returns the file at path as the document picker would. */
export function openFileDocument(path: string): PickedDocument {
  const byteCount = statSync(path).size;
  return {
    name: basename(path),
    byteCount,
    async openReader() {
      const descriptor = openSync(path, 'r');
      return {
        byteCount,
        async readBytes(offset, length) {
          const bytes = new Uint8Array(length);
          return bytes.subarray(0, readSync(descriptor, bytes, 0, length, offset));
        },
        close: () => closeSync(descriptor),
      };
    },
  };
}
