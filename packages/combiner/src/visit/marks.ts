import { isDeepStrictEqual } from 'node:util';
import { z } from 'zod';

import { createMessage } from '@shelftally/data/i18n/message';
import { InputError } from '@shelftally/data/InputError';
import { getSectionKey } from '@shelftally/data/plan/sectionKey';
import { sectionRangeSchema } from '@shelftally/data/plan/sectionRange';

import { getTimeRange } from '../combining/segments';
import { digestSection } from '../review/board';
import { isWithinGap } from '../review/findSectionGaps';
import type { Review } from '../review/review';
import { indexSections, listDeviceSections } from '../review/totals';
import { sectionMarkSchema, type Visit } from './visitSchema';

/** A null `status` removes the mark. */
export const markChangeSchema = sectionMarkSchema.extend({
  status: sectionMarkSchema.shape.status.nullable(),
});

export const gapChangeSchema = sectionRangeSchema.extend({
  isChecked: z.boolean(),
});

export function markSection(
  review: Review,
  { status, ...mark }: z.infer<typeof markChangeSchema>,
): Pick<Visit, 'sectionMarks' | 'recounts'> {
  const key = getSectionKey(mark);
  const otherMarks = review.visit.sectionMarks.filter(
    other => getSectionKey(other) !== key,
  );
  const currentRecounts = listDeviceSections(review, mark).map(
    ({ deviceId, area, section, rows }) => ({
      deviceId,
      area,
      section,
      endTime: getTimeRange(rows).endTime,
    }),
  );
  // A recount that has not begun ends with its mark.
  const recounts = review.visit.recounts
    .filter(
      recount =>
        !currentRecounts.some(other => isDeepStrictEqual(recount, other)),
    )
    .concat(status === 'recount' ? currentRecounts : []);
  if (status === null) return { sectionMarks: otherMarks, recounts };

  const hasEntries = indexSections(review).has(key);
  if (
    mark.digest !== digestSection(review, key) ||
    hasEntries === (status === 'empty')
  ) {
    throw new InputError(
      createMessage('combinerReview.adjustments.errors.outdated'),
    );
  }
  return { sectionMarks: [...otherMarks, { ...mark, status }], recounts };
}

export function markGap(
  { visit }: Review,
  { isChecked, ...gap }: z.infer<typeof gapChangeSchema>,
): Pick<Visit, 'checkedGaps'> {
  const otherGaps = visit.checkedGaps.filter(
    checkedGap => !isWithinGap(gap, checkedGap),
  );
  return { checkedGaps: isChecked ? [...otherGaps, gap] : otherGaps };
}
