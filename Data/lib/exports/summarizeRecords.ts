import type { BatchJob } from '../batchJob';
import { ENTRIES_PER_PAGE, type Pages, splitIntoPages } from '../pages';
import type { CountRecord } from '../schema';

/**
 * Returns one record per code, in order of first appearance, with the summed
 * quantity, the earliest `createdAt`, and an empty area and section.
 */
export function* summarizeRecords(
  pages: Pages<CountRecord>,
): BatchJob<Pages<CountRecord>> {
  const summaries = new Map<string, CountRecord>();
  for (const page of pages) {
    for (const { code, quantity, createdAt } of page) {
      const summary = summaries.get(code);
      if (summary) {
        summary.quantity += quantity;
        summary.createdAt = Math.min(summary.createdAt, createdAt);
      } else {
        summaries.set(code, {
          area: '',
          section: '',
          code,
          quantity,
          createdAt,
        });
      }
    }
    yield 0;
  }
  return splitIntoPages([...summaries.values()], ENTRIES_PER_PAGE);
}
