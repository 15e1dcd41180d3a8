import { Unzip, UnzipInflate, unzipSync } from 'fflate';

import type { BatchJob } from '../../batchJob';
import { createMessage } from '../../i18n/message';
import { InputError } from '../../InputError';
import { checkFileSize } from '../limits';

/** The unpacked chunks of each file in an archive, by path and in archive order. */
export type ZipParts = Map<string, Uint8Array[]>;

const CHUNK_BYTE_COUNT = 8192;

export function createDamagedWorkbookError(): InputError {
  return new InputError(createMessage('masterImport.file.damagedWorkbook'));
}

export function* unzipParts(bytes: Uint8Array): BatchJob<ZipParts> {
  const parts: ZipParts = new Map();
  let unpackedByteCount = 0;
  const unzip = new Unzip(file => {
    const chunks: Uint8Array[] = [];
    parts.set(file.name, chunks);
    file.ondata = (error, chunk) => {
      if (error) throw error;
      // The declared sizes can be wrong.
      unpackedByteCount += chunk.length;
      checkFileSize(unpackedByteCount, 'tooLargeUnpacked');
      chunks.push(chunk);
    };
    file.start();
  });
  // The asynchronous decoder needs a Worker, which React Native lacks.
  unzip.register(UnzipInflate);

  try {
    checkFileSize(sumDeclaredSizes(bytes), 'tooLargeUnpacked');
    for (let start = 0; start < bytes.length; start += CHUNK_BYTE_COUNT) {
      const end = start + CHUNK_BYTE_COUNT;
      unzip.push(bytes.subarray(start, end), end >= bytes.length);
      yield start / bytes.length;
    }
  } catch (error) {
    throw error instanceof InputError ? error : createDamagedWorkbookError();
  }
  return parts;
}

/** Reads only the central directory: the filter excludes every file from unpacking. */
function sumDeclaredSizes(bytes: Uint8Array): number {
  let byteCount = 0;
  unzipSync(bytes, {
    filter: ({ originalSize }) => {
      byteCount += originalSize;
      return false;
    },
  });
  return byteCount;
}
