import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { DocumentReader, DocumentService } from '../documents';

function getRootDirectory(): Directory {
  return new Directory(Paths.cache, 'documents');
}

function createEmptyDirectory(name: string): Directory {
  const directory = new Directory(getRootDirectory(), name);
  if (directory.exists) directory.delete();
  directory.create({ intermediates: true });
  return directory;
}

/** Reads from a copy, because an Android content URI may not support seeking. */
async function openReader(uri: string): Promise<DocumentReader> {
  const file = new File(createEmptyDirectory('picked'), String(Date.now()));
  await new File(uri).copy(file);
  const handle = file.open(FileMode.ReadOnly);
  return {
    byteCount: file.size,
    async readBytes(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    close() {
      handle.close();
      if (file.exists) file.delete();
    },
  };
}

export const documents: DocumentService = {
  async pickDocument() {
    // The picker's own copy would block Android's main thread, before the size can be checked.
    // No type is given, because providers label CSV and ZIP files inconsistently.
    const asset = (await getDocumentAsync({ copyToCacheDirectory: false })).assets?.[0];
    if (!asset) return null;
    return {
      name: asset.name,
      byteCount: asset.size ?? null,
      openReader: () => openReader(asset.uri),
    };
  },

  async writeDocument({ name, mimeType }, writeContent) {
    // The receiving app may read the file after the share sheet closes, so it stays until the next
    // export of the same type.
    const file = new File(createEmptyDirectory(Paths.extname(name).slice(1)), name);
    file.create();
    const handle = file.open(FileMode.WriteOnly);
    try {
      const summary = await writeContent((chunk) => handle.writeBytes(chunk));
      return { summary, openShareSheet: () => shareAsync(file.uri, { mimeType }) };
    } catch (error) {
      if (file.exists) file.delete();
      throw error;
    } finally {
      handle.close();
    }
  },

  async removeTemporaryFiles() {
    const directory = getRootDirectory();
    if (directory.exists) directory.delete();
  },
};
