import { InputError } from '@shelftally/data/InputError';
import {
  createItemMaster,
  type MasterImport,
} from '@shelftally/data/item-master/import/parseItemMasterCsv';
import { EMPTY_ITEM_MASTER, type ItemMaster } from '@shelftally/data/schema';

import { formatBlockedImport } from '../check-master/formatReport';
import { importMasterFile } from '../check-master/importMasterFile';
import type { MasterFileOptions } from '../check-master/masterFileOptions';
import { getErrorMessage } from '../errors';

export interface MasterOptions extends MasterFileOptions {
  master?: string;
}

export function loadMaster(
  options: MasterOptions,
  printNote: (note: string) => void,
): ItemMaster {
  const filePath = options.master;
  if (filePath === undefined) return EMPTY_ITEM_MASTER;
  const masterImport = importMasterOption(filePath, options);
  if (masterImport.blockingReason !== null) {
    throw new InputError(`--master: ${formatBlockedImport(masterImport)}`);
  }
  if (masterImport.rejectedCount > 0) {
    printNote(
      `${filePath}: Rejected rows: ${masterImport.rejectedCount}. check-master lists them.`,
    );
  }
  return createItemMaster(masterImport, filePath, Date.now());
}

/** @throws InputError naming --master, since the command reads several files. */
function importMasterOption(
  filePath: string,
  options: MasterFileOptions,
): MasterImport {
  try {
    return importMasterFile(filePath, options);
  } catch (error) {
    throw new InputError(`--master: ${getErrorMessage(error)}`);
  }
}
