import type { BatchJob } from '../batchJob';
import { addByteOrderMark, formatCsvText } from '../exports/csv';
import { formatPages } from '../exports/formatPages';
import { formatCents } from '../money';
import { ENTRIES_PER_PAGE, splitIntoPages } from '../pages';
import {
  calculateCostDifference,
  roundQuantity,
  type VarianceRow,
} from './variance';
import { sortByDifference } from './varianceOrder';

const HEADER =
  'code,description,department,price,counted,book,difference,retail_difference,cost_difference,note\r\n';

export interface VarianceCsvRow extends VarianceRow {
  /** Set when the trial cut some of the item's entries. Its differences are omitted. */
  isPartial?: boolean;
}

/** Writes one line per row, largest difference first. */
export function* formatVarianceCsv(
  rows: readonly VarianceCsvRow[],
): BatchJob<string[]> {
  const sortedRows = yield* sortByDifference(rows);
  const chunks = yield* formatPages(
    splitIntoPages(sortedRows, ENTRIES_PER_PAGE),
    formatLine,
  );
  return addByteOrderMark([HEADER, ...chunks]);
}

function formatLine(row: VarianceCsvRow): string {
  const { item } = row;
  const cells = [
    formatCsvText(item.code),
    formatCsvText(item.description),
    formatCsvText(item.department ?? ''),
    formatCents(item.priceCents),
    roundQuantity(row.countedQuantity),
    item.onHandQuantity,
    ...formatResultCells(row),
  ];
  return `${cells.join(',')}\r\n`;
}

function formatResultCells(row: VarianceCsvRow): string[] {
  if (row.isPartial) return ['', '', '', 'Trial: later entries are left out'];
  const costCents = calculateCostDifference(row);
  return [
    String(row.quantityDifference),
    formatCents(row.retailDifferenceCents),
    costCents === null ? '' : formatCents(costCents),
    row.entryCount === 0 ? 'Not counted' : '',
  ];
}
