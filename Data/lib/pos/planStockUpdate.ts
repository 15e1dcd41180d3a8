import type { BatchJob } from '../batchJob';
import { getProductKey } from '../codes/matchKeys';
import { forEachInBatches } from '../exports/rowBatches';
import { findListedItem } from '../item-master/findMasterItem';
import type { MasterItem } from '../schema';
import { roundQuantity } from '../valuation/money';
import {
  findBaseLine,
  type StockCount,
  type StockKey,
  type StockLine,
} from './countStock';

/** What the user reviews before the file is written. */
export interface StockUpdateSummary {
  rowCount: number;
  zeroedLines: StockLine[];
  /** Counted, but in no row. */
  unmatchedLines: StockLine[];
  /** Not attributable to exactly one row. */
  ambiguousLines: StockLine[];
  /** Fractions, when the POS takes only integers. */
  fractionalLines: StockLine[];
  /** Variants whose `parentRow` is not written. */
  orphanedLines: StockLine[];
}

export const OMITTED_LIST_NAMES = [
  'unmatchedLines',
  'ambiguousLines',
  'fractionalLines',
  'orphanedLines',
] as const;
export const STOCK_LIST_NAMES = ['zeroedLines', ...OMITTED_LIST_NAMES] as const;
export type StockListName = (typeof STOCK_LIST_NAMES)[number];

export interface PosRow {
  codes: string[];
  /** The POS keeps no stock for this row, so there is none to set to zero. */
  isUntracked?: boolean;
  /** An earlier row that holds this variant's name, without which it cannot be imported. */
  parentRow?: PosRow;
}

export interface RowUpdate<Row> {
  row: Row;
  /** The master's items that the row's codes find. A row that is written has at most one. */
  items: MasterItem[];
  quantity: number;
}

interface StockUpdate<Row> {
  /** In the order of the given rows. */
  rowUpdates: RowUpdate<Row>[];
  summary: StockUpdateSummary;
}

interface RowMatch<Row> extends RowUpdate<Row> {
  /** Not empty. `quantity` is their sum. */
  lines: StockLine[];
}

/** Decides which of the POS's `rows` get a quantity. The others keep their stock. */
export function* planStockUpdate<Row extends PosRow>(
  stock: StockCount,
  rows: readonly Row[],
  { requiresIntegers = false }: { requiresIntegers?: boolean } = {},
): BatchJob<StockUpdate<Row>> {
  const matches: RowMatch<Row>[] = [];
  const rowCountsByLine = new Map<StockLine, number>();
  yield* forEachInBatches(rows, row => {
    const match = matchRow(stock, row);
    if (!match) return;
    matches.push(match);
    match.lines.forEach(line =>
      rowCountsByLine.set(line, (rowCountsByLine.get(line) ?? 0) + 1),
    );
  });

  const summary: StockUpdateSummary = {
    rowCount: 0,
    zeroedLines: [],
    unmatchedLines: [],
    ambiguousLines: [],
    fractionalLines: [],
    orphanedLines: [],
  };
  const omittedLines = new Set<StockLine | undefined>();
  const acceptedRows = new Set<PosRow>();

  function omitLine(line: StockLine, listName: StockListName): void {
    if (!omittedLines.has(line)) summary[listName].push(line);
    omittedLines.add(line);
  }

  function findOmissionList(match: RowMatch<Row>): StockListName | null {
    const { row, items, lines, quantity } = match;
    const isAmbiguous =
      items.length > 1 ||
      items.some(item => stock.ambiguousItems.has(item)) ||
      lines.some(line => rowCountsByLine.get(line) !== 1);
    if (isAmbiguous) return 'ambiguousLines';
    if (requiresIntegers && !Number.isInteger(quantity)) {
      return 'fractionalLines';
    }
    const isOrphaned = row.parentRow && !acceptedRows.has(row.parentRow);
    return isOrphaned ? 'orphanedLines' : null;
  }

  yield* forEachInBatches([...stock.lines.values()], line => {
    if (!rowCountsByLine.has(line)) omitLine(line, 'unmatchedLines');
  });
  yield* forEachInBatches(matches, match => {
    const listName = findOmissionList(match);
    if (listName) match.lines.forEach(line => omitLine(line, listName));
    else acceptedRows.add(match.row);
  });

  const rowUpdates: RowUpdate<Row>[] = [];
  yield* forEachInBatches(matches, ({ row, quantity, items, lines }) => {
    // A pack gives up its own stock only when its base item's row receives it.
    const isBaseOmitted = items.some(item =>
      omittedLines.has(findBaseLine(stock, item)),
    );
    if (!acceptedRows.has(row) || isBaseOmitted) return;
    rowUpdates.push({ row, items, quantity });
    if (quantity === 0) summary.zeroedLines.push(...lines.slice(0, 1));
  });
  return { rowUpdates, summary: { ...summary, rowCount: rowUpdates.length } };
}

/** Returns null when the count says nothing about `row`. */
function matchRow<Row extends PosRow>(
  stock: StockCount,
  row: Row,
): RowMatch<Row> | null {
  const codeKeys = row.codes.map(
    (code): StockKey =>
      findListedItem(stock.catalog, code) ?? getProductKey(code),
  );
  if (!codeKeys.some(key => stock.lines.has(key) || stock.zeroLines.has(key))) {
    return null;
  }
  const keys = codeKeys.filter((key, index) => codeKeys.indexOf(key) === index);
  const linesByKey =
    row.isUntracked || keys.some(key => stock.lines.has(key))
      ? stock.lines
      : stock.zeroLines;
  const lines = keys
    .map(key => linesByKey.get(key))
    .filter(line => line !== undefined);
  if (lines.length === 0) return null;
  return {
    row,
    quantity: roundQuantity(
      lines.reduce((sum, line) => sum + line.quantity, 0),
    ),
    items: keys.filter(key => typeof key !== 'string'),
    lines,
  };
}
