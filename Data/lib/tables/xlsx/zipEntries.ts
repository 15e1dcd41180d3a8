import { strFromU8, type UnzipFileInfo, unzipSync } from 'fflate';
import { Inflate } from 'pako';

import type { BatchJob } from '../../batchJob';
import { createMessage } from '../../i18n/message';
import { InputError } from '../../InputError';
import { checkFileSize } from '../limits';

export interface ZipEntry extends UnzipFileInfo {
  /** As stored in the archive. */
  bytes: Uint8Array;
}

const INPUT_CHUNK_BYTES = 4096;
const OUTPUT_CHUNK_BYTES = 32_768;
const STORED_METHOD = 0;

// Offsets in a local file header (APPNOTE.TXT, section 4.3.7).
const LOCAL_HEADER_SIGNATURE = 0x04034b50;
const NAME_LENGTH_OFFSET = 26;
const EXTRA_LENGTH_OFFSET = 28;
const NAME_OFFSET = 30;

export function createDamagedWorkbookError(): InputError {
  return new InputError(createMessage('masterImport.file.damagedWorkbook'));
}

/**
 * Returns an archive's entries by path, and unpacks none. fflate's streaming
 * `Unzip` tests every byte for a header's signature, which is slow, and ends an
 * entry whose data happens to contain one.
 */
export function listZipEntries(archive: Uint8Array): Map<string, ZipEntry> {
  const directory = readCentralDirectory(archive);
  checkFileSize(
    [...directory.values()].reduce((sum, file) => sum + file.originalSize, 0),
    'tooLargeUnpacked',
  );

  const entries = new Map<string, ZipEntry>();
  const view = new DataView(archive.buffer, archive.byteOffset);
  const maxOffset = archive.length - NAME_OFFSET;
  let offset = 0;
  while (entries.size < directory.size && offset <= maxOffset) {
    // A data descriptor of 12 to 24 bytes can precede the next header.
    if (view.getUint32(offset, true) !== LOCAL_HEADER_SIGNATURE) {
      offset += 1;
      continue;
    }
    const nameStart = offset + NAME_OFFSET;
    const nameEnd =
      nameStart + view.getUint16(offset + NAME_LENGTH_OFFSET, true);
    const dataStart =
      nameEnd + view.getUint16(offset + EXTRA_LENGTH_OFFSET, true);
    const file = directory.get(strFromU8(archive.subarray(nameStart, nameEnd)));
    offset = dataStart + (file?.size ?? 0);
    if (file) {
      entries.set(file.name, {
        ...file,
        bytes: archive.subarray(dataStart, offset),
      });
    }
  }
  return entries;
}

/** Passes `handleChunk` the unpacked bytes, one chunk per step. */
export function* unpackEntry(
  { bytes, compression, originalSize }: ZipEntry,
  handleChunk: (chunk: Uint8Array) => void,
): BatchJob<void> {
  const chunks: Uint8Array[] = [];
  const inflator = new Inflate({ raw: true, chunkSize: OUTPUT_CHUNK_BYTES });
  inflator.onData = chunk => chunks.push(chunk);
  let byteCount = 0;
  for (let start = 0; start < bytes.length; start += INPUT_CHUNK_BYTES) {
    const input = bytes.subarray(start, start + INPUT_CHUNK_BYTES);
    if (compression === STORED_METHOD) chunks.push(input);
    else if (!inflator.push(input)) throw createDamagedWorkbookError();
    for (const chunk of chunks.splice(0)) {
      byteCount += chunk.length;
      // The size limit was checked against `originalSize`.
      if (byteCount > originalSize) throw createDamagedWorkbookError();
      handleChunk(chunk);
      yield byteCount / originalSize;
    }
  }
  if (byteCount < originalSize) throw createDamagedWorkbookError();
}

function readCentralDirectory(archive: Uint8Array): Map<string, UnzipFileInfo> {
  const filesByPath = new Map<string, UnzipFileInfo>();
  try {
    // The filter excludes every file from unpacking.
    unzipSync(archive, {
      filter: file => {
        filesByPath.set(file.name, file);
        return false;
      },
    });
  } catch {
    throw createDamagedWorkbookError();
  }
  return filesByPath;
}
