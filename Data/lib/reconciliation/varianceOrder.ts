import type { BatchJob } from '../batchJob';
import { ENTRIES_PER_PAGE, splitIntoPages } from '../pages';
import type { VarianceRow } from './variance';

/**
 * Sorts by absolute retail difference, then by absolute quantity difference,
 * largest first. One `sort` of all rows would block the thread for seconds, so
 * this sorts one bucket per retail difference.
 */
export function* sortByDifference<Row extends VarianceRow>(
  rows: readonly Row[],
): BatchJob<Row[]> {
  const buckets = new Map<number, Row[]>();
  for (const page of splitIntoPages(rows, ENTRIES_PER_PAGE)) {
    page.forEach(row => {
      const magnitude = getMagnitude(row);
      const bucket = buckets.get(magnitude);
      if (bucket) bucket.push(row);
      else buckets.set(magnitude, [row]);
    });
    yield 0;
  }
  const sortedRows: Row[] = [];
  for (const magnitude of Float64Array.from(buckets.keys()).sort().reverse()) {
    buckets
      .get(magnitude)
      ?.sort(compareQuantities)
      .forEach(row => sortedRows.push(row));
    yield 0;
  }
  return sortedRows;
}

/**
 * Returns the first `limit` rows in the order of `sortByDifference`. A list
 * shows few of its rows, so this sorts only those that can still be among them.
 */
export function takeLargestDifferences(
  rows: readonly VarianceRow[],
  limit: number,
): VarianceRow[] {
  let candidates: VarianceRow[] = [];
  let minMagnitude = 0;
  rows.forEach(row => {
    if (getMagnitude(row) < minMagnitude) return;
    candidates.push(row);
    if (candidates.length === limit * 2) {
      candidates = candidates.sort(compareRows).slice(0, limit);
      minMagnitude = getMagnitude(candidates.at(-1) ?? row);
    }
  });
  return candidates.sort(compareRows).slice(0, limit);
}

function compareRows(first: VarianceRow, second: VarianceRow): number {
  return (
    getMagnitude(second) - getMagnitude(first) ||
    compareQuantities(first, second)
  );
}

function compareQuantities(first: VarianceRow, second: VarianceRow): number {
  return (
    Math.abs(second.quantityDifference) - Math.abs(first.quantityDifference)
  );
}

/** The sort key. A number compares faster than a bigint, and is precise enough. */
function getMagnitude(row: VarianceRow): number {
  return Math.abs(Number(row.retailDifference));
}
