import type { BatchJob } from '../../batchJob';
import { InputError } from '../../InputError';
import type { Pages } from '../../pages';
import type { ItemMaster, MasterItem } from '../../schema';
import { checkRowLimit } from './checkRowLimit';
import { chooseColumns } from './chooseColumns';
import { chooseDecimalSeparator } from './chooseDecimalSeparator';
import { describeColumns, type FileColumn } from './describeColumns';
import { detectOmittedCheckDigits } from './detectOmittedCheckDigits';
import type { ImportChoices, ImportOptions } from './importOptions';
import { paginateItems } from './paginateItems';
import { createRowReport, readItems, type RowReport } from './readItems';
import { inspectTable } from './table';

export type RequiredChoice = 'code' | 'price' | 'decimalSeparator';

export interface MasterImport extends RowReport {
  pages: Pages<MasterItem>;
  loadedCount: number;
  /** The file's columns, which `choices.columns` indexes. */
  fileColumns: FileColumn[];
  choices: ImportChoices;
  /**
   * Why nothing can be loaded with these choices, and what to change. Written
   * for the user. Null exactly when `loadedCount` is above zero.
   */
  blockingReason: string | null;
  /** The choice that `blockingReason` asks for, if any. */
  missingChoice: RequiredChoice | null;
}

/**
 * Parses an item master. Throws an `InputError` for a fault that no option can
 * correct: an unclosed quote, a second table or an exceeded limit.
 */
export function* parseItemMasterCsv(
  text: string,
  options: ImportOptions = {},
): BatchJob<MasterImport> {
  const table = yield* inspectTable(text, options.hasHeader);
  yield* checkRowLimit(table);
  const columns = chooseColumns(table, options.columns);
  yield 0;
  const decision = yield* chooseDecimalSeparator(
    table,
    columns,
    options.decimalSeparator,
  );
  const fileColumns = describeColumns(table);
  const choices: ImportChoices = {
    columns,
    decimalSeparator: decision.decimalSeparator,
    omitsCheckDigits: options.omitsCheckDigits ?? false,
    hasHeader: table.header !== null,
  };
  const createBlockedImport = (
    blockingReason: string,
    missingChoice: RequiredChoice | null = null,
  ): MasterImport => ({
    ...createRowReport(),
    pages: Object.freeze([]),
    loadedCount: 0,
    fileColumns,
    choices,
    blockingReason,
    missingChoice,
  });

  const { code, price } = columns;
  if (table.sampleRows.length === 0) {
    return createBlockedImport('This file has no items.');
  }
  if (table.columnCount === 1) {
    return createBlockedImport(
      'This file has only one column. Separate the columns with commas, semicolons, tabs or pipes.',
    );
  }
  if (code === null || price === null) {
    const fieldName = code === null ? 'code' : 'selling price';
    return createBlockedImport(
      `No ${fieldName} column was found. Choose the column that holds it.`,
      code === null ? 'code' : 'price',
    );
  }
  if (decision.decimalSeparator === null) {
    return createBlockedImport(decision.reason, 'decimalSeparator');
  }

  const { items, report } = yield* readItems(table, {
    columns: { ...columns, code, price },
    decimalSeparator: decision.decimalSeparator,
  });
  const omitsCheckDigits =
    options.omitsCheckDigits ?? detectOmittedCheckDigits(items);
  return {
    ...report,
    pages: yield* paginateItems(items),
    loadedCount: items.length,
    fileColumns,
    choices: { ...choices, omitsCheckDigits },
    blockingReason:
      items.length > 0
        ? null
        : 'No row can be loaded. Check the columns and the rejected rows.',
    missingChoice: null,
  };
}

/** Throws an `InputError` when the import has a `blockingReason`. */
export function createItemMaster(
  { pages, choices, blockingReason }: MasterImport,
  fileName: string,
  importedAt: number,
): ItemMaster {
  if (blockingReason !== null) throw new InputError(blockingReason);
  const { columns, omitsCheckDigits } = choices;
  return {
    pages,
    metadata: {
      fileName,
      importedAt,
      omitsCheckDigits,
      hasDepartments: columns.department !== null,
      hasCosts: columns.cost !== null,
      hasOnHandQuantities: columns.onHand !== null,
    },
  };
}
