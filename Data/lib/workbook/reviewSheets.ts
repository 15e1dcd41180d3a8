import type { BatchJob } from '../batchJob';
import type { Localizer } from '../i18n/localizer';
import {
  calculateCostDifference,
  calculateVarianceRows,
} from '../reconciliation/variance';
import { sortByDifference } from '../reconciliation/varianceOrder';
import type { ReportModel } from '../reports/reportModel';
import { describeDepartment } from '../valuation/describeProduct';
import { roundQuantity } from '../valuation/money';
import {
  COLUMN_WIDTHS,
  createAmountColumn,
  createNumberColumn,
  createTextColumn,
  createTimeColumn,
} from './sheetColumns';
import { createSheets, type Worksheet } from './worksheet';

/** A count that the trial truncated has none: its omitted entries would show as shortages. */
export function* createVarianceSheets(
  { pages, catalog, countedDepartments, omittedEntryCount }: ReportModel,
  { t, formatText }: Localizer,
): BatchJob<Worksheet[]> {
  if (omittedEntryCount > 0) return [];
  const rows = yield* sortByDifference(
    yield* calculateVarianceRows(pages, catalog, countedDepartments),
  );
  return createSheets(t('report.sheets.variance'), rows, [
    createTextColumn(
      t('common.code'),
      row => row.item.code,
      COLUMN_WIDTHS.code,
    ),
    createTextColumn(
      t('common.description'),
      row => row.item.description,
      COLUMN_WIDTHS.description,
    ),
    createTextColumn(
      t('common.department'),
      row => formatText(describeDepartment(row.item.department ?? '')),
      COLUMN_WIDTHS.name,
    ),
    createTextColumn(
      t('common.unit'),
      row => row.item.unit ?? '',
      COLUMN_WIDTHS.unit,
    ),
    createNumberColumn(t('report.columns.entries'), row => row.entryCount),
    createNumberColumn(t('report.columns.counted'), row =>
      roundQuantity(row.countedQuantity),
    ),
    createNumberColumn(
      t('report.columns.book'),
      row => row.item.onHandQuantity,
    ),
    createNumberColumn(
      t('report.columns.difference'),
      row => row.quantityDifference,
    ),
    createAmountColumn(
      t('report.columns.retailDifference'),
      row => row.retailDifference,
    ),
    createAmountColumn(t('report.columns.costDifference'), row =>
      calculateCostDifference(catalog, row),
    ),
  ]);
}

export function createAdjustmentSheets(
  { adjustments = [] }: ReportModel,
  localizer: Localizer,
): Worksheet[] {
  const { t, formatText } = localizer;
  return createSheets(t('report.sheets.adjustments'), adjustments, [
    createTextColumn(t('common.area'), row => row.area),
    createTextColumn(t('common.section'), row => row.section),
    createTextColumn(t('common.code'), row => row.code, COLUMN_WIDTHS.code),
    createTextColumn(
      t('report.columns.change'),
      row => formatText(row.change),
      COLUMN_WIDTHS.description,
    ),
    createTextColumn(
      t('report.columns.reason'),
      row => row.reason,
      COLUMN_WIDTHS.description,
    ),
    createTimeColumn(localizer),
  ]);
}
