import type { BatchJob } from '@shelftally/data/batchJob';
import { buildCodeIndex } from '@shelftally/data/item-master/masterIndex';

import type { CountState } from '../storage/CountStore';
import { indexBoardSections } from './board';
import { listGapRows } from './checks';
import { sumDepartmentBatches } from './departments';
import { getPageFigures } from './pageFigures';
import { getReview, type Review } from './review';
import { getSummary } from './summary';
import { indexSections } from './totals';

/** Each passes over every section, and reuses the memoized results of the earlier ones. */
const SUMMARY_STEPS = [
  indexSections,
  indexBoardSections,
  listGapRows,
  getSummary,
];

/** Values what is new in `state`, so that a page request finds it memoized. */
export function* prepareReview(state: CountState): BatchJob<void> {
  yield* buildCodeIndex(state.master.pages);
  const review = getReview(state);
  yield* valuePages(review);
  for (const deriveView of SUMMARY_STEPS) {
    yield 0;
    deriveView(review);
  }
  yield* sumDepartmentBatches(review);
}

export function* valuePages(review: Review): BatchJob<void> {
  for (const page of review.count.pages) {
    yield 0;
    getPageFigures(review, page);
  }
}
