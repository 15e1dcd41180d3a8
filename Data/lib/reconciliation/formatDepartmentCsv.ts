import type { BatchJob } from '../batchJob';
import { addByteOrderMark, formatCsvText } from '../exports/csv';
import { formatPages } from '../exports/formatPages';
import type { Catalog } from '../item-master/catalog';
import { formatCents } from '../money';
import type { Pages } from '../pages';
import type { CountRecord } from '../schema';
import { getKnownCost } from '../totals/departmentCosts';
import {
  type DepartmentTotals,
  getDepartmentName,
  listDepartmentTotals,
} from '../totals/departmentTotals';
import { getPricedAmount } from '../totals/totals';

const HEADER =
  'department,entries,quantity,retail,cost,entries_without_price,entries_without_cost\r\n';

export function* formatDepartmentCsv(
  pages: Pages<CountRecord>,
  catalog: Catalog,
): BatchJob<string[]> {
  const rows = listDepartmentTotals(pages, catalog);
  const chunks = yield* formatPages([rows], formatLine);
  return addByteOrderMark([HEADER, ...chunks]);
}

function formatLine(row: DepartmentTotals): string {
  const amountCells = [getPricedAmount(row), getKnownCost(row)].map(cents =>
    cents === null ? '' : formatCents(cents),
  );
  const cells = [
    formatCsvText(getDepartmentName(row)),
    row.entryCount,
    row.quantity,
    ...amountCells,
    row.unpricedEntryCount,
    row.uncostedEntryCount,
  ];
  return `${cells.join(',')}\r\n`;
}
