import { weakMapMemoize } from 'reselect';

import { getProductKey } from '@shelftally/data/codes/matchKeys';
import { roundQuantity } from '@shelftally/data/valuation/money';

import { compareUploads, type ReceivedUpload } from '../uploads/receivedUpload';
import type { DeviceCount } from './deviceCounts';
import { mayBeNewer } from './lateUploads';
import { type AnswersById, createQuestion, type Question } from './questions';

/** Asks whether the count's summary replaces `upload`. */
export function findSummaryQuestion(
  { latestUploads }: DeviceCount,
  upload: ReceivedUpload,
  answers: AnswersById,
): Question | undefined {
  const summary = latestUploads.find(({ mode }) => mode !== upload.mode);
  if (!summary) return undefined;
  const isNewer =
    compareUploads(summary, upload) < 0 || mayBeNewer(summary, upload);
  if (!isNewer || hasEqualQuantities(summary, upload)) return undefined;
  // An answer does not cover a detailed upload that may follow the summary.
  const subjectId = mayBeNewer(upload, summary)
    ? `${summary.id}:${upload.id}`
    : summary.id;
  return createQuestion('newerSummary', summary, answers, { subjectId });
}

const hasEqualQuantities = weakMapMemoize(
  (first: ReceivedUpload, second: ReceivedUpload): boolean => {
    const differences = new Map<string, number>();
    for (const [upload, sign] of [
      [first, 1],
      [second, -1],
    ] as const) {
      for (const { code, quantity } of upload.entries) {
        const key = getProductKey(code);
        differences.set(
          key,
          roundQuantity((differences.get(key) ?? 0) + sign * quantity),
        );
      }
    }
    return [...differences.values()].every(difference => difference === 0);
  },
);

/** A summary has no sections, so no conflict reveals a recount. Only a shared product can. */
export function findOverlapQuestion(
  { latestUploads }: DeviceCount,
  counts: readonly DeviceCount[],
  answers: AnswersById,
): Question | undefined {
  if (latestUploads.some(({ mode }) => mode === 'detailed')) return undefined;
  const [summary] = latestUploads;
  const question = createQuestion('overlappingSummary', summary, answers);
  const isOverlapping = counts.some(
    other =>
      other.deviceId !== summary.deviceId &&
      other.latestUploads.some(upload => hasSharedProduct(summary, upload)),
  );
  return isOverlapping || question.isKept !== null ? question : undefined;
}

const hasSharedProduct = weakMapMemoize(
  (first: ReceivedUpload, second: ReceivedUpload): boolean => {
    const keys = new Set(first.entries.map(({ code }) => getProductKey(code)));
    return second.entries.some(({ code }) => keys.has(getProductKey(code)));
  },
);
