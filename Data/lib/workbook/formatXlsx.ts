import type { BatchJob } from '../batchJob';
import type { Worksheet } from './worksheet';
import {
  createWorkbookParts,
  getSheetPath,
  XML_DECLARATION,
} from './xlsxParts';
import { zipTextFiles } from './zipTextFiles';

/**
 * Formats and compresses the sheets one batch of rows at a time. The workbook
 * libraries build a whole sheet in memory, which blocks for seconds.
 */
export function formatXlsx(
  sheets: Worksheet[],
  currencyDecimals: number,
): BatchJob<Uint8Array[]> {
  const parts = createWorkbookParts(
    sheets.map(sheet => sheet.name),
    currencyDecimals,
  );
  return zipTextFiles([
    ...Object.entries(parts).map(([path, xml]) => ({
      path,
      chunks: [XML_DECLARATION + xml],
      chunkCount: 1,
    })),
    ...sheets.map((sheet, index) => ({ ...sheet, path: getSheetPath(index) })),
  ]);
}
