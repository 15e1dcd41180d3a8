import Papa from 'papaparse';

import type { BatchJob } from '../batchJob';
import { createMessage } from '../i18n/message';
import { InputError } from '../InputError';
import { isNamedHeader } from '../item-master/import/columns/findHeader';
import { EncodingError, findEncoding } from '../tables/decodeText';
import { listEncodingSamples } from '../tables/listEncodingSamples';
import {
  type CsvFile,
  readRowBatches,
  readTableFile,
  type RowSource,
  type TableFile,
} from '../tables/readTableFile';
import { isBlankCell, isBlankRow, type Row } from '../tables/row';
import type { Questionnaire } from './posQuestions';
import {
  isShopifyAvailableHeader,
  isShopifyProductHeader,
  type RecognizedLayout,
  recognizeLayout,
} from './recognizeLayout';

export interface PosTable {
  source: RowSource;
  /** Null when the file is not of a known POS. */
  layout: RecognizedLayout | null;
  /** In a file with no header, this is a row of data. */
  header: Row;
  sampleRow: Row | undefined;
}

const HEADER_SEARCH_ROW_COUNT = 20;

/**
 * Returns null while a question about the encoding or the sheet is open.
 * @throws InputError when `bytes` holds no table that can be filled in.
 */
export function* readPosTable(
  bytes: Uint8Array,
  questionnaire: Questionnaire,
): BatchJob<PosTable | null> {
  const file = yield* readInChosenEncoding(bytes, questionnaire);
  if (!file) return null;
  const sources = file.kind === 'csv' ? [file] : file.sheets;
  const tables = sources.flatMap(source => findTable(source) ?? []);
  if (tables.length === 0) {
    throw new InputError(createMessage('posFile.errors.noTable'));
  }
  const table = askSheet(tables, questionnaire);
  if (table && isShopifyProductHeader(table.header.cells)) {
    throw new InputError(createMessage('posFile.errors.shopifyProducts'));
  }
  if (table && isShopifyAvailableHeader(table.header.cells)) {
    throw new InputError(createMessage('posFile.errors.shopifyAvailable'));
  }
  return table;
}

function* readInChosenEncoding(
  bytes: Uint8Array,
  { addQuestion }: Questionnaire,
): BatchJob<TableFile | null> {
  try {
    return yield* readTableFile(bytes, isAnyHeader);
  } catch (error) {
    if (!(error instanceof EncodingError)) throw error;
  }
  const samples = yield* listEncodingSamples(bytes);
  const encoding = addQuestion(
    'encoding',
    samples.map(({ encoding: value, sample }) => ({
      value,
      label: createMessage(`masterImport.encodings.${value}`),
      sample,
    })),
  );
  return encoding === null
    ? null
    : yield* readTableFile(bytes, isAnyHeader, findEncoding(encoding));
}

/** A workbook can have a sheet of notes, or a sheet per location. */
function askSheet(
  allTables: PosTable[],
  { addQuestion }: Questionnaire,
): PosTable | null {
  const recognizedTables = allTables.filter(({ layout }) => layout);
  const tables = recognizedTables.length > 0 ? recognizedTables : allTables;
  const options = tables.flatMap(({ source }, index) =>
    source.kind === 'sheet' ? { value: String(index), label: source.name } : [],
  );
  const tableIndex = options.length > 1 ? addQuestion('sheet', options) : 0;
  return tableIndex === null ? null : (tables[Number(tableIndex)] ?? null);
}

function isAnyHeader(cells: string[]): boolean {
  return isKnownHeader(cells) || isNamedHeader(cells);
}

function isKnownHeader(cells: string[]): boolean {
  return (
    recognizeLayout(cells) !== null ||
    isShopifyProductHeader(cells) ||
    isShopifyAvailableHeader(cells)
  );
}

function findTable(source: RowSource): PosTable | null {
  const rows: Row[] = [];
  for (const batch of readRowBatches(source)) {
    rows.push(...batch.rows.slice(0, HEADER_SEARCH_ROW_COUNT));
    if (rows.length >= HEADER_SEARCH_ROW_COUNT) break;
  }
  const header =
    rows.find(row => isKnownHeader(row.cells)) ?? findFirstFullRow(rows);
  if (!header) return null;
  return {
    source,
    layout: recognizeLayout(header.cells),
    header,
    sampleRow: rows.find(row => row.line > header.line && !isBlankRow(row)),
  };
}

/** Skips a title, which is narrower than most rows. A table has at least two columns. */
function findFirstFullRow(rows: Row[]): Row | undefined {
  const getWidth = ({ cells }: Row): number =>
    cells.map(isBlankCell).lastIndexOf(false) + 1;
  const widths = rows
    .map(getWidth)
    .filter(width => width >= 2)
    .sort((first, second) => first - second);
  const medianWidth = widths[Math.floor((widths.length - 1) / 2)] ?? Infinity;
  return rows.find(row => getWidth(row) >= medianWidth);
}

/**
 * Calls `handleRow` for every row. `getText` returns the row as CSV without its
 * line ending: for a CSV file, exactly the text that the file has.
 */
export function* forEachPosRow(
  { source, header }: PosTable,
  handleRow: (row: Row, getText: () => string) => void,
): BatchJob<void> {
  const readText = source.kind === 'csv' ? createTextReader(source) : null;
  for (const { rows, progress } of readRowBatches(source)) {
    for (const row of rows) {
      if (readText) {
        const text = readText(row);
        handleRow(row, () => text);
      } else {
        handleRow(row, () => formatSheetRow(row, header.cells.length));
      }
    }
    yield progress;
  }
}

/** The reader must receive every row of the file, in order. */
function createTextReader({ text }: CsvFile): (row: Row) => string {
  // A match of the whole line is faster than a search for its end.
  const linePattern = /[^\r\n]*/y;
  return ({ cells, isMultiline }) => {
    const start = linePattern.lastIndex;
    const lineCount = isMultiline ? cells.join('').split('\n').length : 1;
    let end = start;
    for (let index = 0; index < lineCount; index++) {
      end = linePattern.test(text) ? linePattern.lastIndex : text.length;
      linePattern.lastIndex = end + (text.startsWith('\r\n', end) ? 2 : 1);
    }
    return text.slice(start, end);
  };
}

/** A sheet omits a row's trailing empty cells, and its text can start with `=`. */
function formatSheetRow({ cells }: Row, columnCount: number): string {
  const length = Math.max(cells.length, columnCount);
  return Papa.unparse(
    [Array.from({ length }, (_, index) => cells[index] ?? '')],
    { escapeFormulae: /^=/ },
  );
}
