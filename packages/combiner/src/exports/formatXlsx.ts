import { constants, deflateRawSync } from 'node:zlib';
import { Zip, ZipPassThrough } from 'fflate';

import type { BatchJob } from '@shelftally/data/batchJob';
import { splitIntoPages } from '@shelftally/data/pages';

import {
  createWorkbookParts,
  escapeText,
  getSheetPath,
  MAIN_NAMESPACE,
  STYLE_INDEXES,
  XML_DECLARATION,
} from './xlsxParts';

// Excel's limit, less the header row.
const MAX_ROWS_PER_SHEET = 1_048_575;
const ROWS_PER_BATCH = 1000;
const ZIP_DEFLATE_METHOD = 8;
const COLUMN_LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

export interface Column<Row> {
  header: string;
  /** In characters. */
  width: number;
  style: keyof typeof STYLE_INDEXES;
  /** A string is stored as text, never as a formula or a number. */
  getValue: (row: Row) => string | number | null;
}

export interface Sheet {
  name: string;
  xmlChunks: Iterable<string>;
}

/** Replaces fflate's JavaScript deflate, which is slower than Node's zlib. */
class ZlibZipEntry extends ZipPassThrough {
  override compression = ZIP_DEFLATE_METHOD;

  protected override process(chunk: Uint8Array, isFinal: boolean): void {
    // Z_SYNC_FLUSH ends on a byte boundary, so the chunks form one stream.
    const finishFlush = isFinal ? constants.Z_FINISH : constants.Z_SYNC_FLUSH;
    const bytes = deflateRawSync(chunk, { level: 1, finishFlush });
    this.ondata(null, bytes, isFinal);
  }
}

/**
 * Compresses the sheets one batch of rows at a time. Building a large count's
 * sheet in memory, as the workbook libraries do, would block uploads meanwhile.
 */
export function* formatXlsx(sheets: Sheet[]): BatchJob<Buffer> {
  const archiveChunks: Uint8Array[] = [];
  const archive = new Zip((error, chunk) => {
    if (error) throw error;
    archiveChunks.push(chunk);
  });

  function* addPart(path: string, xmlChunks: Iterable<string>): BatchJob<void> {
    const part = new ZlibZipEntry(path);
    archive.add(part);
    part.push(Buffer.from(XML_DECLARATION));
    for (const chunk of xmlChunks) {
      part.push(Buffer.from(chunk));
      yield 0;
    }
    part.push(new Uint8Array(), true);
  }

  const parts = createWorkbookParts(sheets.map(sheet => sheet.name));
  for (const [path, xml] of Object.entries(parts)) yield* addPart(path, [xml]);
  for (const [index, sheet] of sheets.entries()) {
    yield* addPart(getSheetPath(index), sheet.xmlChunks);
  }
  archive.end();
  return Buffer.concat(archiveChunks);
}

/** Returns no sheet for no rows, and several past Excel's row limit. */
export function createSheets<Row>(
  name: string,
  rows: Row[],
  columns: Column<NoInfer<Row>>[],
): Sheet[] {
  return splitIntoPages(rows, MAX_ROWS_PER_SHEET).map((page, index) => ({
    name: index === 0 ? name : `${name} ${index + 1}`,
    xmlChunks: formatSheet(page, columns),
  }));
}

function* formatSheet<Row>(
  rows: readonly Row[],
  columns: Column<Row>[],
): Generator<string> {
  const widths = columns.map(
    ({ width }, index) =>
      `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`,
  );
  const headerColumns = columns.map((column): Column<null> => ({
    ...column,
    style: 'header',
    getValue: () => column.header,
  }));
  let rowNumber = 1;
  yield `<worksheet xmlns="${MAIN_NAMESPACE}">
    <sheetViews><sheetView workbookViewId="0">
      <pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>
    </sheetView></sheetViews>
    <cols>${widths.join('')}</cols>
    <sheetData>${formatRow(null, rowNumber, headerColumns)}`;
  for (const batch of splitIntoPages(rows, ROWS_PER_BATCH)) {
    yield batch.map(row => formatRow(row, ++rowNumber, columns)).join('');
  }
  yield '</sheetData></worksheet>';
}

function formatRow<Row>(
  row: Row,
  rowNumber: number,
  columns: Column<Row>[],
): string {
  const cells = columns.map(({ style, getValue }, index) => {
    const value = getValue(row);
    if (value === null || value === '') return '';
    const attributes = `r="${COLUMN_LETTERS[index]}${rowNumber}" s="${STYLE_INDEXES[style]}"`;
    return typeof value === 'number'
      ? `<c ${attributes}><v>${value}</v></c>`
      : `<c ${attributes} t="inlineStr"><is><t>${escapeText(value)}</t></is></c>`;
  });
  return `<row r="${rowNumber}">${cells.join('')}</row>`;
}
