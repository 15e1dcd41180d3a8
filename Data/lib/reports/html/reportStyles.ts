import { PAPER_DIMENSIONS, type PaperSize } from '../reportSettings';

// Every length is in points. The stylesheet and the pagination share them.

interface Size {
  width: number;
  height: number;
}

const PAGE_MARGIN = 40;

export const BODY_TEXT = { fontSize: 8, lineHeight: 10.5 };
export const DETAIL_TEXT = { fontSize: 10, lineHeight: 13.5 };
export const CELL_PADDING = 6;
/** A row's vertical padding and its border. */
export const ROW_SPACING = 2.25;
export const BLOCK_SPACING = 12;
export const COLUMN_GAP = 20;
export const PAGE_NUMBER_WIDTH = 110;
export const TITLE_HEIGHT = 24;
export const TILE_HEIGHT = 42;
export const SIGNATURE_HEIGHT = 42;
/** The padding and border on each side of the trial notice. */
export const NOTICE_INSET = 6;

export function getContentSize(paperSize: PaperSize): Size {
  const { width, height } = PAPER_DIMENSIONS[paperSize];
  return { width: width - 2 * PAGE_MARGIN, height: height - 2 * PAGE_MARGIN };
}

/**
 * A page has the paper's width, because iOS scales the content to fit it. It
 * ends at the bottom margin, which absorbs any underestimate of the text.
 */
export function formatStylesheet(paperSize: PaperSize): string {
  const { width, height } = PAPER_DIMENSIONS[paperSize];
  return `
@page { size: ${paperSize}; margin: 0; }
* { box-sizing: border-box; margin: 0; }
html { -webkit-text-size-adjust: none; }
body {
  color: #000;
  font: ${BODY_TEXT.fontSize}pt/${BODY_TEXT.lineHeight}pt Helvetica, Arial, Roboto, sans-serif;
  overflow-wrap: anywhere;
}
.page {
  display: flex;
  flex-direction: column;
  gap: ${BLOCK_SPACING}pt;
  width: ${width}pt;
  min-height: ${height - PAGE_MARGIN}pt;
  padding: ${PAGE_MARGIN}pt ${PAGE_MARGIN}pt 0;
  background: #fff;
}
.page + .page { page-break-before: always; }
header { display: flex; align-items: baseline; }
header > :first-child { flex: 1; }
h1 { font-size: 19pt; line-height: ${TITLE_HEIGHT}pt; }
.page-number { width: ${PAGE_NUMBER_WIDTH}pt; text-align: right; }
.notice, dd { font-size: ${DETAIL_TEXT.fontSize}pt; line-height: ${DETAIL_TEXT.lineHeight}pt; }
.notice { padding: ${NOTICE_INSET - 1.5}pt; border: 1.5pt solid; color: #9a5200; }
dt, .signature { color: #444; }
dd:empty { height: ${DETAIL_TEXT.lineHeight}pt; border-bottom: 0.75pt solid #bbb; }
.columns { display: flex; gap: ${COLUMN_GAP}pt; }
.columns > * { flex: 1; min-width: 0; }
.tiles { display: flex; height: ${TILE_HEIGHT}pt; border: solid; border-width: 1.5pt 0 0.75pt; }
.tiles > * { flex: auto; padding: 5pt ${CELL_PADDING}pt 0 0; white-space: nowrap; }
.tiles dd { font-size: 15pt; line-height: 20pt; font-weight: bold; }
table { width: 100%; border-spacing: 0; table-layout: fixed; }
table + table { margin-top: ${BLOCK_SPACING}pt; }
th, td {
  padding: 0.75pt ${CELL_PADDING}pt 0.75pt 0;
  border-bottom: 0.75pt solid #ddd;
  text-align: left;
  vertical-align: top;
}
th { border-color: #000; vertical-align: bottom; }
.figure { padding-right: 0; padding-left: ${CELL_PADDING}pt; text-align: right; }
td.figure { white-space: nowrap; }
.total td { border-color: #000; font-weight: bold; }
footer { margin-top: auto; }
.signature { display: flex; align-items: flex-end; gap: ${COLUMN_GAP}pt; height: ${SIGNATURE_HEIGHT}pt; }
.signature > * { flex: 2; padding-top: 1.5pt; border-top: 0.75pt solid #000; }
.signature > :last-child { flex: 1; }
@media screen {
  html { background: #8e8e93; }
  .page {
    min-height: ${height}pt;
    margin: ${BLOCK_SPACING}pt auto;
    padding-bottom: ${PAGE_MARGIN}pt;
    content-visibility: auto;
  }
}`;
}
