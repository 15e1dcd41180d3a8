import type { BatchJob } from '../batchJob';

const ROWS_PER_BATCH = 200;

export function* forEachInBatches<Row>(
  rows: readonly Row[],
  handleRow: (row: Row) => void,
): BatchJob<void> {
  for (let start = 0; start < rows.length; start += ROWS_PER_BATCH) {
    rows.slice(start, start + ROWS_PER_BATCH).forEach(row => handleRow(row));
    yield start / rows.length;
  }
}

export function* mapInBatches<Row, Result>(
  rows: readonly Row[],
  mapRow: (row: Row, index: number) => Result,
): BatchJob<Result[]> {
  const results: Result[] = [];
  yield* forEachInBatches(rows, row => {
    results.push(mapRow(row, results.length));
  });
  return results;
}
