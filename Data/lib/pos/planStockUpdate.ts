import type { BatchJob } from '../batchJob';
import { getProductKey } from '../codes/matchKeys';
import { forEachInBatches, mapInBatches } from '../exports/rowBatches';
import { findListedItem } from '../item-master/findMasterItem';
import { findItemByCode } from '../item-master/masterIndex';
import type { MasterItem } from '../schema';
import { roundQuantity } from '../valuation/money';
import type { StockCount, StockKey, StockLine } from './countStock';

/** What the user reviews before the file is written. */
export interface StockUpdateSummary {
  rowCount: number;
  zeroedLines: StockLine[];
  /** Counted, but in no row. */
  unmatchedLines: StockLine[];
  /** Counted, but not attributable to exactly one row. Those rows are omitted. */
  ambiguousLines: StockLine[];
}

export const STOCK_LIST_NAMES = [
  'zeroedLines',
  'unmatchedLines',
  'ambiguousLines',
] as const;
export type StockListName = (typeof STOCK_LIST_NAMES)[number];

export interface RowUpdate<Row> {
  row: Row;
  quantity: number;
}

interface StockUpdate<Row> {
  /** In the order of the given rows. */
  rowUpdates: RowUpdate<Row>[];
  summary: StockUpdateSummary;
}

interface RowMatch<Row> {
  row: Row;
  items: MasterItem[];
  lines: StockLine[];
}

/** Decides which of the POS's `rows` get a quantity. The others keep their stock. */
export function* planStockUpdate<Row extends { codes: string[] }>(
  stock: StockCount,
  rows: readonly Row[],
): BatchJob<StockUpdate<Row>> {
  const rowCountsByLine = new Map<StockLine, number>();
  const matches = yield* mapInBatches(rows, row => {
    const match = matchRow(stock, row);
    for (const line of match.lines) {
      rowCountsByLine.set(line, (rowCountsByLine.get(line) ?? 0) + 1);
    }
    return match;
  });

  function isZeroed({
    pack,
    onHandQuantity,
    department = '',
  }: MasterItem): boolean {
    if (pack && !onHandQuantity) return false;
    // A pack's own stock would be counted twice once its base item's row includes it.
    const baseItem = pack && findItemByCode(stock.catalog, pack.baseCode);
    const baseLine = baseItem && stock.lines.get(baseItem);
    return baseLine
      ? rowCountsByLine.get(baseLine) === 1
      : stock.zeroedDepartments.has(department);
  }

  const rowUpdates: RowUpdate<Row>[] = [];
  const zeroedLines: StockLine[] = [];
  const ambiguousLines = new Set<StockLine>();
  yield* forEachInBatches(matches, ({ row, items, lines }) => {
    const isAmbiguous =
      items.length > 1 ||
      items.some(item => stock.ambiguousItems.has(item)) ||
      lines.some(line => rowCountsByLine.get(line) !== 1);
    if (isAmbiguous) {
      lines.forEach(line => ambiguousLines.add(line));
      return;
    }
    const subject = lines[0] ?? items.find(isZeroed);
    if (!subject) return;

    const quantity = roundQuantity(
      lines.reduce((sum, line) => sum + line.quantity, 0),
    );
    rowUpdates.push({ row, quantity });
    if (quantity === 0) {
      const { code, description } = subject;
      zeroedLines.push({ code, description, quantity });
    }
  });

  return {
    rowUpdates,
    summary: {
      rowCount: rowUpdates.length,
      zeroedLines,
      unmatchedLines: [...stock.lines.values()].filter(
        line => !rowCountsByLine.has(line),
      ),
      ambiguousLines: [...ambiguousLines],
    },
  };
}

function matchRow<Row extends { codes: string[] }>(
  { catalog, lines }: StockCount,
  row: Row,
): RowMatch<Row> {
  const keys = row.codes
    .map(
      (code): StockKey => findListedItem(catalog, code) ?? getProductKey(code),
    )
    .filter((key, index, allKeys) => allKeys.indexOf(key) === index);
  return {
    row,
    items: keys.filter(key => typeof key !== 'string'),
    lines: keys.flatMap(key => lines.get(key) ?? []),
  };
}
