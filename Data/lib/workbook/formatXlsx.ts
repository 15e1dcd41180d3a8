import type { BatchJob } from '../batchJob';
import { scaleProgress } from '../tables/scaleProgress';
import { createCellFormatter } from './createCellFormatter';
import { createZipWriter } from './createZipWriter';
import { formatSharedStrings } from './formatSharedStrings';
import type { Worksheet } from './worksheet';
import {
  createWorkbookParts,
  getSheetPath,
  SHARED_STRINGS_PATH,
  XML_DECLARATION,
} from './xlsxParts';

/** The sheets' share of the time. The shared strings take the rest. */
const SHEETS_PROGRESS = 0.85;

// The typical size of a cell in the file, with its share of the shared strings.
const COMPRESSED_CELL_BYTES = 8;
const UNCOMPRESSED_CELL_BYTES = 34;

/**
 * Formats and compresses the sheets one batch of rows at a time. The workbook
 * libraries build a whole sheet in memory, which blocks for seconds.
 *
 * Without a JIT, compression takes most of the time, so a sheet is left
 * uncompressed when the file's estimated size stays within `byteBudget`.
 */
export function* formatXlsx(
  sheets: Worksheet[],
  currencyDecimals: number,
  byteBudget = 0,
): BatchJob<Uint8Array[]> {
  const { addFile, finishArchive } = createZipWriter();
  const parts = createWorkbookParts(
    sheets.map(sheet => sheet.name),
    currencyDecimals,
  );
  for (const [path, xml] of Object.entries(parts)) {
    const text = { chunks: [XML_DECLARATION + xml], chunkCount: 1 };
    yield* scaleProgress(addFile(path, text), 0, 0);
  }

  const cellFormatter = createCellFormatter();
  const totalCellCount = sheets.reduce(
    (sum, sheet) => sum + sheet.cellCount,
    0,
  );
  let spareBytes = byteBudget - totalCellCount * COMPRESSED_CELL_BYTES;
  let progress = 0;
  for (const [index, { cellCount, formatXml }] of sheets.entries()) {
    const extraBytes =
      cellCount * (UNCOMPRESSED_CELL_BYTES - COMPRESSED_CELL_BYTES);
    const isCompressed = extraBytes > spareBytes;
    if (!isCompressed) spareBytes -= extraBytes;
    const job = addFile(
      getSheetPath(index),
      formatXml(cellFormatter),
      isCompressed,
    );
    const startProgress = progress;
    progress += (SHEETS_PROGRESS * cellCount) / totalCellCount;
    yield* scaleProgress(job, startProgress, progress);
  }

  const strings = formatSharedStrings(cellFormatter.sharedStrings);
  yield* scaleProgress(addFile(SHARED_STRINGS_PATH, strings), progress, 1);
  return finishArchive();
}
