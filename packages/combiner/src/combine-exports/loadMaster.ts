import { englishLocalizer } from '@shelftally/data/i18n/englishLocalizer';
import { createMessage } from '@shelftally/data/i18n/message';
import { InputError } from '@shelftally/data/InputError';
import {
  createItemMaster,
  type MasterImport,
} from '@shelftally/data/item-master/import/masterImport';
import { EMPTY_ITEM_MASTER, type ItemMaster } from '@shelftally/data/schema';

import { checkImportLoads } from '../check-master/blockedImport';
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
  const rowCount = masterImport.report.rejected.count;
  if (rowCount > 0) {
    printNote(
      englishLocalizer.t('checkMasterCommand.report.rejectedRowsNote', {
        filePath,
        rowCount,
      }),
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
    const masterImport = importMasterFile(filePath, options);
    checkImportLoads(masterImport);
    return masterImport;
  } catch (error) {
    throw new InputError(
      createMessage('checkMasterCommand.errors.masterOption', {
        reason: getErrorMessage(error),
      }),
    );
  }
}
