import type { BatchJob } from '../batchJob';
import {
  addByteOrderMark,
  formatCsvAmount,
  formatCsvText,
} from '../exports/csv';
import { formatCsvDepartment } from '../exports/csvNames';
import { formatPages } from '../exports/formatPages';
import type { Pages } from '../pages';
import type { CountRecord } from '../schema';
import {
  type DepartmentTotals,
  listDepartmentTotals,
} from '../totals/departmentTotals';
import { getKnownCost, getPricedAmount } from '../totals/totals';
import type { Catalog } from '../valuation/catalog';

const HEADER =
  'department,entries,quantity,retail,cost,entries_without_price,entries_without_cost\r\n';

export function* formatDepartmentCsv(
  pages: Pages<CountRecord>,
  catalog: Catalog,
): BatchJob<string[]> {
  const rows = listDepartmentTotals(pages, catalog);
  const chunks = yield* formatPages([rows], row => formatLine(row, catalog));
  return addByteOrderMark([HEADER, ...chunks]);
}

function formatLine(row: DepartmentTotals, catalog: Catalog): string {
  const cells = [
    formatCsvText(formatCsvDepartment(row.department)),
    row.entryCount,
    row.quantity,
    formatCsvAmount(getPricedAmount(row), catalog),
    formatCsvAmount(getKnownCost(row), catalog),
    row.unpricedEntryCount,
    row.uncostedEntryCount,
  ];
  return `${cells.join(',')}\r\n`;
}
