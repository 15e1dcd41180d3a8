import { readFileSync, statSync } from 'node:fs';

import { runToCompletion } from '@shelftally/data/batchJob';
import { InputError } from '@shelftally/data/InputError';
import {
  checkMasterFileSize,
  decodeMasterFile,
} from '@shelftally/data/item-master/import/decodeMasterFile';
import {
  describeColumns,
  type FileColumn,
} from '@shelftally/data/item-master/import/describeColumns';
import {
  type ImportOptions,
  MASTER_FIELDS,
} from '@shelftally/data/item-master/import/importOptions';
import {
  type MasterImport,
  parseItemMasterCsv,
} from '@shelftally/data/item-master/import/parseItemMasterCsv';
import { inspectTable } from '@shelftally/data/item-master/import/table';

import { getErrorMessage, hasErrorCode } from '../errors';
import { formatFileColumns } from './formatReport';
import {
  type MasterFileOptions,
  SEPARATORS_BY_NAME,
} from './masterFileOptions';

export function importMasterFile(
  filePath: string,
  options: MasterFileOptions,
): MasterImport {
  const text = decodeMasterFile(readBytes(filePath), options.encoding);
  const table = runToCompletion(inspectTable(text, options.header));
  const columns: ImportOptions['columns'] = {};
  for (const field of MASTER_FIELDS) {
    const reference = options[field];
    if (reference !== undefined) {
      columns[field] = findColumnIndex(reference, describeColumns(table));
    }
  }
  return runToCompletion(
    parseItemMasterCsv(text, {
      columns,
      decimalSeparator: options.decimal && SEPARATORS_BY_NAME[options.decimal],
      hasHeader: options.header,
      omitsCheckDigits:
        options.checkDigits === undefined ? undefined : !options.checkDigits,
    }),
  );
}

function readBytes(filePath: string): Uint8Array {
  try {
    checkMasterFileSize(statSync(filePath).size);
    return readFileSync(filePath);
  } catch (error) {
    const cause = hasErrorCode(error, 'ENOENT')
      ? 'There is no such file.'
      : getErrorMessage(error);
    throw new InputError(`Cannot read ${filePath}: ${cause}`);
  }
}

function findColumnIndex(
  reference: string,
  fileColumns: FileColumn[],
): number | null {
  const name = reference.trim().toLowerCase();
  if (/^\d+$/.test(name) && fileColumns[Number(name) - 1]) {
    return Number(name) - 1;
  }
  const index = fileColumns.findIndex(
    column => column.name.toLowerCase() === name,
  );
  if (index >= 0) return index;
  if (name === 'none') return null;
  throw new InputError(
    `This file has no column "${reference}".\n\n${formatFileColumns(fileColumns)}`,
  );
}
