import type { BatchJob } from '../../batchJob';
import { createMessage } from '../../i18n/message';
import { InputError } from '../../InputError';
import { readRowBatches } from '../../tables/readTableFile';
import { isBlankCell } from '../../tables/row';
import type { Table } from './table';

const MAX_ROW_COUNT = 1_000_000;
const LINES_PER_BATCH = 100_000;

/** Throws an `InputError` past MAX_ROW_COUNT rows, before any item is built. */
export function* checkRowLimit(table: Table): BatchJob<void> {
  // The text's length and its line count are cheap upper bounds of the row count.
  const { source } = table;
  if (source.kind === 'csv' && source.text.length <= MAX_ROW_COUNT) return;
  const lineCount =
    source.kind === 'csv' ? yield* countLines(source.text) : source.rows.length;
  if (lineCount <= MAX_ROW_COUNT) return;
  let rowCount = 0;
  for (const { rows } of readRowBatches(source)) {
    rowCount += rows.filter(
      row => row.line >= table.firstDataLine && !row.cells.every(isBlankCell),
    ).length;
    if (rowCount > MAX_ROW_COUNT) {
      throw new InputError(
        createMessage('masterImport.file.tooManyRows', {
          limit: MAX_ROW_COUNT,
        }),
      );
    }
    yield 0;
  }
}

function* countLines(text: string): BatchJob<number> {
  const lineEnding = text.includes('\n') ? '\n' : '\r';
  let lineCount = 1;
  let index = text.indexOf(lineEnding);
  while (index >= 0) {
    if (++lineCount % LINES_PER_BATCH === 0) yield 0;
    index = text.indexOf(lineEnding, index + 1);
  }
  return lineCount;
}
