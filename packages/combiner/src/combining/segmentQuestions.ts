import { weakMapMemoize } from 'reselect';
import { z } from 'zod';

import type { ReceivedUpload } from '../uploads/receivedUpload';
import {
  type AnswersById,
  createQuestion,
  type Question,
  type QuestionKind,
} from './questions';
import {
  getTimeRange,
  mergeTimeRanges,
  splitIntoSegments,
  splitSegment,
  type TimeRange,
} from './segments';

/** The period of a count that another visit holds, by its device's clock. */
export const otherVisitCountSchema = z.object({
  deviceId: z.string(),
  startTime: z.int(),
  endTime: z.int(),
});
export type OtherVisitCount = z.infer<typeof otherVisitCountSchema>;

/** Returns a question for every segment. `isQuestionAsked` selects those to ask. */
export function listSegmentQuestions(
  upload: ReceivedUpload,
  answers: AnswersById,
  otherVisitCounts: readonly OtherVisitCount[],
): Question[] {
  const { endTime } = mergeTimeRanges(
    otherVisitCounts.filter(
      count =>
        count.deviceId === upload.deviceId && isContinuation(upload, count),
    ),
  );
  const getKind = ({ startTime }: TimeRange): QuestionKind =>
    startTime <= endTime ? 'otherVisit' : 'beforeGap';

  // A summary's record adds entries from both sides of a gap, so it cannot be split.
  if (upload.mode === 'summarized') {
    return [
      createQuestion(getKind(getTimeRange(upload.entries)), upload, answers),
    ];
  }
  return splitIntoSegments(upload)
    .flatMap(segment => splitSegment(segment, endTime))
    .map(segment =>
      createQuestion(getKind(segment), upload, answers, {
        // Unlike the upload's ID, this survives the device's next upload.
        subjectId: `${upload.deviceId}:${segment.entries[0]?.createdAt}`,
        segments: [segment],
      }),
    );
}

const isContinuation = weakMapMemoize(
  (
    { entries }: ReceivedUpload,
    { startTime, endTime }: OtherVisitCount,
  ): boolean =>
    entries.some(
      ({ createdAt }) => createdAt === startTime || createdAt === endTime,
    ),
);

/**
 * Only an upload's newest segment is counted without asking, and only when no
 * gap separates it from the visit.
 *
 * @param questions All segment questions of the upload.
 */
export function isQuestionAsked(
  { kind, isKept, segments }: Question,
  questions: Question[],
  visitStart: number,
): boolean {
  if (kind === 'otherVisit' || isKept !== null) return true;
  const allSegments = questions.flatMap(question => question.segments);
  return segments.some(
    segment =>
      segment !== allSegments.at(-1) ||
      segment.endTime < visitStart ||
      allSegments.some(other => other.startTime > segment.endTime),
  );
}
