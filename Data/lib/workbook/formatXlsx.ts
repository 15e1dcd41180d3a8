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

/**
 * Formats and compresses the sheets one batch of rows at a time. The workbook
 * libraries build a whole sheet in memory, which blocks for seconds.
 */
export function* formatXlsx(
  sheets: Worksheet[],
  currencyDecimals: number,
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
  const totalRowCount = sheets.reduce((sum, sheet) => sum + sheet.rowCount, 0);
  let progress = 0;
  for (const [index, { rowCount, formatXml }] of sheets.entries()) {
    const startProgress = progress;
    progress += (SHEETS_PROGRESS * rowCount) / totalRowCount;
    const job = addFile(getSheetPath(index), formatXml(cellFormatter));
    yield* scaleProgress(job, startProgress, progress);
  }

  const strings = formatSharedStrings(cellFormatter.sharedStrings);
  yield* scaleProgress(addFile(SHARED_STRINGS_PATH, strings), progress, 1);
  return finishArchive();
}
