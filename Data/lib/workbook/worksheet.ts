import { type Pages, splitIntoPages } from '../pages';
import { estimateWidth } from '../reports/measureText';
import {
  type CellKind,
  type CellValue,
  formatCell,
  formatTextCell,
} from './formatCell';
import { MAIN_NAMESPACE, STYLE_INDEXES, XML_DECLARATION } from './xlsxParts';
import type { ChunkedText } from './zipTextFiles';

// Excel's limit, less the header row.
const MAX_ROWS_PER_SHEET = 1_048_575;
const ROWS_PER_CHUNK = 40;
const COLUMN_LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const DEFAULT_COLUMN_WIDTH = 14;
const DIGITS_PER_EM = 2;

export interface SheetColumn<Row> {
  header: string;
  /** Aligns the header, and says what a number in this column is. */
  kind: CellKind;
  /** In digits. The column is at least as wide as its header. */
  width?: number;
  getValue: (row: Row) => CellValue;
}

export interface Worksheet extends ChunkedText {
  name: string;
}

/** Returns no sheet for no rows, and several past Excel's row limit. */
export function createSheets<Row>(
  name: string,
  rows: readonly Row[],
  columns: SheetColumn<NoInfer<Row>>[],
): Worksheet[] {
  return splitIntoPages(rows, MAX_ROWS_PER_SHEET).map((sheetRows, index) => {
    const batches = splitIntoPages(sheetRows, ROWS_PER_CHUNK);
    return {
      name: index === 0 ? name : `${name} ${index + 1}`,
      chunks: formatSheet(batches, columns),
      chunkCount: batches.length + 2,
    };
  });
}

function* formatSheet<Row>(
  batches: Pages<Row>,
  columns: SheetColumn<Row>[],
): Generator<string> {
  let rowNumber = 1;

  function formatRow(row: Row): string {
    rowNumber += 1;
    const cells = columns.map(({ kind, getValue }, index) =>
      formatCell(`${COLUMN_LETTERS[index]}${rowNumber}`, getValue(row), kind),
    );
    return `<row r="${rowNumber}">${cells.join('')}</row>`;
  }

  yield formatSheetStart(columns);
  for (const batch of batches) yield batch.map(formatRow).join('');
  yield '</sheetData><pageSetup orientation="landscape" fitToHeight="0"/></worksheet>';
}

function formatSheetStart<Row>(columns: SheetColumn<Row>[]): string {
  const widths = columns.map(
    ({ header, width = DEFAULT_COLUMN_WIDTH }, index) =>
      `<col min="${index + 1}" max="${index + 1}" width="${Math.max(width, Math.ceil(estimateWidth(header, DIGITS_PER_EM)))}" customWidth="1"/>`,
  );
  const headerCells = columns.map(({ header, kind }, index) =>
    formatTextCell(
      `${COLUMN_LETTERS[index]}1`,
      header,
      kind === 'text' ? STYLE_INDEXES.textHeader : STYLE_INDEXES.figureHeader,
    ),
  );
  return `${XML_DECLARATION}<worksheet xmlns="${MAIN_NAMESPACE}">
    <sheetPr><pageSetUpPr fitToPage="1"/></sheetPr>
    <sheetViews><sheetView workbookViewId="0">
      <pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>
    </sheetView></sheetViews>
    <cols>${widths.join('')}</cols>
    <sheetData><row r="1">${headerCells.join('')}</row>`;
}
