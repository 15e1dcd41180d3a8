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

/** The typical compressed size of a cell or a shared string. */
const COMPRESSED_VALUE_BYTES = 8;

/**
 * Formats and compresses the sheets one batch of rows at a time. The workbook
 * libraries build a whole sheet in memory, which blocks for seconds.
 *
 * Without a JIT, compression takes most of the time, so it starts only where
 * the rest of the file needs it to stay within `byteBudget`.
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
    yield* scaleProgress(
      addFile(path, text, () => byteBudget),
      0,
      0,
    );
  }

  const cellFormatter = createCellFormatter();
  const totalCellCount = sheets.reduce(
    (sum, sheet) => sum + sheet.cellCount,
    0,
  );
  const { sharedStrings } = cellFormatter;
  const getByteLimit = (remainingValueCount: number): number =>
    byteBudget - remainingValueCount * COMPRESSED_VALUE_BYTES;
  const getProgress = (cellCount: number): number =>
    (SHEETS_PROGRESS * cellCount) / totalCellCount;

  let writtenCount = 0;
  for (const [index, { cellCount, formatXml }] of sheets.entries()) {
    const job = addFile(
      getSheetPath(index),
      formatXml(cellFormatter),
      fraction =>
        getByteLimit(
          totalCellCount -
            writtenCount -
            fraction * cellCount +
            sharedStrings.length,
        ),
    );
    yield* scaleProgress(
      job,
      getProgress(writtenCount),
      getProgress(writtenCount + cellCount),
    );
    writtenCount += cellCount;
  }

  const job = addFile(
    SHARED_STRINGS_PATH,
    formatSharedStrings(sharedStrings),
    fraction => getByteLimit((1 - fraction) * sharedStrings.length),
  );
  yield* scaleProgress(job, SHEETS_PROGRESS, 1);
  return finishArchive();
}
