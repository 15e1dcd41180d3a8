import { runToCompletion } from '../../../batchJob';
import { englishLocalizer } from '../../../i18n/englishLocalizer';
import { parseItemMaster } from '../parseItemMaster';
import { readMasterFile } from '../readMasterFile';

const { formatText } = englishLocalizer;

/** Runs an import to completion, and formats its messages. `prices` are cents by code. */
export function importBytes(bytes, options, context) {
  const file = runToCompletion(readMasterFile(bytes, options?.encoding));
  const masterImport = runToCompletion(parseItemMaster(file, options, context));
  const { pages, report, blockingReason } = masterImport;
  const items = pages.flat();
  const listIssues = kind =>
    report[kind].issues.map(({ line, reason }) => ({
      line,
      reason: formatText(reason),
    }));
  return {
    ...masterImport,
    items,
    prices: Object.fromEntries(
      items.map(item => [item.code, item.unitPrice / 100]),
    ),
    blockingReason: blockingReason && formatText(blockingReason),
    rejectedCount: report.rejected.count,
    rejectedRows: listIssues('rejected'),
    skippedRows: listIssues('skipped'),
    ignoredValues: listIssues('ignored'),
  };
}

/** An array is joined as lines. */
export function importCsv(csv, options, context) {
  const text = Array.isArray(csv) ? csv.join('\n') : csv;
  return importBytes(Uint8Array.from(Buffer.from(text)), options, context);
}

export function createLines(lineCount, createLine) {
  return Array.from({ length: lineCount }, (_, index) => createLine(index));
}
