import type { BatchJob } from '../batchJob';

const ROWS_PER_BATCH = 200;

export function* forEachInBatches<Row>(
  rows: readonly Row[],
  handleRow: (row: Row, index: number) => void,
): BatchJob<void> {
  for (let start = 0; start < rows.length; start += ROWS_PER_BATCH) {
    const end = Math.min(start + ROWS_PER_BATCH, rows.length);
    for (let index = start; index < end; index++) {
      handleRow(rows[index] as Row, index);
    }
    yield start / rows.length;
  }
}

export function* mapInBatches<Row, Result>(
  rows: readonly Row[],
  mapRow: (row: Row, index: number) => Result,
): BatchJob<Result[]> {
  const results: Result[] = [];
  yield* forEachInBatches(rows, (row, index) => {
    results.push(mapRow(row, index));
  });
  return results;
}
