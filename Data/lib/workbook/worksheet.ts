import { type Pages, splitIntoPages } from '../pages';
import { estimateWidth } from '../reports/measureText';
import type { CellFormatter, CellKind, CellValue } from './createCellFormatter';
import type { ChunkedText } from './createZipWriter';
import { MAIN_NAMESPACE, XML_DECLARATION } from './xlsxParts';

// Excel's limit, less the header row.
const MAX_ROWS_PER_SHEET = 1_048_575;
const ROWS_PER_CHUNK = 60;
const DEFAULT_COLUMN_WIDTH = 14;
const DIGITS_PER_EM = 2;
const COLUMN_LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

export interface SheetColumn<Row> {
  header: string;
  /** Aligns the header, and says what a number in this column is. */
  kind: CellKind;
  /** In digits. The column is at least as wide as its header. */
  width?: number;
  getValue: (row: Row) => CellValue;
}

export interface Worksheet {
  name: string;
  cellCount: number;
  formatXml: (cellFormatter: CellFormatter) => ChunkedText;
}

/** Returns no sheet for no rows, and several past Excel's row limit. */
export function createSheets<Row>(
  name: string,
  rows: readonly Row[],
  columns: SheetColumn<NoInfer<Row>>[],
): Worksheet[] {
  return createLazySheets<Row, Row>(name, rows, row => row, columns);
}

/** Like `createSheets`, but a row exists only while it is written. */
export function createLazySheets<Source, Row>(
  name: string,
  sources: readonly Source[],
  createRow: (source: Source) => Row,
  columns: SheetColumn<NoInfer<Row>>[],
): Worksheet[] {
  return splitIntoPages(sources, MAX_ROWS_PER_SHEET).map((sheetRows, index) => {
    const batches = splitIntoPages(sheetRows, ROWS_PER_CHUNK);
    return {
      name: index === 0 ? name : `${name} ${index + 1}`,
      cellCount: sheetRows.length * columns.length,
      formatXml: cellFormatter => ({
        chunks: formatSheet(batches, createRow, columns, cellFormatter),
        chunkCount: batches.length + 2,
      }),
    };
  });
}

function* formatSheet<Source, Row>(
  batches: Pages<Source>,
  createRow: (source: Source) => Row,
  columns: SheetColumn<Row>[],
  { formatCell, formatHeaderCell }: CellFormatter,
): Generator<string> {
  // A reference, such as `B7`, is optional in ECMA-376, but some viewers show no cell that lacks it.
  const tagStarts = columns.map((_, index) => `<c r="${COLUMN_LETTERS[index]}`);
  let rowNumber = 0;

  function formatRow(cells: string[]): string {
    rowNumber += 1;
    const referenceEnd = `${rowNumber}"`;
    const xml = cells.reduce(
      (text, cell, index) =>
        cell ? text + tagStarts[index] + referenceEnd + cell : text,
      `<row r="${referenceEnd}>`,
    );
    return `${xml}</row>`;
  }

  function formatDataRow(source: Source): string {
    const row = createRow(source);
    return formatRow(
      columns.map(({ kind, getValue }) => formatCell(getValue(row), kind)),
    );
  }

  yield (
    formatSheetStart(columns) +
    formatRow(columns.map(({ header, kind }) => formatHeaderCell(header, kind)))
  );
  for (const batch of batches) yield batch.map(formatDataRow).join('');
  yield '</sheetData><pageSetup orientation="landscape" fitToHeight="0"/></worksheet>';
}

function formatSheetStart<Row>(columns: SheetColumn<Row>[]): string {
  const widths = columns.map(
    ({ header, width = DEFAULT_COLUMN_WIDTH }, index) =>
      `<col min="${index + 1}" max="${index + 1}" width="${Math.max(width, Math.ceil(estimateWidth(header, DIGITS_PER_EM)))}" customWidth="1"/>`,
  );
  return `${XML_DECLARATION}<worksheet xmlns="${MAIN_NAMESPACE}">
    <sheetPr><pageSetUpPr fitToPage="1"/></sheetPr>
    <sheetViews><sheetView workbookViewId="0">
      <pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>
    </sheetView></sheetViews>
    <cols>${widths.join('')}</cols>
    <sheetData>`;
}
