import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentService } from '../../services/documents';
import { downloadFile } from './gallery';

/** Picks with the browser's file input, and downloads a file instead of sharing it. */
export const documents: DocumentService = {
  async pickDocument() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    if (!file) return null;
    return {
      name: file.name,
      byteCount: file.size,
      openReader: async () => ({
        byteCount: file.size,
        readBytes: async (offset, length) =>
          new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
        close: () => undefined,
      }),
    };
  },
  async writeDocument({ name, mimeType }, writeContent) {
    const parts: Blob[] = [];
    const summary = await writeContent((chunk) => parts.push(new Blob([new Uint8Array(chunk)])));
    const url = URL.createObjectURL(new Blob(parts, { type: mimeType }));
    return { summary, openShareSheet: async () => downloadFile(url, name) };
  },
  removeTemporaryFiles: async () => undefined,
};
