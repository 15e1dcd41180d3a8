import type { BatchJob } from '../batchJob';
import type { Localizer } from '../i18n/localizer';
import { getLocationKey } from '../locations/locationKey';
import { describeTrialLimit, listReportDetails } from '../reports/reportFields';
import type { ReportModel } from '../reports/reportModel';
import { getKnownCost, getPricedAmount, type Totals } from '../totals/totals';
import { describeDepartment } from '../valuation/describeProduct';
import type { CellValue } from './createCellFormatter';
import {
  COLUMN_WIDTHS,
  createAmountColumn,
  createAreaColumn,
  createLocationColumns,
  createNumberColumn,
  createTextColumn,
} from './sheetColumns';
import { createSheets, type SheetColumn, type Worksheet } from './worksheet';

type SummaryRow = { label: string; value: CellValue };

export function createSummarySheets(
  model: ReportModel,
  localizer: Localizer,
): Worksheet[] {
  const { t, formatText } = localizer;
  const trialMessage = describeTrialLimit(model);
  const rows: SummaryRow[] = [
    ...(trialMessage ? [{ label: formatText(trialMessage), value: null }] : []),
    ...listReportDetails(model, localizer),
    { label: '', value: null },
    ...createTotalsColumns(localizer).map(({ header, getValue }) => ({
      label: header,
      value: getValue(model.totals),
    })),
  ];
  const width = COLUMN_WIDTHS.description;
  return createSheets(t('report.sheets.summary'), rows, [
    createTextColumn(t('report.title'), row => row.label, COLUMN_WIDTHS.name),
    { header: '', kind: 'text', width, getValue: row => row.value },
  ]);
}

export function createDepartmentSheets(
  { departments }: ReportModel,
  localizer: Localizer,
): Worksheet[] {
  const { t, formatText } = localizer;
  return createSheets(t('report.sheets.departments'), departments, [
    createTextColumn(
      t('common.department'),
      row => formatText(describeDepartment(row.department)),
      COLUMN_WIDTHS.description,
    ),
    ...createTotalsColumns(localizer),
  ]);
}

export function createAreaSheets(
  { areas }: ReportModel,
  localizer: Localizer,
): Worksheet[] {
  return createSheets(localizer.t('report.sheets.areas'), areas, [
    createAreaColumn(localizer),
    ...createTotalsColumns(localizer),
  ]);
}

export function* createSectionSheets(
  { sections, pages, getCounterName }: ReportModel,
  localizer: Localizer,
): BatchJob<Worksheet[]> {
  const { t } = localizer;
  const columns = createLocationColumns(localizer);
  if (getCounterName) {
    const namesByKey = new Map<string, Set<string>>();
    for (const page of pages) {
      for (const record of page) {
        const key = getLocationKey(record);
        const names = namesByKey.get(key) ?? new Set();
        namesByKey.set(key, names.add(getCounterName(record)));
      }
      yield 0;
    }
    columns.push(
      createTextColumn(
        t('report.columns.countedBy'),
        row => [...(namesByKey.get(getLocationKey(row)) ?? [])].join(', '),
        COLUMN_WIDTHS.name,
      ),
    );
  }
  return createSheets(t('report.sheets.sections'), sections, [
    ...columns,
    ...createTotalsColumns(localizer),
  ]);
}

function createTotalsColumns({ t }: Localizer): SheetColumn<Totals>[] {
  return [
    createNumberColumn(t('report.columns.entries'), row => row.entryCount),
    createNumberColumn(t('common.quantity'), row => row.quantity),
    createAmountColumn(t('report.columns.amountAtRetail'), getPricedAmount),
    createAmountColumn(t('report.columns.amountAtCost'), getKnownCost),
    createNumberColumn(
      t('report.columns.unpricedEntries'),
      row => row.unpricedEntryCount,
    ),
    createNumberColumn(
      t('report.columns.uncostedEntries'),
      row => row.uncostedEntryCount,
    ),
  ];
}
