import { getImportCurrency } from '@shelftally/data/currency/currencyRules';
import { createMessage, type DisplayText } from '@shelftally/data/i18n/message';
import { InputError } from '@shelftally/data/InputError';
import type { ImportOptions } from '@shelftally/data/item-master/import/importOptions';
import type { MasterImport } from '@shelftally/data/item-master/import/masterImport';
import {
  type ImportContext,
  parseItemMaster,
} from '@shelftally/data/item-master/import/parseItemMaster';
import {
  type MasterFile,
  readMasterFile,
} from '@shelftally/data/item-master/import/readMasterFile';
import type { TextEncoding } from '@shelftally/data/tables/decodeText';
import { checkFileSize } from '@shelftally/data/tables/limits';

import { selectCurrency } from '@app/features/settings/selectors';
import { type BatchOptions, runInBatches } from '@app/jobs/runInBatches';
import { getErrorLog } from '@app/logger/errorLog';
import type { AppThunk } from '@app/redux/store';
import type { PickedFile } from '@app/services/FilePicker';

export type ParseResult =
  | { status: 'parsed'; masterImport: MasterImport }
  | { status: 'failed'; reason: DisplayText }
  | { status: 'cancelled' };

/** Reading a workbook takes seconds, and only the encoding changes the result. */
const masterFileCache = new WeakMap<
  PickedFile,
  { encoding: TextEncoding | undefined; masterFile: MasterFile }
>();

/** Reads, decodes and parses `file` without changing the store. Never rejects. */
export function parsePickedFile(
  file: PickedFile,
  options: ImportOptions = {},
  batchOptions?: BatchOptions,
): AppThunk<Promise<ParseResult>> {
  return async (_dispatch, getState, { services }) => {
    try {
      const masterFile = await readPickedFile(
        file,
        options.encoding,
        batchOptions,
      );
      const context: ImportContext = {
        currency: getImportCurrency(selectCurrency(getState())),
        layouts: getState().columnLayouts.layouts,
      };
      const masterImport =
        masterFile &&
        (await runInBatches(
          parseItemMaster(masterFile, options, context),
          batchOptions,
        ));
      return masterImport
        ? { status: 'parsed', masterImport }
        : { status: 'cancelled' };
    } catch (error) {
      if (error instanceof InputError) {
        return { status: 'failed', reason: error.reason };
      }
      getErrorLog(services).logError('read item master', error);
      return {
        status: 'failed',
        reason: createMessage('masterImport.screen.unreadableFile'),
      };
    }
  };
}

/** Resolves to null when the signal aborts. */
async function readPickedFile(
  file: PickedFile,
  encoding: TextEncoding | undefined,
  batchOptions?: BatchOptions,
): Promise<MasterFile | null> {
  const cacheEntry = masterFileCache.get(file);
  if (cacheEntry && cacheEntry.encoding === encoding) {
    return cacheEntry.masterFile;
  }
  if (file.byteCount !== null) checkFileSize(file.byteCount);
  const masterFile = await runInBatches(
    readMasterFile(await file.readBytes(), encoding),
    batchOptions,
  );
  if (masterFile) masterFileCache.set(file, { encoding, masterFile });
  return masterFile;
}
