import type { BatchJob } from '../../batchJob';
import { forEachInBatches } from '../../exports/rowBatches';
import type { Localizer } from '../../i18n/localizer';
import type { DisplayText } from '../../i18n/message';
import {
  getKnownCost,
  getPricedAmount,
  type Totals,
} from '../../totals/totals';
import { describeDepartment } from '../../valuation/describeProduct';
import { roundAmount, roundQuantity } from '../../valuation/money';
import { describeArea } from '../reportFields';
import type { ReportModel } from '../reportModel';
import {
  type ColumnDefinition,
  createColumns,
  fitColumns,
  type Table,
  type TableRow,
  widenColumns,
} from './reportTable';

type NamedTotals = [name: DisplayText, totals: Totals];

/** Returns the totals by department and by area. The shorter is first, so both start on the first page. */
export function createTotalsTables(
  model: ReportModel,
  localizer: Localizer,
  tableWidth: number,
): Table[] {
  const { t } = localizer;

  function createTotalsTable(header: string, rows: NamedTotals[]): Table {
    return createTable(
      [header, t('common.quantity'), t('common.atRetail'), t('common.atCost')],
      listTotalsRows(model, localizer, rows),
      tableWidth,
    );
  }

  return [
    createTotalsTable(
      t('common.department'),
      model.departments.map(row => [describeDepartment(row.department), row]),
    ),
    createTotalsTable(
      t('common.area'),
      model.areas.map(row => [describeArea(row), row]),
    ),
  ].sort((first, second) => first.rows.length - second.rows.length);
}

function listTotalsRows(
  { totals, catalog: { currencyDecimals } }: ReportModel,
  { t, formatText, formatNumber, formatAmount }: Localizer,
  namedTotals: NamedTotals[],
): TableRow[] {
  const formatCells = ([name, row]: NamedTotals): string[] => [
    formatText(name),
    formatNumber(row.quantity),
    formatAmount(getPricedAmount(row)),
    formatAmount(getKnownCost(row)),
  ];
  const rows: TableRow[] = namedTotals.map(row => ({
    cells: formatCells(row),
  }));

  // A retail amount is already rounded per entry, so only costs can differ.
  const roundingDifference = namedTotals.reduce(
    (remainder, [, row]) =>
      remainder - roundAmount(row.costAmount, currencyDecimals),
    roundAmount(totals.costAmount, currencyDecimals),
  );
  if (roundingDifference !== 0n) {
    const label = t('report.roundingDifference');
    rows.push({ cells: [label, '', '', formatAmount(roundingDifference)] });
  }
  rows.push({ cells: formatCells([t('report.total'), totals]), isTotal: true });
  return rows;
}

/** Counts the items that the totals exclude: a row for no price, and one for no cost. */
export function* createUnvaluedTable(
  { products }: ReportModel,
  { t, formatNumber }: Localizer,
  tableWidth: number,
): BatchJob<Table> {
  function* createRow(
    label: string,
    field: 'unpricedEntryCount' | 'uncostedEntryCount',
  ): BatchJob<TableRow> {
    let itemCount = 0;
    let entryCount = 0;
    let quantity = 0;
    yield* forEachInBatches(products, ({ summary: { totals } }) => {
      if (totals[field] === 0) return;
      itemCount += 1;
      entryCount += totals[field];
      quantity = roundQuantity(quantity + totals.quantity);
    });
    const figures = [itemCount, entryCount, quantity];
    return { cells: [label, ...figures.map(formatNumber)] };
  }

  return createTable(
    [
      t('report.summary.noValue'),
      t('report.columns.items'),
      t('report.columns.entries'),
      t('common.quantity'),
    ],
    [
      yield* createRow(t('report.summary.noPrice'), 'unpricedEntryCount'),
      yield* createRow(t('report.summary.noCost'), 'uncostedEntryCount'),
    ],
    tableWidth,
  );
}

/** The first column holds names, and the others hold figures. */
function createTable(
  headers: string[],
  rows: TableRow[],
  tableWidth: number,
): Table {
  const columns = createColumns(
    headers.map((header, index): ColumnDefinition => ({
      header,
      kind: index === 0 ? 'text' : 'figure',
    })),
  );
  rows.forEach(row => widenColumns(columns, row));
  return { columns: fitColumns(columns, tableWidth), rows };
}
