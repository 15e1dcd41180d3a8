import { readFileSync, statSync } from 'node:fs';

import { runToCompletion } from '@shelftally/data/batchJob';
import { getImportCurrency } from '@shelftally/data/currency/currencyRules';
import { englishLocalizer } from '@shelftally/data/i18n/englishLocalizer';
import { createMessage } from '@shelftally/data/i18n/message';
import { InputError } from '@shelftally/data/InputError';
import {
  describeColumns,
  type FileColumn,
} from '@shelftally/data/item-master/import/describeColumns';
import {
  type ImportOptions,
  MASTER_FIELDS,
} from '@shelftally/data/item-master/import/importOptions';
import type { MasterImport } from '@shelftally/data/item-master/import/masterImport';
import { parseItemMaster } from '@shelftally/data/item-master/import/parseItemMaster';
import {
  findRowSource,
  listDataSheets,
  type MasterFile,
  readMasterFile,
  type SheetSummary,
} from '@shelftally/data/item-master/import/readMasterFile';
import { inspectTable } from '@shelftally/data/item-master/import/table';
import { EncodingError } from '@shelftally/data/tables/decodeText';
import { checkFileSize } from '@shelftally/data/tables/limits';

import { getErrorMessage, hasErrorCode } from '../errors';
import {
  createListingError,
  formatFileColumns,
  formatSheets,
} from './blockedImport';
import {
  type MasterFileOptions,
  SEPARATORS_BY_NAME,
} from './masterFileOptions';

const { t, formatText } = englishLocalizer;

export function importMasterFile(
  filePath: string,
  options: MasterFileOptions,
): MasterImport {
  const file = runToCompletion(
    readMasterFile(readBytes(filePath), options.encoding),
  );
  return runToCompletion(
    parseItemMaster(
      file,
      {
        ...resolveReferences(file, options),
        encoding: options.encoding,
        decimalSeparator:
          options.decimal && SEPARATORS_BY_NAME[options.decimal],
        // --decimal states how prices are written, so it rules out cents.
        hasCentPrices: options.cents ?? (options.decimal && false),
        addsRepeatedStock: options.addStock,
        addsPackStock: options.addPackStock,
        hasHeader: options.header,
        omitsCheckDigits:
          options.checkDigits === undefined ? undefined : !options.checkDigits,
      },
      { currency: getImportCurrency(options.currency ?? null) },
    ),
  );
}

function readBytes(filePath: string): Uint8Array {
  try {
    checkFileSize(statSync(filePath).size);
    return readFileSync(filePath);
  } catch (error) {
    const cause = hasErrorCode(error, 'ENOENT')
      ? createMessage('checkMasterCommand.errors.noSuchFile')
      : getErrorMessage(error);
    throw new InputError(
      createMessage('checkMasterCommand.errors.unreadableFile', {
        filePath,
        cause,
      }),
    );
  }
}

/** Converts the names and numbers of the sheet and the columns to indexes. */
function resolveReferences(
  { content }: MasterFile,
  options: MasterFileOptions,
): ImportOptions {
  if (content instanceof EncodingError) return {};
  const sheetIndex =
    options.sheet === undefined
      ? undefined
      : findSheetIndex(options.sheet, listDataSheets(content));
  const source = findRowSource(content, sheetIndex);
  const fields = MASTER_FIELDS.filter(field => options[field] !== undefined);
  if (!source || fields.length === 0) return { sheetIndex };

  const fileColumns = describeColumns(
    runToCompletion(inspectTable(source, options.header)),
  );
  const columns = Object.fromEntries(
    fields.map(field => [
      field,
      findColumnIndex(options[field] ?? '', fileColumns),
    ]),
  );
  return { sheetIndex, columns };
}

/** A name wins over a number, because a sheet can be named "2" or "2027". */
function findSheetIndex(reference: string, sheets: SheetSummary[]): number {
  const sheet =
    sheets.find(({ name }) => isSameReference(name, reference)) ??
    sheets.find(({ sheetIndex }) => sheetIndex + 1 === Number(reference));
  if (sheet) return sheet.sheetIndex;
  throw createListingError(
    t('checkMasterCommand.errors.unknownSheet', { reference }),
    formatSheets(sheets),
  );
}

function findColumnIndex(
  reference: string,
  fileColumns: FileColumn[],
): number | null {
  if (fileColumns[Number(reference) - 1]) return Number(reference) - 1;
  const index = fileColumns.findIndex(({ name }) =>
    isSameReference(formatText(name), reference),
  );
  if (index >= 0) return index;
  if (isSameReference('none', reference)) return null;
  throw createListingError(
    t('checkMasterCommand.errors.unknownColumn', { reference }),
    formatFileColumns(fileColumns),
  );
}

function isSameReference(name: string, reference: string): boolean {
  return name.trim().toLowerCase() === reference.trim().toLowerCase();
}
