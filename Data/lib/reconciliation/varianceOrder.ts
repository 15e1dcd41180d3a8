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
    for (const row of page) {
      const cents = Math.abs(row.retailDifferenceCents);
      const bucket = buckets.get(cents);
      if (bucket) bucket.push(row);
      else buckets.set(cents, [row]);
    }
    yield 0;
  }
  const sortedBuckets: Row[][] = [];
  for (const cents of Float64Array.from(buckets.keys()).sort().reverse()) {
    sortedBuckets.push(buckets.get(cents)?.sort(compareRows) ?? []);
    yield 0;
  }
  return sortedBuckets.flat();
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
  let minimumCents = 0;
  rows.forEach(row => {
    const cents = row.retailDifferenceCents;
    if (cents < minimumCents && -cents < minimumCents) return;
    candidates.push(row);
    if (candidates.length === limit * 2) {
      candidates = candidates.sort(compareRows).slice(0, limit);
      minimumCents = Math.abs(candidates.at(-1)?.retailDifferenceCents ?? 0);
    }
  });
  return candidates.sort(compareRows).slice(0, limit);
}

function compareRows(first: VarianceRow, second: VarianceRow): number {
  return (
    Math.abs(second.retailDifferenceCents) -
      Math.abs(first.retailDifferenceCents) ||
    Math.abs(second.quantityDifference) - Math.abs(first.quantityDifference)
  );
}
