import type { BatchJob } from '../../batchJob';
import { createMessage } from '../../i18n/message';
import { EncodingError } from '../../tables/decodeText';
import { DEFAULT_CURRENCY_DECIMALS } from '../../valuation/catalog';
import { type Blocker, createBlocker, isBlocker } from './blocker';
import { checkRowLimit } from './checkRowLimit';
import { applyColumnLayouts, type ColumnLayout } from './columnLayouts';
import {
  chooseColumns,
  findUndecidedField,
  isColumnMapping,
} from './columns/chooseColumns';
import { COMPONENT_NAME_PATTERN } from './columns/columnNames';
import { describeColumns } from './describeColumns';
import type {
  ColumnMapping,
  ImportCurrency,
  ImportOptions,
} from './importOptions';
import { detectOmittedCheckDigits } from './items/detectOmittedCheckDigits';
import { readItems, type ReadItemsResult } from './items/readItems';
import type { ImportSetup, MasterImport } from './masterImport';
import { AssumedSeparatorError } from './numbers/createFieldReaders';
import type { EvidenceScope } from './numbers/separatorEvidence';
import { setUpNumbers } from './numbers/setUpNumbers';
import { paginateItems } from './paginateItems';
import { inspectFile, listDataSheets, type MasterFile } from './readMasterFile';
import { createRowReport } from './rowReport';
import { findNamedColumns, type Table } from './table';

/** What an import depends on besides the file and the user's answers. */
export interface ImportContext {
  currency?: ImportCurrency;
  layouts?: readonly ColumnLayout[];
}

const DEFAULT_CURRENCY: ImportCurrency = {
  decimals: DEFAULT_CURRENCY_DECIMALS,
  isChosen: false,
};

/**
 * Parses an item master, or stops at the first question. Throws an `InputError`
 * for a fault that no option can correct: an unclosed quote, a second table or an
 * exceeded limit.
 */
export function* parseItemMaster(
  file: MasterFile,
  options: ImportOptions = {},
  context: ImportContext = {},
): BatchJob<MasterImport> {
  // Searching a file of whole prices for a decimal separator would read it twice.
  // The search is left out until a number depends on it.
  try {
    return yield* runImportSteps(file, options, context, 'sample');
  } catch (error) {
    if (!(error instanceof AssumedSeparatorError)) throw error;
    return yield* runImportSteps(file, options, context, 'sufficient');
  }
}

/** Each step records its decisions in `setup`. */
function* runImportSteps(
  file: MasterFile,
  options: ImportOptions,
  { currency = DEFAULT_CURRENCY, layouts = [] }: ImportContext,
  scope: EvidenceScope,
): BatchJob<MasterImport> {
  const setup = createSetup(file, options);

  const table = yield* setUpTable(setup, file);
  if (isBlocker(table)) return createBlockedImport(setup, table);

  const columns = setUpColumns(setup, table, layouts);
  if (isBlocker(columns)) return createBlockedImport(setup, columns);
  yield 0;

  const format = yield* setUpNumbers(setup, table, columns, currency, scope);
  if (isBlocker(format)) return createBlockedImport(setup, format);

  const result = yield* readItems(table, columns, format, options);
  if (result.sheetPriceQuestion) {
    return createBlockedImport(
      setup,
      createBlocker(result.sheetPriceQuestion, 'sheetIndexes'),
    );
  }
  if (result.baseItemQuestion && !hasConfirmedPacks(setup, table)) {
    setup.choices.columns = { ...columns, baseItem: undefined };
    return createBlockedImport(
      setup,
      createBlocker(result.baseItemQuestion, 'baseItem'),
    );
  }
  return yield* completeImport(setup, result);
}

function createSetup(
  { encodingSamples }: MasterFile,
  options: ImportOptions,
): ImportSetup {
  return {
    choices: { ...options },
    fileOptionNames: encodingSamples.length > 0 ? ['encoding'] : [],
    encodingSamples,
    sheets: [],
    fileColumns: [],
    rememberedFields: [],
    layout: null,
  };
}

function* setUpTable(
  setup: ImportSetup,
  { content }: MasterFile,
): BatchJob<Table | Blocker> {
  if (content instanceof EncodingError) {
    return createBlocker(content.reason, 'encoding');
  }
  setup.sheets = listDataSheets(content);
  const table = yield* inspectFile(content, setup.choices);
  if (setup.sheets.length > 1) {
    setup.fileOptionNames.push('sheetIndexes');
    if (!table) {
      return createBlocker(
        createMessage('masterImport.questions.sheet'),
        'sheetIndexes',
      );
    }
  }
  if (!table) return createBlocker(createMessage('masterImport.file.noItems'));

  yield* checkRowLimit(table);
  setup.choices.hasHeader = table.header !== null;
  setup.fileColumns = describeColumns(table);
  yield 0;
  if (table.sampleRows.length === 0) {
    return createBlocker(createMessage('masterImport.file.noItems'));
  }
  return table.columnCount === 1
    ? createBlocker(createMessage('masterImport.file.oneColumn'))
    : table;
}

function setUpColumns(
  setup: ImportSetup,
  table: Table,
  layouts: readonly ColumnLayout[],
): ColumnMapping | Blocker {
  const { layout, rememberedFields } = applyColumnLayouts(
    table,
    layouts,
    setup.choices.columns,
  );
  const columns = chooseColumns(
    table,
    layout?.columns ?? setup.choices.columns,
  );
  setup.layout = layout;
  setup.rememberedFields = rememberedFields;
  setup.choices.columns = columns;
  if (isColumnMapping(columns)) return columns;
  const field = findUndecidedField(columns) ?? 'code';
  return createBlocker(createMessage(`masterImport.questions.${field}`), field);
}

/** Whether the user chose the base item's column, or its name can only mean a pack's content. */
function hasConfirmedPacks({ layout }: ImportSetup, table: Table): boolean {
  return (
    !layout ||
    layout.columns.baseItem !== undefined ||
    findNamedColumns(table, COMPONENT_NAME_PATTERN).length > 0
  );
}

function* completeImport(
  setup: ImportSetup,
  {
    items,
    duplicateCount,
    report,
    repeatedStockQuestion,
    packStockQuestion,
  }: ReadItemsResult,
): BatchJob<MasterImport> {
  const { choices } = setup;
  choices.omitsCheckDigits ??= detectOmittedCheckDigits(items);
  const stockQuestions = [
    ['addsRepeatedStock', repeatedStockQuestion],
    ['addsPackStock', packStockQuestion],
  ] as const;
  for (const [optionName, question] of stockQuestions) {
    if (!question) continue;
    setup.fileOptionNames.push(optionName);
    if (choices[optionName] === undefined) {
      return createBlockedImport(setup, createBlocker(question, optionName));
    }
  }
  return {
    ...setup,
    pages: yield* paginateItems(items),
    loadedCount: items.length,
    duplicateCount,
    report,
    blockingReason:
      items.length > 0
        ? null
        : createMessage('masterImport.file.noLoadableRow'),
    missingChoice: null,
  };
}

function createBlockedImport(
  setup: ImportSetup,
  blocker: Blocker,
): MasterImport {
  return {
    ...setup,
    ...blocker,
    pages: [],
    loadedCount: 0,
    duplicateCount: 0,
    report: createRowReport(),
  };
}
