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
  inspectFile,
  listDataSheets,
  type MasterFile,
  readMasterFile,
  type SheetSummary,
} from '@shelftally/data/item-master/import/readMasterFile';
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
        quantitySeparator:
          options.quantityDecimal &&
          SEPARATORS_BY_NAME[options.quantityDecimal],
        // --decimal states how prices are written, so it rules out cents.
        hasCentPrices: options.cents ?? (options.decimal && false),
        hasCentCosts: options.centCosts,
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

/** Converts the names and numbers of the sheets and the columns to indexes. */
function resolveReferences(
  { content }: MasterFile,
  options: MasterFileOptions,
): ImportOptions {
  if (content instanceof EncodingError) return {};
  const sheetIndexes =
    options.sheet && findSheetIndexes(options.sheet, listDataSheets(content));
  const fields = MASTER_FIELDS.filter(field => options[field] !== undefined);
  const table =
    fields.length > 0 &&
    runToCompletion(
      inspectFile(content, { sheetIndexes, hasHeader: options.header }),
    );
  if (!table) return { sheetIndexes };

  const fileColumns = describeColumns(table);
  const columns = Object.fromEntries(
    fields.map(field => [
      field,
      findColumnIndex(options[field] ?? '', fileColumns),
    ]),
  );
  return { sheetIndexes, columns };
}

function findSheetIndexes(
  references: string[],
  sheets: SheetSummary[],
): number[] {
  const chosenSheets = references.flatMap(reference =>
    findSheets(reference, sheets),
  );
  return sheets
    .filter(sheet => chosenSheets.includes(sheet))
    .map(sheet => sheet.sheetIndex);
}

/** A name has precedence, because a sheet can be named "2", "2027" or "All". */
function findSheets(reference: string, sheets: SheetSummary[]): SheetSummary[] {
  const sheet =
    sheets.find(({ name }) => isSameReference(name, reference)) ??
    sheets.find(({ sheetIndex }) => sheetIndex + 1 === Number(reference));
  if (sheet) return [sheet];
  if (isSameReference('all', reference)) return sheets;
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
