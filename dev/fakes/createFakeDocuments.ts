import type {
  DocumentDescription,
  DocumentReader,
  DocumentService,
  PickedDocument,
} from '../../services/documents';

export interface FakeDocuments extends DocumentService {
  /** What the picker returns. Null cancels it. */
  pickedDocument: PickedDocument | null;
  sharedDocuments: (DocumentDescription & { bytes: Uint8Array })[];
}

export function createMemoryReader(bytes: Uint8Array): DocumentReader {
  return {
    byteCount: bytes.length,
    readBytes: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
    close: () => undefined,
  };
}

export function createMemoryDocument(name: string, content: Uint8Array | string): PickedDocument {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return { name, byteCount: bytes.length, openReader: async () => createMemoryReader(bytes) };
}

export function createFakeDocuments(): FakeDocuments {
  const documents: FakeDocuments = {
    pickedDocument: null,
    sharedDocuments: [],
    pickDocument: async () => documents.pickedDocument,
    async writeDocument(description, writeContent) {
      const chunks: Uint8Array[] = [];
      const summary = await writeContent((chunk) => chunks.push(chunk));
      const bytes = new Uint8Array(Buffer.concat(chunks));
      return {
        summary,
        async openShareSheet() {
          documents.sharedDocuments.push({ ...description, bytes });
        },
      };
    },
    removeTemporaryFiles: async () => undefined,
  };
  return documents;
}
