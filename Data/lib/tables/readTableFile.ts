import type { BatchJob } from '../batchJob';
import { createMessage } from '../i18n/message';
import { InputError } from '../InputError';
import {
  type DecodedText,
  decodeText,
  DEFAULT_ENCODING,
  type TextEncoding,
} from './decodeText';
import { detectDelimiter, type HeaderPredicate } from './detectDelimiter';
import { checkFileSize } from './limits';
import { type CsvText, readCsvRows } from './readCsvRows';
import type { RowBatch } from './row';
import { readWorkbook, type Sheet, type Workbook } from './xlsx/readWorkbook';

export interface CsvFile extends DecodedText, CsvText {
  kind: 'csv';
}

export type TableFile = CsvFile | Workbook;

/** What holds one table. */
export type RowSource = CsvFile | Sheet;

const ZIP_SIGNATURE = 'PK\x03\x04';
const UNSUPPORTED_FORMATS = [
  // An .xls file, or an encrypted .xlsx.
  { signature: '\xd0\xcf\x11\xe0', name: 'legacyWorkbook' },
  { signature: '%PDF-', name: 'pdf' },
] as const;

const SHEET_ROWS_PER_BATCH = 250;

/**
 * Reads CSV text or an .xlsx workbook, as its content shows. `isHeaderRow`
 * helps to find the delimiter.
 * @throws InputError, or its subclass EncodingError
 */
export function* readTableFile(
  bytes: Uint8Array,
  isHeaderRow: HeaderPredicate,
  encoding: TextEncoding = DEFAULT_ENCODING,
): BatchJob<TableFile> {
  checkFileSize(bytes.length);
  const prefix = String.fromCharCode(...bytes.subarray(0, 8));
  if (prefix.startsWith(ZIP_SIGNATURE)) return yield* readWorkbook(bytes);
  const format = UNSUPPORTED_FORMATS.find(({ signature }) =>
    prefix.startsWith(signature),
  );
  if (format) {
    throw new InputError(createMessage(`masterImport.file.${format.name}`));
  }
  const decodedText = yield* decodeText(bytes, encoding);
  yield 1;
  const delimiter = detectDelimiter(decodedText.text, isHeaderRow);
  return { kind: 'csv', ...decodedText, delimiter, firstChunks: [] };
}

/** Reads the rows in batches that are small enough for one step of a `BatchJob`. */
export function* readRowBatches(
  source: RowSource,
): Generator<RowBatch, void, void> {
  if (source.kind === 'csv') {
    yield* readCsvRows(source);
    return;
  }
  const { rows } = source;
  for (let start = 0; start < rows.length; start += SHEET_ROWS_PER_BATCH) {
    yield {
      rows: rows.slice(start, start + SHEET_ROWS_PER_BATCH),
      progress: start / rows.length,
    };
  }
}
