import type { Localizer } from '../i18n/localizer';
import { describeArea } from '../reports/reportFields';
import type { Location } from '../schema';
import type { Amount, Price } from '../valuation/money';
import type { SheetColumn } from './worksheet';

/** In digits. */
export const COLUMN_WIDTHS = { unit: 8, code: 18, name: 28, description: 44 };

export function createTextColumn<Row>(
  header: string,
  getValue: (row: Row) => string,
  width?: number,
): SheetColumn<Row> {
  return { header, kind: 'text', width, getValue };
}

export function createNumberColumn<Row>(
  header: string,
  getValue: (row: Row) => number,
): SheetColumn<Row> {
  return { header, kind: 'figure', width: 11, getValue };
}

export function createPriceColumn<Row>(
  header: string,
  getValue: (row: Row) => Price | null,
): SheetColumn<Row> {
  return { header, kind: 'price', getValue };
}

export function createAmountColumn<Row>(
  header: string,
  getValue: (row: Row) => Amount | null,
): SheetColumn<Row> {
  return { header, kind: 'figure', width: 19, getValue };
}

export function createTimeColumn({
  t,
}: Localizer): SheetColumn<{ createdAt: number }> {
  return {
    header: t('report.columns.time'),
    kind: 'time',
    width: 20,
    getValue: row => row.createdAt,
  };
}

export function createAreaColumn({
  t,
  formatText,
}: Localizer): SheetColumn<Location> {
  return createTextColumn(t('common.area'), row =>
    formatText(describeArea(row)),
  );
}

export function createLocationColumns(
  localizer: Localizer,
): SheetColumn<Location>[] {
  return [
    createAreaColumn(localizer),
    createTextColumn(localizer.t('common.section'), row => row.section),
  ];
}
