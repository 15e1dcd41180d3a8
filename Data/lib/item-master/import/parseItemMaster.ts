import type { BatchJob } from '../../batchJob';
import { createMessage, type Message } from '../../i18n/message';
import { EncodingError } from '../../tables/decodeText';
import { DEFAULT_CURRENCY_DECIMALS } from '../../valuation/catalog';
import {
  describeCentPrices,
  findCentColumns,
  getCentDecimals,
} from './centPrices';
import { checkRowLimit } from './checkRowLimit';
import {
  chooseColumns,
  findUndecidedField,
  isColumnMapping,
} from './chooseColumns';
import { chooseDecimalSeparator } from './chooseDecimalSeparator';
import { applyColumnLayouts, type ColumnLayout } from './columnLayouts';
import type { RowFormat } from './createRowParser';
import { describeColumns } from './describeColumns';
import { detectOmittedCheckDigits } from './detectOmittedCheckDigits';
import type {
  ColumnMapping,
  ImportCurrency,
  ImportOptions,
  OptionName,
} from './importOptions';
import type { ImportSetup, MasterImport } from './masterImport';
import { paginateItems } from './paginateItems';
import { readItems } from './readItems';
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
 * Parses an item master, or stops at the first question. Each step records its
 * decisions in `setup`. Throws an `InputError` for a fault that no option can
 * correct: an unclosed quote, a second table or an exceeded limit.
 */
export function* parseItemMaster(
  file: MasterFile,
  options: ImportOptions = {},
  { currency = DEFAULT_CURRENCY, layouts = [] }: ImportContext = {},
): BatchJob<MasterImport> {
  const setup: ImportSetup = {
    choices: { ...options },
    fileOptionNames: file.encodingSamples.length > 0 ? ['encoding'] : [],
    encodingSamples: file.encodingSamples,
    sheets: [],
    fileColumns: [],
    rememberedFields: [],
    layout: null,
  };
  const table = yield* setUpTable(setup, file);
  if ('blockingReason' in table) return createBlockedImport(setup, table);
  const columns = setUpColumns(setup, table, layouts);
  if ('blockingReason' in columns) return createBlockedImport(setup, columns);
  yield 0;
  const format = yield* setUpNumbers(setup, table, columns, currency);
  if ('blockingReason' in format) return createBlockedImport(setup, format);
  return yield* loadItems(setup, table, format);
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
): BatchJob<RowFormat | Blocker> {
  fileOptionNames.push('decimalSeparator');
  const decision = yield* chooseDecimalSeparator(
    table,
    columns,
    choices.decimalSeparator,
    currency,
  );
  if ('question' in decision) {
    return createBlocker(decision.question, 'decimalSeparator');
  }
  const { decimalSeparator } = decision;
  choices.decimalSeparator = decimalSeparator;

  const centDecimals = getCentDecimals(currency);
  const centIndexes = findCentColumns(table, columns, decimalSeparator);
  yield 0;
  if (centDecimals > 0 && centIndexes.length > 0) {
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
    columns,
    decimalSeparator,
    centDecimals,
    centIndexes: choices.hasCentPrices ? centIndexes : [],
  };
}

function* loadItems(
  setup: ImportSetup,
  table: Table,
  format: RowFormat,
): BatchJob<MasterImport> {
  const { choices } = setup;
  const { items, duplicateCount, report, repeatedStockQuestion } =
    yield* readItems(table, format, choices.addsRepeatedStock ?? false);
  choices.omitsCheckDigits ??= detectOmittedCheckDigits(items);
  if (repeatedStockQuestion) {
    setup.fileOptionNames.push('addsRepeatedStock');
    if (choices.addsRepeatedStock === undefined) {
      return createBlockedImport(
        setup,
        createBlocker(repeatedStockQuestion, 'addsRepeatedStock'),
      );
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
