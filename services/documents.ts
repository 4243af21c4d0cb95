export type WriteChunk = (chunk: Uint8Array) => void;

export interface DocumentReader {
  byteCount: number;
  /** Returns fewer than length bytes at the end of the file. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
  close(): void;
}

export interface PickedDocument {
  name: string;
  /** Null when the document's provider does not state it. */
  byteCount: number | null;
  openReader(): Promise<DocumentReader>;
}

export interface ExportedDocument<Summary = void> {
  /** The result of the function that wrote the content. */
  summary: Summary;
  /** Resolves when the share sheet closes. Neither phone reports whether the file was sent. */
  openShareSheet(): Promise<void>;
}

export interface DocumentDescription {
  name: string;
  mimeType: string;
}

/** Files that enter through the system's document picker and leave through its share sheet. */
export interface DocumentService {
  /** Returns null when the picker is cancelled. */
  pickDocument(): Promise<PickedDocument | null>;
  /** Writes a temporary file from the chunks of writeContent, and removes it if that rejects. */
  writeDocument<Summary>(
    description: DocumentDescription,
    writeContent: (writeChunk: WriteChunk) => Promise<Summary>,
  ): Promise<ExportedDocument<Summary>>;
  removeTemporaryFiles(): Promise<void>;
}
