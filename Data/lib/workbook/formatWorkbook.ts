import type { BatchJob } from '../batchJob';
import type { Localizer } from '../i18n/localizer';
import { createReportModel, type ReportSource } from '../reports/reportModel';
import { scaleProgress } from '../tables/scaleProgress';
import { formatXlsx } from './formatXlsx';
import {
  createEntrySheets,
  createItemSheets,
  createNoPriceSheets,
} from './itemSheets';
import { createAdjustmentSheets, createVarianceSheets } from './reviewSheets';
import {
  createAreaSheets,
  createDepartmentSheets,
  createSectionSheets,
  createSummarySheets,
} from './totalsSheets';
import type { Worksheet } from './worksheet';

/** Returns the bytes of the count's .xlsx workbook, in consecutive parts. See `formatXlsx` for `byteBudget`. */
export function* formatWorkbook(
  source: ReportSource,
  localizer: Localizer,
  byteBudget?: number,
): BatchJob<Uint8Array[]> {
  // Writing takes nearly all of the time, so it alone reports progress.
  const sheets = yield* scaleProgress(listSheets(source, localizer), 0, 0);
  return yield* formatXlsx(sheets, source.catalog.currencyDecimals, byteBudget);
}

function* listSheets(
  source: ReportSource,
  localizer: Localizer,
): BatchJob<Worksheet[]> {
  const model = yield* createReportModel(source);
  return [
    ...createSummarySheets(model, localizer),
    ...createDepartmentSheets(model, localizer),
    ...createAreaSheets(model, localizer),
    ...(yield* createSectionSheets(model, localizer)),
    ...createItemSheets(model, localizer),
    ...createEntrySheets(model, localizer),
    ...(yield* createVarianceSheets(model, localizer)),
    ...createNoPriceSheets(model, localizer),
    ...createAdjustmentSheets(model, localizer),
  ];
}
