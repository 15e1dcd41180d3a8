import { describeList } from '../exports/describeList';
import type { Localizer } from '../i18n/localizer';
import { formatLocation } from '../locations/locationKey';
import { calculateUnitCost, getQuantityUnit } from '../reports/reportFields';
import type { ProductRow, ReportModel } from '../reports/reportModel';
import type { CountRecord } from '../schema';
import { getKnownCost, getPricedAmount } from '../totals/totals';
import type { Catalog } from '../valuation/catalog';
import {
  describeDepartment,
  describeProduct,
} from '../valuation/describeProduct';
import type { Product } from '../valuation/findProduct';
import type { Amount } from '../valuation/money';
import { valueEntry } from '../valuation/valueEntry';
import {
  COLUMN_WIDTHS,
  createAmountColumn,
  createLocationColumns,
  createNumberColumn,
  createPriceColumn,
  createTextColumn,
  createTimeColumn,
} from './sheetColumns';
import {
  createLazySheets,
  createSheets,
  type SheetColumn,
  type Worksheet,
} from './worksheet';

/** A quantity of one product: an entry, or the sum of its entries. */
interface ItemRow {
  code: string;
  quantity: number;
  product: Product;
}

interface EntryRow extends ItemRow, CountRecord {
  retailAmount: Amount | null;
  costAmount: Amount | null;
  counterName: string;
}

export function createItemSheets(
  { products, catalog }: ReportModel,
  localizer: Localizer,
): Worksheet[] {
  return createSheets(localizer.t('report.sheets.items'), products, [
    ...createItemColumns(localizer),
    ...createValueColumns<ProductRow>(
      catalog,
      localizer,
      row => getPricedAmount(row.summary.totals),
      row => getKnownCost(row.summary.totals),
    ),
  ]);
}

export function createEntrySheets(
  { pages, catalog, getCounterName }: ReportModel,
  localizer: Localizer,
): Worksheet[] {
  const { t } = localizer;
  function createRow(record: CountRecord): EntryRow {
    const { area, section, code, quantity, createdAt } = record;
    const { product, retailAmount, costAmount } = valueEntry(catalog, record);
    const counterName = getCounterName?.(record) ?? '';
    return {
      area,
      section,
      code,
      quantity,
      createdAt,
      product,
      retailAmount,
      costAmount,
      counterName,
    };
  }
  const counterColumn = createTextColumn<{ counterName: string }>(
    t('report.columns.countedBy'),
    row => row.counterName,
    COLUMN_WIDTHS.name,
  );
  return createLazySheets(t('report.sheets.entries'), pages.flat(), createRow, [
    ...createLocationColumns(localizer),
    ...(getCounterName ? [counterColumn] : []),
    ...createItemColumns(localizer),
    ...createValueColumns<EntryRow>(
      catalog,
      localizer,
      row => row.retailAmount,
      row => row.costAmount,
    ),
    createTimeColumn(localizer),
  ]);
}

export function createNoPriceSheets(
  { products }: ReportModel,
  localizer: Localizer,
): Worksheet[] {
  const { t, formatText } = localizer;
  return createSheets(
    t('report.sheets.noPrice'),
    products.filter(row => row.summary.totals.unpricedEntryCount > 0),
    [
      createTextColumn(
        t('report.columns.locations'),
        ({ summary: { records } }) =>
          formatText(describeList([...new Set(records.map(formatLocation))])),
        COLUMN_WIDTHS.name,
      ),
      ...createItemColumns(localizer),
    ],
  );
}

function createItemColumns({
  t,
  formatText,
}: Localizer): SheetColumn<ItemRow>[] {
  return [
    createTextColumn(t('common.code'), row => row.code, COLUMN_WIDTHS.code),
    createTextColumn(
      t('common.description'),
      row => formatText(describeProduct(row.product)),
      COLUMN_WIDTHS.description,
    ),
    createTextColumn(
      t('common.department'),
      row => formatText(describeDepartment(row.product.department)),
      COLUMN_WIDTHS.name,
    ),
    createTextColumn(
      t('common.unit'),
      row => getQuantityUnit(row.product),
      COLUMN_WIDTHS.unit,
    ),
    createNumberColumn(t('common.quantity'), row => row.quantity),
  ];
}

function createValueColumns<Row extends ItemRow>(
  catalog: Catalog,
  { t }: Localizer,
  getRetailAmount: (row: Row) => Amount | null,
  getCostAmount: (row: Row) => Amount | null,
): SheetColumn<Row>[] {
  return [
    createPriceColumn(
      t('report.columns.unitPrice'),
      row => row.product.unitPrice,
    ),
    createAmountColumn(t('report.columns.amountAtRetail'), getRetailAmount),
    createPriceColumn(t('report.columns.unitCost'), row =>
      calculateUnitCost(catalog, row.product),
    ),
    createAmountColumn(t('report.columns.amountAtCost'), getCostAmount),
  ];
}
