import { randomUUID } from 'node:crypto';
import { z } from 'zod';

import { cleanText } from '@shelftally/data/codes/cleanText';
import { createMessage } from '@shelftally/data/i18n/message';
import { encodeSchemaMessage } from '@shelftally/data/i18n/schemaMessages';
import { InputError } from '@shelftally/data/InputError';

import type { Review } from '../review/review';
import type {
  Adjustment,
  AdjustmentLogFields,
} from '../visit/adjustmentSchema';

const MAX_REASON_LENGTH = 200;

export const reasonSchema = z
  .string()
  .transform(cleanText)
  .pipe(
    z
      .string()
      .min(
        1,
        encodeSchemaMessage('combinerReview.adjustments.errors.missingReason'),
      )
      .max(
        MAX_REASON_LENGTH,
        encodeSchemaMessage('combinerPage.errors.tooLong', {
          max: MAX_REASON_LENGTH,
        }),
      ),
  );

/** `replacedAdjustment` is the current adjustment of the same subject, if it has one. */
export function createLogFields(
  reason: string,
  replacedAdjustment: Adjustment | undefined,
): AdjustmentLogFields {
  const id = randomUUID();
  const subjectId = replacedAdjustment?.subjectId ?? id;
  return { id, subjectId, createdAt: Date.now(), reason, isUndone: false };
}

/** The subject's previous adjustment, if any, applies again. */
export function undoAdjustment({ visit }: Review, id: string): Adjustment[] {
  return visit.adjustments.map(adjustment =>
    adjustment.id === id ? { ...adjustment, isUndone: true } : adjustment,
  );
}

export const adjustmentAnswerSchema = z.object({
  id: z.string(),
  isKept: z.boolean(),
});

/** Applies a questioned adjustment to the device's version, or undoes all of its subject's. */
export function answerAdjustmentQuestion(
  { visit, count }: Review,
  { id, isKept }: z.infer<typeof adjustmentAnswerSchema>,
): Adjustment[] {
  const answered = visit.adjustments.find(adjustment => adjustment.id === id);
  const outcome = answered && count.adjustmentOutcomes.get(answered);
  if (outcome?.status !== 'questioned') {
    throw new InputError(
      createMessage('combinerReview.adjustments.errors.outdated'),
    );
  }
  const { rebasedAdjustment } = outcome;
  return visit.adjustments.map(adjustment => {
    if (isKept) return adjustment === answered ? rebasedAdjustment : adjustment;
    return adjustment.subjectId === rebasedAdjustment.subjectId
      ? { ...adjustment, isUndone: true }
      : adjustment;
  });
}
