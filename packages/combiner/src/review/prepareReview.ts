import type { BatchJob } from '@shelftally/data/batchJob';
import { buildCodeIndex } from '@shelftally/data/item-master/masterIndex';

import type { CountState } from '../storage/CountStore';
import { sumDepartmentBatches } from './departments';
import { getPageFigures } from './pageFigures';
import { getReview, type Review } from './review';

/** Values what is new in `state`, so that a page request finds it memoized. */
export function* prepareReview(state: CountState): BatchJob<void> {
  yield* buildCodeIndex(state.master.pages);
  const review = getReview(state);
  yield* valuePages(review);
  yield* sumDepartmentBatches(review);
}

export function* valuePages(review: Review): BatchJob<void> {
  for (const page of review.count.pages) {
    yield 0;
    getPageFigures(review, page);
  }
}
