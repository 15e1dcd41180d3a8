import { InputError } from '@shelftally/data/InputError';
import {
  checkMasterFileSize,
  decodeMasterFile,
  DEFAULT_ENCODING,
  EncodingError,
  type MasterEncoding,
} from '@shelftally/data/item-master/import/decodeMasterFile';
import type { ImportOptions } from '@shelftally/data/item-master/import/importOptions';
import {
  type MasterImport,
  parseItemMasterCsv,
} from '@shelftally/data/item-master/import/parseItemMasterCsv';

import { type BatchOptions, runInBatches } from '@app/jobs/runInBatches';
import type { PickedFile } from '@app/services/FilePicker';

export const UNREADABLE_FILE_MESSAGE =
  'Could not read the file. Save a copy on this phone, then choose it again.';

export interface ParseOptions extends ImportOptions {
  encoding?: MasterEncoding;
}

export type ParseResult =
  | { status: 'parsed'; masterImport: MasterImport }
  | { status: 'wrongEncoding' | 'failed'; message: string }
  | { status: 'cancelled' };

/** Reads, decodes and parses `file` without changing the store. Never rejects. */
export async function parseMasterFile(
  file: PickedFile,
  { encoding = DEFAULT_ENCODING, ...importOptions }: ParseOptions = {},
  batchOptions?: BatchOptions,
): Promise<ParseResult> {
  try {
    if (file.byteCount !== null) checkMasterFileSize(file.byteCount);
    const bytes = await file.readBytes();
    if (batchOptions?.signal?.aborted) return { status: 'cancelled' };
    const masterImport = await runInBatches(
      parseItemMasterCsv(decodeMasterFile(bytes, encoding), importOptions),
      batchOptions,
    );
    return masterImport
      ? { status: 'parsed', masterImport }
      : { status: 'cancelled' };
  } catch (error) {
    return {
      status: error instanceof EncodingError ? 'wrongEncoding' : 'failed',
      message:
        error instanceof InputError ? error.message : UNREADABLE_FILE_MESSAGE,
    };
  }
}
