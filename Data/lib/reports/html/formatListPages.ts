import type { BatchJob } from '../../batchJob';
import { forEachInBatches, mapInBatches } from '../../exports/rowBatches';
import type { Localizer } from '../../i18n/localizer';
import {
  getKnownCost,
  getPricedAmount,
  type Totals,
} from '../../totals/totals';
import { describeProduct } from '../../valuation/describeProduct';
import { type Amount, roundAmount } from '../../valuation/money';
import { escapeMarkup } from '../escapeMarkup';
import { calculateUnitCost, getQuantityUnit } from '../reportFields';
import type { ProductRow, ReportModel } from '../reportModel';
import type { PageBody } from './pageTemplate';
import { BLOCK_SPACING, BODY_TEXT } from './reportStyles';
import {
  type ColumnDefinition,
  createColumns,
  estimateRowHeight,
  estimateTableHeight,
  fitColumns,
  formatTable,
  type TableColumn,
  type TableRow,
  widenColumns,
} from './reportTable';

interface ListLine extends TableRow {
  /** Rounded as it is printed, so that a page's lines sum to its total. */
  amount: Amount;
}

const CLOSING_LINE_HEIGHT = BLOCK_SPACING + BODY_TEXT.lineHeight;

/** Returns the body of each page of the full list, which has a line per product. */
export function* formatListPages(
  model: ReportModel,
  localizer: Localizer,
  { width, laterPageHeight }: PageBody,
): BatchJob<string[]> {
  const { t } = localizer;
  const naturalColumns = createColumns(defineColumns(model, localizer));
  const lines = yield* mapInBatches(model.products, (row, index) => {
    const line = createLine(model, localizer, row, index + 1);
    widenColumns(naturalColumns, line);
    return line;
  });
  const closingRows = createClosingRows(model, localizer, lines);
  closingRows.forEach(row => widenColumns(naturalColumns, row));
  const columns = fitColumns(naturalColumns, width);

  const createPageTotalRow = (pageLines: ListLine[]): TableRow =>
    createTotalRow(
      t('report.list.pageTotal'),
      localizer.formatAmount(sumAmounts(pageLines)),
    );
  const getFreeHeight = (rows: TableRow[]): number =>
    laterPageHeight -
    estimateTableHeight({ columns, rows: [createPageTotalRow([]), ...rows] });
  const pages = yield* paginateLines(
    lines,
    columns,
    getFreeHeight([]),
    getFreeHeight(closingRows) - CLOSING_LINE_HEIGHT,
  );

  const closingLine = t('report.list.closingLine', {
    lineNumber: lines.length,
  });
  const bodies: string[] = [];
  for (const pageLines of pages) {
    const rows = [...pageLines, createPageTotalRow(pageLines)];
    bodies.push(
      pageLines === pages.at(-1)
        ? `${formatTable({ columns, rows: [...rows, ...closingRows] })}<p>${escapeMarkup(closingLine)}</p>`
        : formatTable({ columns, rows }),
    );
    yield bodies.length / pages.length;
  }
  return bodies;
}

/** The last page has at least one line, so the closing rows are never orphaned. */
function* paginateLines(
  lines: ListLine[],
  columns: TableColumn[],
  pageHeight: number,
  lastPageHeight: number,
): BatchJob<ListLine[][]> {
  const pages: ListLine[][] = [];
  let usedHeight = Infinity;
  yield* forEachInBatches(lines, line => {
    const height = estimateRowHeight(columns, line);
    const maxHeight = line === lines.at(-1) ? lastPageHeight : pageHeight;
    if (usedHeight + height > maxHeight) {
      pages.push([]);
      usedHeight = 0;
    }
    pages.at(-1)?.push(line);
    usedHeight += height;
  });
  return pages;
}

function defineColumns(
  { settings }: ReportModel,
  { t }: Localizer,
): ColumnDefinition[] {
  const valueHeaders =
    settings.listBasis === 'cost'
      ? [t('report.columns.unitCost'), t('report.columns.amountAtCost')]
      : [t('report.columns.unitPrice'), t('report.columns.amountAtRetail')];
  return [
    { header: t('report.columns.lineNumber'), kind: 'label' },
    { header: t('common.code'), kind: 'label' },
    { header: t('common.description'), kind: 'text' },
    { header: t('common.unit'), kind: 'label' },
    ...[t('common.quantity'), ...valueHeaders].map(
      (header): ColumnDefinition => ({ header, kind: 'figure' }),
    ),
  ];
}

function createLine(
  model: ReportModel,
  { t, formatText, formatNumber, formatPrice, formatAmount }: Localizer,
  { code, product, quantity, summary }: ProductRow,
  lineNumber: number,
): ListLine {
  const amount = getListedAmount(model, summary.totals);
  return {
    amount: amount ?? 0n,
    cells: [
      String(lineNumber),
      code,
      product.source === 'unknown'
        ? t('common.unknownItem')
        : formatText(describeProduct(product)),
      getQuantityUnit(product),
      formatNumber(quantity),
      formatPrice(
        model.settings.listBasis === 'cost'
          ? calculateUnitCost(model.catalog, product)
          : product.unitPrice,
      ),
      formatAmount(amount),
    ],
  };
}

function createClosingRows(
  model: ReportModel,
  { t, formatAmount }: Localizer,
  lines: ListLine[],
): TableRow[] {
  const totalAmount = getListedAmount(model, model.totals);
  const totalRow = createTotalRow(
    model.settings.listBasis === 'cost'
      ? t('report.totalAtCost')
      : t('report.totalAtRetail'),
    formatAmount(totalAmount),
  );
  const lineAmount = sumAmounts(lines);
  const difference = (totalAmount ?? 0n) - lineAmount;
  if (difference === 0n) return [totalRow];
  return [
    createTotalRow(t('report.list.lineTotal'), formatAmount(lineAmount)),
    createTotalRow(t('report.roundingDifference'), formatAmount(difference)),
    totalRow,
  ];
}

function createTotalRow(label: string, amountText: string): TableRow {
  return { cells: ['', '', label, '', '', '', amountText], isTotal: true };
}

function getListedAmount(
  { settings, catalog }: ReportModel,
  totals: Totals,
): Amount | null {
  const amount =
    settings.listBasis === 'cost'
      ? getKnownCost(totals)
      : getPricedAmount(totals);
  return amount === null ? null : roundAmount(amount, catalog.currencyDecimals);
}

function sumAmounts(lines: ListLine[]): Amount {
  return lines.reduce((sum, line) => sum + line.amount, 0n);
}
