import type { BatchJob } from '../../batchJob';
import { InputError } from '../../InputError';
import { isBlankCell } from './cleanCell';
import { readRowBatches } from './readRows';
import type { Table } from './table';

const MAX_ROW_COUNT = 1_000_000;
const LINES_PER_BATCH = 100_000;

/** Throws an `InputError` past MAX_ROW_COUNT rows, before any item is built. */
export function* checkRowLimit(table: Table): BatchJob<void> {
  // The line count is a cheap upper bound of the row count.
  if ((yield* countLines(table.text)) <= MAX_ROW_COUNT) return;
  let rowCount = 0;
  for (const { rows } of readRowBatches(table.text, table.delimiter)) {
    rowCount += rows.filter(
      row => row.line >= table.firstDataLine && !row.cells.every(isBlankCell),
    ).length;
    if (rowCount > MAX_ROW_COUNT) {
      throw new InputError(
        'This file has more than the limit of 1,000,000 rows.',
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
