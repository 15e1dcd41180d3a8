import type { BatchJob } from '../../batchJob';
import {
  DEFAULT_ENCODING,
  EncodingError,
  type TextEncoding,
} from '../../tables/decodeText';
import {
  type EncodingSample,
  listEncodingSamples,
} from '../../tables/listEncodingSamples';
import { readTableFile, type TableFile } from '../../tables/readTableFile';
import { listFilledCells } from '../../tables/row';
import { createExcerpt } from './cleanCell';
import { isNamedHeader } from './columns/findHeader';
import type { ImportOptions } from './importOptions';
import { inspectSheets } from './inspectSheets';
import { inspectTable, type Table } from './table';

/** The part of an import that depends on no option but the encoding. */
export interface MasterFile {
  content: TableFile | EncodingError;
  /** Empty when the encoding is not in doubt. */
  encodingSamples: EncodingSample[];
}

export interface SheetSummary {
  /** The position among the workbook's visible sheets. */
  sheetIndex: number;
  name: string;
  /** The start of the first row that has several values. */
  sample: string;
}

/** Throws an `InputError` for a file that no encoding makes a table. */
export function* readMasterFile(
  bytes: Uint8Array,
  encoding: TextEncoding = DEFAULT_ENCODING,
): BatchJob<MasterFile> {
  let content: MasterFile['content'];
  try {
    content = yield* readTableFile(bytes, isNamedHeader, encoding);
    if (encoding === DEFAULT_ENCODING) return { content, encodingSamples: [] };
  } catch (error) {
    if (!(error instanceof EncodingError)) throw error;
    content = error;
  }
  return { content, encodingSamples: yield* listEncodingSamples(bytes) };
}

/** Lists the sheets that hold a table, which a sheet of notes does not. */
export function listDataSheets(file: TableFile): SheetSummary[] {
  if (file.kind === 'csv') return [];
  return file.sheets.flatMap(({ name, rows }, sheetIndex) => {
    const row = rows.find(({ cells }) => listFilledCells(cells).length > 1);
    if (!row) return [];
    const sample = createExcerpt(listFilledCells(row.cells).join(' · '));
    return { sheetIndex, name, sample };
  });
}

/** Returns null for a workbook that has no data sheet, or several and no `sheetIndexes`. */
export function* inspectFile(
  file: TableFile,
  { sheetIndexes, hasHeader }: ImportOptions,
): BatchJob<Table | null> {
  if (file.kind === 'csv') return yield* inspectTable(file, hasHeader);
  const indexes =
    sheetIndexes ?? listDataSheets(file).map(sheet => sheet.sheetIndex);
  if (!sheetIndexes && indexes.length !== 1) return null;
  return yield* inspectSheets(
    file.sheets.filter((_, index) => indexes.includes(index)),
    hasHeader,
  );
}
