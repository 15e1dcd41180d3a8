import type { BatchJob } from '../batchJob';
import { createMessage } from '../i18n/message';
import type { CountSource } from '../reports/reportModel';
import { askLocationRows } from './askLocationRows';
import { confirmPrices } from './confirmPrices';
import { checkTrialLimit, countStock } from './countStock';
import { formatFilledRows } from './formatFilledRows';
import { planStockUpdate } from './planStockUpdate';
import type { FileFact, PosDraft } from './posDraft';
import {
  askDecimalSeparator,
  createQuestionnaire,
  type PosSelections,
} from './posQuestions';
import { type PosTable, readPosTable } from './readPosTable';
import { readStockRows, type StockRows } from './readStockRows';

/**
 * Drafts a copy of the POS's own export, `bytes`, with the counted quantities.
 * @throws InputError when the file is unreadable, or the trial truncates the count.
 */
export function* draftFilledExport(
  source: CountSource,
  bytes: Uint8Array,
  selections: PosSelections,
): BatchJob<PosDraft> {
  checkTrialLimit(source);
  const questionnaire = createQuestionnaire(selections);
  const draft = { facts: [], questions: questionnaire.questions, file: null };
  const table = yield* readPosTable(bytes, questionnaire);
  if (!table) return draft;
  const stockRows = yield* readStockRows(table, questionnaire);
  if (!stockRows) return draft;

  const stock = yield* countStock(source);
  const rows = yield* askLocationRows(table, stockRows, stock, questionnaire);
  if (!rows) return draft;
  const { rowUpdates, summary } = yield* planStockUpdate(stock, rows, {
    requiresIntegers: table.layout?.requiresIntegers,
  });
  const hasCurrentPrices = yield* confirmPrices(
    table,
    rowUpdates,
    source.catalog,
    questionnaire,
  );
  if (hasCurrentPrices === null) return draft;
  if (!hasCurrentPrices) {
    return { ...draft, rejection: createMessage('posFile.errors.oldPrices') };
  }
  const decimalSeparator = table.layout
    ? '.'
    : askDecimalSeparator(questionnaire, rowUpdates);
  if (decimalSeparator === null) return draft;

  const chunks = yield* formatFilledRows(
    table,
    stockRows,
    rowUpdates,
    decimalSeparator,
  );
  return {
    ...draft,
    facts: listFileFacts(table, stockRows),
    file: { ...summary, priceLineNotice: stock.priceLineNotice, chunks },
  };
}

function listFileFacts(
  { source, layout, header }: PosTable,
  { columns: { quantityIndex } }: StockRows,
): FileFact[] {
  const facts: FileFact[] = [];
  if (layout) {
    facts.push(
      { name: 'system', value: layout.systemName },
      { name: 'quantityColumn', value: header.cells[quantityIndex] ?? '' },
    );
  }
  if (source.kind === 'sheet') {
    facts.push({
      name: 'file',
      value: createMessage('posFile.convertedSheet', { sheet: source.name }),
    });
  }
  return facts;
}
