import { TransferError } from '../../domain/transfer/transferError';
import type { DocumentReader } from '../documents';

// fflate's streaming Unzip finds the end of an entry by searching for a signature, which a few
// hundred megabytes of photos contain by chance. The central directory states the exact extents.
// Field offsets are those of the ZIP specification (APPNOTE.TXT, section 4.3).

export interface ZipEntry {
  path: string;
  compressionMethod: number;
  crc: number;
  compressedByteCount: number;
  byteCount: number;
  headerOffset: number;
}

const LOCAL_HEADER = { signature: 0x04034b50, length: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, length: 46 };
const END_RECORD = { signature: 0x06054b50, length: 22 };
const ZIP64_LOCATOR = { signature: 0x07064b50, length: 20 };
const ZIP64_END_RECORD_LENGTH = 56;
const ZIP64_EXTRA_FIELD_ID = 1;
const ZIP64_MARKER = 0xffffffff;
const MAX_COMMENT_LENGTH = 0xffff;
const MAX_DIRECTORY_BYTES = 16 * 2 ** 20;

/** Returns the entries of the archive's central directory. */
export async function readZipDirectory(reader: DocumentReader): Promise<ZipEntry[]> {
  const hasSignature =
    reader.byteCount >= LOCAL_HEADER.length &&
    (await readView(reader, 0, 4)).getUint32(0, true) === LOCAL_HEADER.signature;
  if (!hasSignature) throw new TransferError('notBackup', 'The file is not a ZIP archive');

  const { offset, length } = await locateDirectory(reader);
  if (length > MAX_DIRECTORY_BYTES)
    throw new TransferError('unsafeArchive', `Directory length ${length} exceeds the limit`);
  return parseDirectory(await readView(reader, offset, length));
}

/** Returns the bytes of entry as the archive stores them. */
export async function readCompressedBytes(
  reader: DocumentReader,
  entry: ZipEntry,
): Promise<Uint8Array> {
  const header = await readView(reader, entry.headerOffset, LOCAL_HEADER.length);
  const headerLength =
    LOCAL_HEADER.length + header.getUint16(26, true) + header.getUint16(28, true);
  return readRange(reader, entry.headerOffset + headerLength, entry.compressedByteCount);
}

async function locateDirectory(
  reader: DocumentReader,
): Promise<{ offset: number; length: number }> {
  const tailLength = Math.min(
    reader.byteCount,
    ZIP64_LOCATOR.length + END_RECORD.length + MAX_COMMENT_LENGTH,
  );
  const tail = await readView(reader, reader.byteCount - tailLength, tailLength);
  let endIndex = tailLength - END_RECORD.length;
  while (endIndex >= 0 && tail.getUint32(endIndex, true) !== END_RECORD.signature) endIndex--;

  const locatorIndex = endIndex - ZIP64_LOCATOR.length;
  if (locatorIndex < 0) throw new TransferError('damagedArchive', 'The end record is missing');
  if (tail.getUint32(locatorIndex, true) !== ZIP64_LOCATOR.signature) {
    return {
      length: tail.getUint32(endIndex + 12, true),
      offset: tail.getUint32(endIndex + 16, true),
    };
  }
  const endRecord = await readView(
    reader,
    getUint64(tail, locatorIndex + 8),
    ZIP64_END_RECORD_LENGTH,
  );
  return { length: getUint64(endRecord, 40), offset: getUint64(endRecord, 48) };
}

function parseDirectory(directory: DataView): ZipEntry[] {
  const entries: ZipEntry[] = [];
  const decoder = new TextDecoder();
  for (let index = 0; index < directory.byteLength;) {
    const header = sliceView(directory, index, DIRECTORY_HEADER.length);
    if (header.getUint32(0, true) !== DIRECTORY_HEADER.signature) {
      throw new TransferError('damagedArchive', `No directory header at index ${index}`);
    }
    index += DIRECTORY_HEADER.length;
    const path = sliceView(directory, index, header.getUint16(28, true));
    const extraFields = sliceView(directory, index + path.byteLength, header.getUint16(30, true));
    index += path.byteLength + extraFields.byteLength + header.getUint16(32, true);

    // Each field that holds ZIP64_MARKER takes the next 64-bit value, in the order read below.
    const zip64Values = listZip64Values(extraFields);
    const readField = (fieldOffset: number): number => {
      const value = header.getUint32(fieldOffset, true);
      return value === ZIP64_MARKER ? (zip64Values.shift() ?? value) : value;
    };
    entries.push({
      path: decoder.decode(path),
      compressionMethod: header.getUint16(10, true),
      crc: header.getInt32(16, true),
      byteCount: readField(24),
      compressedByteCount: readField(20),
      headerOffset: readField(42),
    });
  }
  return entries;
}

function listZip64Values(extraFields: DataView): number[] {
  for (let index = 0; index + 4 <= extraFields.byteLength;) {
    const data = sliceView(extraFields, index + 4, extraFields.getUint16(index + 2, true));
    if (extraFields.getUint16(index, true) === ZIP64_EXTRA_FIELD_ID) {
      return Array.from({ length: Math.floor(data.byteLength / 8) }, (_, valueIndex) =>
        getUint64(data, valueIndex * 8),
      );
    }
    index += 4 + data.byteLength;
  }
  return [];
}

function checkRange(offset: number, length: number, byteCount: number): void {
  if (offset + length > byteCount) {
    throw new TransferError(
      'damagedArchive',
      `offset ${offset} and length ${length} exceed byteCount ${byteCount}`,
    );
  }
}

async function readRange(
  reader: DocumentReader,
  offset: number,
  length: number,
): Promise<Uint8Array> {
  checkRange(offset, length, reader.byteCount);
  return reader.readBytes(offset, length);
}

async function readView(reader: DocumentReader, offset: number, length: number): Promise<DataView> {
  const bytes = await readRange(reader, offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

function sliceView(view: DataView, offset: number, length: number): DataView {
  checkRange(offset, length, view.byteLength);
  return new DataView(view.buffer, view.byteOffset + offset, length);
}

function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}
