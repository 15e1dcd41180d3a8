// Release 1.0 takes `exportedAt` from the device's clock. After that is set back,
// a count's newest upload is not the one with the latest `exportedAt`.

import { isDeepStrictEqual } from 'node:util';
import { weakMapMemoize } from 'reselect';

import { compareUploads, type ReceivedUpload } from '../uploads/receivedUpload';
import { type AnswersById, createQuestion, type Question } from './questions';
import { getTimeRange } from './segments';

/** Returns a count's `lateUpload` after `upload`. `current` is its latest upload of that mode. */
export function findLateUpload(
  upload: ReceivedUpload,
  current: ReceivedUpload,
  lateUpload?: ReceivedUpload,
): ReceivedUpload | undefined {
  const [earlier, later] =
    compareUploads(upload, current) < 0 ? [current, upload] : [upload, current];
  const candidates = mayBeNewer(earlier, later) ? [earlier] : [];
  if (
    lateUpload &&
    !isPostedAfter(upload, lateUpload) &&
    (lateUpload.source === 'network' || mayBeNewer(lateUpload, later))
  ) {
    candidates.push(lateUpload);
  }
  return candidates.sort(
    (first, second) =>
      countRollbacks(second) - countRollbacks(first) ||
      compareUploads(first, second),
  )[0];
}

/** Tests whether `earlier` may have been exported after `later`, despite their `exportedAt`. */
export function mayBeNewer(
  earlier: ReceivedUpload,
  later: ReceivedUpload,
): boolean {
  if (earlier.isOrdered || later.isOrdered || isPostedAfter(later, earlier)) {
    return false;
  }
  return (
    countRollbacks(earlier) > countRollbacks(later) ||
    (isPostedAfter(earlier, later) && !isEarlierState(earlier, later))
  );
}

/** Asks whether to keep `upload`. Otherwise `lateUpload` is counted. */
export function findLateUploadQuestion(
  upload: ReceivedUpload,
  lateUpload: ReceivedUpload | undefined,
  answers: AnswersById,
): Question | undefined {
  return lateUpload && !hasEqualEntries(upload, lateUpload)
    ? createQuestion('lateUpload', upload, answers, {
        subjectId: lateUpload.id,
      })
    : undefined;
}

/** A file's arrival proves no order. */
function isPostedAfter(upload: ReceivedUpload, other: ReceivedUpload): boolean {
  return upload.source === 'network' && upload.receivedAt > other.receivedAt;
}

/** Counts the times in `upload` that precede the one before. A summary's records have no order. */
const countRollbacks = weakMapMemoize(
  ({ mode, entries, exportedAt }: ReceivedUpload): number => {
    const times =
      mode === 'detailed'
        ? entries.map(({ createdAt }) => createdAt)
        : [getTimeRange(entries).endTime];
    return times.filter(
      (time, index) => time > (times[index + 1] ?? exportedAt),
    ).length;
  },
);

/** True when `later` only adds entries that were counted after `earlier` was exported. */
const isEarlierState = weakMapMemoize(
  ({ entries, exportedAt }: ReceivedUpload, later: ReceivedUpload): boolean =>
    isDeepStrictEqual(entries, later.entries.slice(0, entries.length)) &&
    getTimeRange(later.entries.slice(entries.length)).startTime >= exportedAt,
);

const hasEqualEntries = weakMapMemoize(
  (first: ReceivedUpload, second: ReceivedUpload): boolean =>
    isDeepStrictEqual(first.entries, second.entries),
);
