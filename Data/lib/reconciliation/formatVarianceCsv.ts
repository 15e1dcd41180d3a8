import type { BatchJob } from '../batchJob';
import {
  addByteOrderMark,
  formatCsvAmount,
  formatCsvPrice,
  formatCsvText,
} from '../exports/csv';
import { formatPages } from '../exports/formatPages';
import { memoizeFormatter } from '../exports/memoizeFormatter';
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
    createLineFormatter(catalog),
  );
  return addByteOrderMark([HEADER, ...chunks]);
}

function createLineFormatter(
  catalog: Catalog,
): (row: VarianceCsvRow) => string {
  const formatDepartment = memoizeFormatter(formatCsvText);
  const formatPrice = memoizeFormatter(formatCsvPrice);
  return row => {
    const { item, isPartial } = row;
    const { unitPrice } = createItemProduct(catalog, item);
    const cells = [
      formatCsvText(item.code),
      formatCsvText(item.description),
      formatDepartment(item.department ?? ''),
      formatPrice(unitPrice),
      roundQuantity(row.countedQuantity),
      item.onHandQuantity,
      isPartial ? '' : row.quantityDifference,
      isPartial ? '' : formatCsvAmount(row.retailDifference, catalog),
      isPartial
        ? ''
        : formatCsvAmount(calculateCostDifference(catalog, row), catalog),
      getNote(row),
    ];
    return `${cells.join(',')}\r\n`;
  };
}

function getNote({ isPartial, entryCount }: VarianceCsvRow): string {
  if (isPartial) return 'Trial: later entries are left out';
  return entryCount === 0 ? 'Not counted' : '';
}
