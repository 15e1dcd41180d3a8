import type { BatchJob } from '@shelftally/data/batchJob';
import { forEachInBatches } from '@shelftally/data/exports/rowBatches';
import {
  ENTRIES_PER_PAGE,
  type Page,
  type Pages,
  splitIntoPages,
} from '@shelftally/data/pages';
import type { CountRecord } from '@shelftally/data/schema';

const RECORDS_PER_SAMPLE = 1000;

/**
 * A stable sample sort by `createdAt`. One `Array.sort` of a large count would
 * block the servers, so the records are first distributed into ranges of time.
 */
export function* sortOldestFirst(
  pages: Pages<CountRecord>,
): BatchJob<Pages<CountRecord>> {
  const pivots = yield* sampleTimes(pages);
  const buckets = Array.from(
    { length: pivots.length + 1 },
    (): CountRecord[] => [],
  );
  for (const page of pages) {
    yield* forEachInBatches(page, record => {
      buckets[findBucketIndex(pivots, record.createdAt)]?.push(record);
    });
  }

  const sortedPages: Page<CountRecord>[] = [];
  for (const bucket of buckets) {
    bucket.sort((first, second) => first.createdAt - second.createdAt);
    sortedPages.push(...splitIntoPages(bucket, ENTRIES_PER_PAGE));
    yield 0;
  }
  return sortedPages;
}

/** Returns the `createdAt` of one in RECORDS_PER_SAMPLE records, in ascending order. */
function* sampleTimes(pages: Pages<CountRecord>): BatchJob<number[]> {
  const times: number[] = [];
  let recordCount = 0;
  for (const page of pages) {
    yield* forEachInBatches(page, record => {
      if (++recordCount % RECORDS_PER_SAMPLE === 0) {
        times.push(record.createdAt);
      }
    });
  }
  return times.sort((first, second) => first - second);
}

/** Returns the number of `pivots` below `time`. */
function findBucketIndex(pivots: number[], time: number): number {
  let low = 0;
  let high = pivots.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((pivots[middle] ?? time) < time) low = middle + 1;
    else high = middle;
  }
  return low;
}
