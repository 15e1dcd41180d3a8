import Papa from 'papaparse';

import type { BatchJob } from '../batchJob';
import { escapeFormulas } from '../exports/csv';
import { createMessage } from '../i18n/message';
import { InputError } from '../InputError';
import { findUniqueCode } from '../item-master/findMasterItem';
import { isMasterLoaded } from '../item-master/masterIndex';
import { ENTRIES_PER_PAGE, splitIntoPages } from '../pages';
import type { CountSource } from '../reports/reportModel';
import { checkTrialLimit, countStock, type StockCount } from './countStock';
import { planStockUpdate, type PosRow } from './planStockUpdate';
import type { PosDraft } from './posDraft';
import {
  askDecimalSeparator,
  createQuestionnaire,
  type PosSelections,
} from './posQuestions';

const SEPARATORS = [
  { name: 'comma', value: ',' },
  { name: 'semicolon', value: ';' },
  { name: 'tab', value: '\t' },
  { name: 'pipe', value: '|' },
] as const;

/**
 * Drafts a file of two columns and no header: the master's code and the quantity.
 * It has no byte order mark, which a POS could read as part of the first code.
 * @throws InputError when there is no master, or the trial truncates the count.
 */
export function* draftCodeList(
  source: CountSource,
  selections: PosSelections,
): BatchJob<PosDraft> {
  checkTrialLimit(source);
  const { catalog } = source;
  if (!isMasterLoaded(catalog)) {
    throw new InputError(createMessage('posFile.errors.noMaster'));
  }

  const questionnaire = createQuestionnaire(selections);
  const draft = { facts: [], questions: questionnaire.questions, file: null };
  const delimiter = questionnaire.addQuestion(
    'separator',
    SEPARATORS.map(({ name, value }) => ({
      value,
      label: createMessage(`posFile.separators.${name}`),
    })),
  );
  if (delimiter === null) return draft;

  const stock = yield* countStock(source);
  const rows = yield* listRows(stock);
  const { rowUpdates, summary } = yield* planStockUpdate(stock, rows);
  const decimalSeparator = askDecimalSeparator(questionnaire, rowUpdates);
  if (decimalSeparator === null) return draft;

  const chunks: string[] = [];
  for (const page of splitIntoPages(rowUpdates, ENTRIES_PER_PAGE)) {
    const records = page.map(({ row, quantity }) => [
      ...row.codes.map(escapeFormulas),
      String(quantity).replace('.', decimalSeparator),
    ]);
    chunks.push(`${Papa.unparse(records, { delimiter })}\r\n`);
    yield 1;
  }
  const { priceLineNotice } = stock;
  return {
    ...draft,
    file: { ...summary, priceLineNotice, chunks },
  };
}

/** Returns a row for each item that has a quantity and a code of its own, in the master's order. */
function* listRows({
  catalog,
  lines,
  zeroLines,
}: StockCount): BatchJob<PosRow[]> {
  const rows: PosRow[] = [];
  for (const page of catalog.master.pages) {
    page.forEach(item => {
      if (!lines.has(item) && !zeroLines.has(item)) return;
      const code = findUniqueCode(catalog, item);
      if (code !== undefined) rows.push({ codes: [code] });
    });
    yield 0;
  }
  return rows;
}
