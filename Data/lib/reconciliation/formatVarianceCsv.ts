import type { BatchJob } from '../batchJob';
import {
  addByteOrderMark,
  formatCsvAmount,
  formatCsvPrice,
  formatCsvText,
} from '../exports/csv';
import { formatPages } from '../exports/formatPages';
import { ENTRIES_PER_PAGE, splitIntoPages } from '../pages';
import type { Catalog } from '../valuation/catalog';
import { createItemProduct } from '../valuation/findProduct';
import { roundQuantity } from '../valuation/money';
import { calculateCostDifference, type VarianceRow } from './variance';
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
  catalog: Catalog,
): BatchJob<string[]> {
  const sortedRows = yield* sortByDifference(rows);
  const chunks = yield* formatPages(
    splitIntoPages(sortedRows, ENTRIES_PER_PAGE),
    row => formatLine(row, catalog),
  );
  return addByteOrderMark([HEADER, ...chunks]);
}

function formatLine(row: VarianceCsvRow, catalog: Catalog): string {
  const { item } = row;
  const cells = [
    formatCsvText(item.code),
    formatCsvText(item.description),
    formatCsvText(item.department ?? ''),
    formatCsvPrice(createItemProduct(catalog, item).unitPrice),
    roundQuantity(row.countedQuantity),
    item.onHandQuantity,
    ...formatResultCells(row, catalog),
  ];
  return `${cells.join(',')}\r\n`;
}

function formatResultCells(row: VarianceCsvRow, catalog: Catalog): string[] {
  if (row.isPartial) return ['', '', '', 'Trial: later entries are left out'];

  return [
    String(row.quantityDifference),
    formatCsvAmount(row.retailDifference, catalog),
    formatCsvAmount(calculateCostDifference(catalog, row), catalog),
    row.entryCount === 0 ? 'Not counted' : '',
  ];
}
