import type { BatchJob } from '../../batchJob';
import type { Localizer } from '../../i18n/localizer';
import { type Pages, splitIntoPages } from '../../pages';
import { getKnownCost, getPricedAmount } from '../../totals/totals';
import { escapeMarkup } from '../escapeMarkup';
import { estimateLineCount } from '../measureText';
import { listReportDetails, type ReportDetail } from '../reportFields';
import type { ReportModel } from '../reportModel';
import { flowTables, type Frame } from './flowTables';
import type { Block, PageBody } from './pageTemplate';
import {
  BLOCK_SPACING,
  BODY_TEXT,
  COLUMN_GAP,
  DETAIL_TEXT,
  SIGNATURE_HEIGHT,
  TILE_HEIGHT,
} from './reportStyles';
import { estimateTableHeight, formatTable, type Table } from './reportTable';
import { createTotalsTables, createUnvaluedTable } from './summaryTables';

/** The two-column layout needs this width for its name column, in points. */
const MIN_NAME_WIDTH = 60;

/**
 * Returns the body of the signature page, then those of the pages onto which its
 * tables overflow.
 */
export function* formatSummaryPages(
  model: ReportModel,
  localizer: Localizer,
  body: PageBody,
): BatchJob<string[]> {
  const unvaluedTable = yield* createUnvaluedTable(
    model,
    localizer,
    body.width,
  );
  const blocks = [
    ...createDetailBlocks(listReportDetails(model, localizer), body.width),
    createTileBlock(model, localizer),
    {
      html: formatTable(unvaluedTable),
      height: estimateTableHeight(unvaluedTable),
    },
  ];
  const footerHeight = BODY_TEXT.lineHeight + 2 * SIGNATURE_HEIGHT;
  const firstPageHeight = blocks.reduce(
    (freeHeight, { height }) => freeHeight - height - BLOCK_SPACING,
    body.firstPageHeight - footerHeight - BLOCK_SPACING,
  );

  const [firstTables, ...laterTables] = formatTablePages(model, localizer, {
    ...body,
    firstPageHeight,
  });
  const firstPage = [
    ...blocks.map(block => block.html),
    firstTables,
    formatFooter(localizer, laterTables.length > 0),
  ];
  return [firstPage.join(''), ...laterTables];
}

/** Uses the layout with the fewest pages. A tie goes to the least dense. */
function formatTablePages(
  model: ReportModel,
  localizer: Localizer,
  { width, firstPageHeight, laterPageHeight }: PageBody,
): string[] {
  function paginateTables(
    tables: Table[],
    columnCount: number,
    isSplitAllowed: boolean,
  ): Pages<Frame> {
    const frames = flowTables(
      tables,
      index => (index < columnCount ? firstPageHeight : laterPageHeight),
      isSplitAllowed,
    );
    return splitIntoPages(frames, columnCount);
  }

  const wideTables = createTotalsTables(model, localizer, width);
  const narrowTables = createTotalsTables(
    model,
    localizer,
    getColumnWidth(width, 2),
  );
  const layouts = [paginateTables(wideTables, 1, true)];
  if (
    narrowTables.every(
      ({ columns }) => (columns[0]?.width ?? 0) >= MIN_NAME_WIDTH,
    )
  ) {
    layouts.push(
      paginateTables(narrowTables, 2, false),
      paginateTables(narrowTables, 2, true),
    );
  }
  const pages = layouts.reduce((best, next) =>
    next.length < best.length ? next : best,
  );
  const columnCount = pages[0]?.length ?? 1;
  return pages.map(frames => {
    const columns = Array.from(
      { length: columnCount },
      (_, index) =>
        `<div>${(frames[index] ?? []).map(formatTable).join('')}</div>`,
    );
    return `<div class="columns">${columns.join('')}</div>`;
  });
}

function getColumnWidth(pageWidth: number, columnCount: number): number {
  return (pageWidth + COLUMN_GAP) / columnCount - COLUMN_GAP;
}

function createDetailBlocks(details: ReportDetail[], width: number): Block[] {
  const { fontSize, lineHeight } = DETAIL_TEXT;
  return splitIntoPages(details, 2).map(pair => {
    const lineCounts = pair.map(({ value }) =>
      estimateLineCount(value, fontSize, getColumnWidth(width, 2)),
    );
    return {
      html: `<dl class="columns">${pair.map(formatDetail).join('')}</dl>`,
      height: BODY_TEXT.lineHeight + Math.max(...lineCounts) * lineHeight,
    };
  });
}

function createTileBlock(
  { totals }: ReportModel,
  { t, formatAmount, formatNumber }: Localizer,
): Block {
  const tiles = [
    {
      label: t('report.totalAtRetail'),
      value: formatAmount(getPricedAmount(totals)),
    },
    {
      label: t('report.totalAtCost'),
      value: formatAmount(getKnownCost(totals)),
    },
    { label: t('common.quantity'), value: formatNumber(totals.quantity) },
  ];
  return {
    html: `<dl class="tiles">${tiles.map(formatDetail).join('')}</dl>`,
    height: TILE_HEIGHT,
  };
}

function formatDetail({ label, value }: ReportDetail): string {
  return `<div><dt>${escapeMarkup(label)}</dt><dd>${escapeMarkup(value)}</dd></div>`;
}

function formatFooter({ t }: Localizer, isContinued: boolean): string {
  const note = isContinued ? t('report.summary.continued') : '';
  const signatures = [
    t('report.summary.counterName'),
    t('report.summary.storeRepresentativeName'),
  ].map(nameLabel => {
    const fields = [
      nameLabel,
      t('report.summary.signature'),
      t('report.summary.signatureDate'),
    ].map(label => `<span>${escapeMarkup(label)}</span>`);
    return `<div class="signature">${fields.join('')}</div>`;
  });
  return `<footer><p>${escapeMarkup(note)}</p>${signatures.join('')}</footer>`;
}
