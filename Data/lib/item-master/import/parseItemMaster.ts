import type { BatchJob } from '../../batchJob';
import { createMessage, type Message } from '../../i18n/message';
import { EncodingError } from '../../tables/decodeText';
import { DEFAULT_CURRENCY_DECIMALS } from '../../valuation/catalog';
import { checkRowLimit } from './checkRowLimit';
import { applyColumnLayouts, type ColumnLayout } from './columnLayouts';
import {
  chooseColumns,
  findUndecidedField,
  isColumnMapping,
} from './columns/chooseColumns';
import { describeColumns } from './describeColumns';
import type {
  ColumnMapping,
  ImportCurrency,
  ImportOptions,
  OptionName,
} from './importOptions';
import { detectOmittedCheckDigits } from './items/detectOmittedCheckDigits';
import { readItems, type ReadItemsResult } from './items/readItems';
import type { ImportSetup, MasterImport } from './masterImport';
import {
  describeCentPrices,
  getCentDecimals,
  hasWholePrices,
} from './numbers/centPrices';
import { chooseDecimalSeparator } from './numbers/chooseDecimalSeparator';
import {
  AssumedSeparatorError,
  type NumberFormat,
} from './numbers/createFieldReaders';
import type { EvidenceScope } from './numbers/separatorEvidence';
import { paginateItems } from './paginateItems';
import {
  findRowSource,
  listDataSheets,
  type MasterFile,
} from './readMasterFile';
import { createRowReport } from './rowReport';
import { inspectTable, type Table } from './table';

/** What an import depends on besides the file and the user's answers. */
export interface ImportContext {
  currency?: ImportCurrency;
  layouts?: readonly ColumnLayout[];
}

/** Why a step cannot continue, and the option that would let it. */
interface Blocker {
  blockingReason: Message;
  missingChoice: OptionName | null;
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
  const source = findRowSource(content, setup.choices.sheetIndex);
  if (setup.sheets.length > 1) {
    setup.fileOptionNames.push('sheetIndex');
    if (!source) {
      return createBlocker(
        createMessage('masterImport.questions.sheet'),
        'sheetIndex',
      );
    }
  }
  if (!source) return createBlocker(createMessage('masterImport.file.noItems'));

  const table = yield* inspectTable(source, setup.choices.hasHeader);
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

function* setUpNumbers(
  { choices, fileOptionNames }: ImportSetup,
  table: Table,
  columns: ColumnMapping,
  currency: ImportCurrency,
  scope: EvidenceScope,
): BatchJob<NumberFormat | Blocker> {
  fileOptionNames.push('decimalSeparator');
  const decision = yield* chooseDecimalSeparator(
    table,
    columns,
    choices.decimalSeparator,
    currency,
    scope,
  );
  if ('question' in decision) {
    return createBlocker(decision.question, 'decimalSeparator');
  }
  const { decimalSeparator } = decision;
  choices.decimalSeparator = decimalSeparator;

  const centDecimals = getCentDecimals(currency);
  const canBeCents =
    centDecimals > 0 && hasWholePrices(table, columns.price, decimalSeparator);
  yield 0;
  if (canBeCents) {
    fileOptionNames.push('hasCentPrices');
    const question =
      choices.hasCentPrices === undefined &&
      describeCentPrices(table, columns.price);
    if (question) return createBlocker(question, 'hasCentPrices');
    choices.hasCentPrices ??= false;
  } else if (choices.hasCentPrices) {
    return createBlocker(
      createMessage('masterImport.questions.notCents'),
      'hasCentPrices',
    );
  }
  return {
    ...decision,
    centDecimals: choices.hasCentPrices ? centDecimals : 0,
  };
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

function isBlocker(result: object): result is Blocker {
  return 'blockingReason' in result;
}

function createBlocker(
  blockingReason: Message,
  missingChoice: OptionName | null = null,
): Blocker {
  return { blockingReason, missingChoice };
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
