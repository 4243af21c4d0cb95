import CRC32 from 'crc-32';
import { Inflate } from 'fflate';

import { sumBy } from '../../domain/arithmetic';
import { TransferError } from '../../domain/transfer/transferError';
import type { DocumentReader } from '../documents';
import { readCompressedBytes, readZipDirectory, type ZipEntry } from './zipDirectory';

/** Records compress about 15 times and photos not at all. */
const MAX_COMPRESSION_RATIO = 100;
const MAX_ENTRY_BYTES = 16 * 2 ** 20;
const STORED_METHOD = 0;
/** Deflate expands at most 1,032 times, so one chunk yields about 4 MB at most. */
const INFLATE_CHUNK_BYTES = 4096;
/** An absolute path, a drive letter or a ".." segment. */
const UNSAFE_PATH_PATTERN = /^[/\\]|^[a-z]:|(^|[/\\])\.\.([/\\]|$)/i;

/** Lists the archive's entries. Throws, before any is read, if one is unsafe to extract. */
export async function listSafeEntries(reader: DocumentReader): Promise<ZipEntry[]> {
  const entries = await readZipDirectory(reader);
  for (const { path, byteCount, compressedByteCount } of entries) {
    if (UNSAFE_PATH_PATTERN.test(path))
      throw new TransferError('unsafeArchive', `path "${path}" leaves the archive`);
    const isOversized = Math.max(byteCount, compressedByteCount) > MAX_ENTRY_BYTES;
    if (isOversized || byteCount > compressedByteCount * MAX_COMPRESSION_RATIO) {
      throw new TransferError(
        'unsafeArchive',
        `"${path}" expands from ${compressedByteCount} to ${byteCount} bytes`,
      );
    }
  }
  const totalByteCount = sumBy(entries, (entry) => entry.compressedByteCount);
  if (totalByteCount > reader.byteCount)
    throw new TransferError('unsafeArchive', 'The entries overlap');
  return entries;
}

/** Returns the contents of entry, or null if they do not match its size and checksum. */
export async function readEntry(
  reader: DocumentReader,
  entry: ZipEntry,
): Promise<Uint8Array | null> {
  const compressedBytes = await readCompressedBytes(reader, entry);
  const bytes =
    entry.compressionMethod === STORED_METHOD
      ? compressedBytes
      : inflateBytes(compressedBytes, entry.byteCount);
  return bytes && CRC32.buf(bytes) === entry.crc ? bytes : null;
}

/** Returns null if compressedBytes is malformed or expands beyond byteCount. */
function inflateBytes(compressedBytes: Uint8Array, byteCount: number): Uint8Array | null {
  const bytes = new Uint8Array(byteCount);
  let writtenByteCount = 0;
  const inflate = new Inflate((chunk) => {
    // Throws a RangeError past byteCount, which stops an entry that understates its size.
    bytes.set(chunk, writtenByteCount);
    writtenByteCount += chunk.length;
  });
  try {
    for (let offset = 0; offset < compressedBytes.length; offset += INFLATE_CHUNK_BYTES) {
      const endOffset = offset + INFLATE_CHUNK_BYTES;
      inflate.push(
        compressedBytes.subarray(offset, endOffset),
        endOffset >= compressedBytes.length,
      );
    }
    return bytes;
  } catch {
    return null;
  }
}
