import CRC32 from 'crc-32';
import { strToU8, Zip, type ZipInputFile } from 'fflate';
import { Deflate, deflateRaw, Z_SYNC_FLUSH } from 'pako';

import type { BatchJob } from '../batchJob';

/** Text that is generated while it is read. */
export interface ChunkedText {
  chunks: Iterable<string>;
  chunkCount: number;
}

interface ZipWriter {
  /**
   * Writes one chunk of `text` per step. A chunk is compressed only when the archive
   * would otherwise exceed `getByteLimit` of the fraction of `text` written.
   */
  addFile: (
    path: string,
    text: ChunkedText,
    getByteLimit: (fraction: number) => number,
  ) => BatchJob<void>;
  /** Returns the bytes of the archive, in consecutive parts. */
  finishArchive: () => Uint8Array[];
}

const DEFLATE_METHOD = 8;
const OUTPUT_CHUNK_BYTES = 65_536;

// Offsets in a central directory header (APPNOTE.TXT, section 4.3.12).
const CENTRAL_HEADER_SIGNATURE = 0x02014b50;
const FLAGS_OFFSET = 8;
const NAME_LENGTH_OFFSET = 28;
const NAME_OFFSET = 46;
const DATA_DESCRIPTOR_FLAG = 0b1000;

/** fflate writes only the container. Without a JIT, pako and crc-32 are faster than its `ZipDeflate`. */
export function createZipWriter(): ZipWriter {
  const archiveChunks: Uint8Array[] = [];
  let byteCount = 0;
  const archive = new Zip((error, chunk, isFinal) => {
    if (error) throw error;
    if (isFinal) setDataDescriptorFlags(chunk);
    archiveChunks.push(chunk);
    byteCount += chunk.length;
  });
  return {
    *addFile(path, { chunks, chunkCount }, getByteLimit) {
      const file: ZipInputFile = {
        filename: path,
        compression: DEFLATE_METHOD,
        size: 0,
        crc: 0,
      };
      archive.add(file);
      let writtenCount = 0;
      for (const chunk of chunks) {
        const bytes = strToU8(chunk);
        file.size += bytes.length;
        file.crc = CRC32.buf(bytes, file.crc);
        const fraction = ++writtenCount / chunkCount;
        const isCompressed = byteCount + bytes.length > getByteLimit(fraction);
        writeBlocks(file, bytes, isCompressed);
        yield fraction;
      }
      // An empty stream is one block that is marked as the last.
      file.ondata?.(null, deflateRaw(''), true);
    },
    finishArchive() {
      archive.end();
      return archiveChunks;
    },
  };
}

/**
 * After Z_SYNC_FLUSH, the blocks of another stream can follow. One long stream
 * would spend a third of its time on rewriting its hash table every 32 KB.
 */
function writeBlocks(
  file: ZipInputFile,
  bytes: Uint8Array,
  isCompressed: boolean,
): void {
  const deflator = new Deflate({
    raw: true,
    // Level 0 is still DEFLATE: some readers reject a stored file with a data descriptor.
    level: isCompressed ? 1 : 0,
    // Each stream clears its hash table, and only this hash allows a small one.
    legacyHash: true,
    memLevel: 5,
    chunkSize: OUTPUT_CHUNK_BYTES,
  });
  // The copy releases the unused part of the output buffer.
  deflator.onData = blocks => file.ondata?.(null, blocks.slice(), false);
  deflator.push(bytes, Z_SYNC_FLUSH);
}

/**
 * fflate 0.8.4 sets this flag in each local header but not in the central
 * directory, and strict readers such as 7-Zip reject the mismatch.
 */
function setDataDescriptorFlags(directory: Uint8Array): void {
  const view = new DataView(directory.buffer, directory.byteOffset);
  let offset = 0;
  while (view.getUint32(offset, true) === CENTRAL_HEADER_SIGNATURE) {
    const flags = view.getUint8(offset + FLAGS_OFFSET);
    view.setUint8(offset + FLAGS_OFFSET, flags | DATA_DESCRIPTOR_FLAG);
    offset += NAME_OFFSET + view.getUint16(offset + NAME_LENGTH_OFFSET, true);
  }
}
