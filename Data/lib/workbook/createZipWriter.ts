import { strToU8, Zip, ZipDeflate } from 'fflate';

import type { BatchJob } from '../batchJob';

/** Text that is generated while it is read. */
export interface ChunkedText {
  chunks: Iterable<string>;
  chunkCount: number;
}

interface ZipWriter {
  /** Writes one chunk of `text` per step. `isCompressed` defaults to true. */
  addFile: (
    path: string,
    text: ChunkedText,
    isCompressed?: boolean,
  ) => BatchJob<void>;
  /** Returns the bytes of the archive, in consecutive parts. */
  finishArchive: () => Uint8Array[];
}

// Offsets in a central directory header (APPNOTE.TXT, section 4.3.12).
const CENTRAL_HEADER_SIGNATURE = 0x02014b50;
const FLAGS_OFFSET = 8;
const NAME_LENGTH_OFFSET = 28;
const NAME_OFFSET = 46;
const DATA_DESCRIPTOR_FLAG = 0b1000;

export function createZipWriter(): ZipWriter {
  const archiveChunks: Uint8Array[] = [];
  const archive = new Zip((error, chunk, isFinal) => {
    if (error) throw error;
    if (isFinal) setDataDescriptorFlags(chunk);
    archiveChunks.push(chunk);
  });
  return {
    *addFile(path, { chunks, chunkCount }, isCompressed = true) {
      // Level 0 is still DEFLATE: some readers reject a stored file with a data descriptor.
      const file = new ZipDeflate(path, { level: isCompressed ? 1 : 0 });
      archive.add(file);
      let writtenCount = 0;
      for (const chunk of chunks) {
        file.push(strToU8(chunk));
        writtenCount += 1;
        yield writtenCount / chunkCount;
      }
      file.push(new Uint8Array(), true);
    },
    finishArchive() {
      archive.end();
      return archiveChunks;
    },
  };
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
