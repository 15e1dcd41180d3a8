import { groupRows } from '../collections';
import type { ReceivedUpload } from '../uploads/receivedUpload';
import type { DeviceCount } from './deviceCounts';
import {
  type Answer,
  findClearQuestion,
  findSummaryQuestion,
  listSegmentQuestions,
  type Question,
} from './questions';
import { findVisitStart, type Segment, splitIntoSegments } from './segments';

/** What one count adds to the total, before conflicts. */
export interface CountOutcome {
  count: DeviceCount;
  upload: ReceivedUpload;
  /** The segments of `upload` that are counted. */
  segments: Segment[];
  /** Both open and answered. */
  questions: Question[];
}

/**
 * Counts without asking only what a device holds now and counted during this
 * visit. Any other entries are held back until the leader keeps them.
 *
 * @param counts All counts, since an excluded one still shows that a device was cleared.
 */
export function chooseEntries(
  includedCounts: readonly DeviceCount[],
  counts: readonly DeviceCount[],
  answerList: readonly Answer[],
): CountOutcome[] {
  const answers = new Map(
    answerList.map(answer => [answer.questionId, answer]),
  );
  const countsByDevice = groupRows(counts, count => count.deviceId);
  const candidates = includedCounts.map(count => {
    const deviceCounts = countsByDevice.get(count.deviceId) ?? [];
    const clearQuestion = findClearQuestion(count, deviceCounts, answers);
    const isLeftOut = clearQuestion?.isKept === false;
    const summaryQuestion = isLeftOut
      ? undefined
      : findSummaryQuestion(count, answers);
    const upload = summaryQuestion?.isKept
      ? summaryQuestion.upload
      : (count.latestUploads.find(({ mode }) => mode === 'detailed') ??
        count.latestUploads[0]);
    const segmentQuestions = isLeftOut
      ? []
      : listSegmentQuestions(upload, answers);
    return { count, upload, clearQuestion, summaryQuestion, segmentQuestions };
  });

  const visitStart = findVisitStart(
    candidates
      .flatMap(({ segmentQuestions }) => segmentQuestions.slice(-1))
      .filter(({ isKept }) => isKept !== false)
      .flatMap(({ segments }) => segments),
  );

  return candidates.map(candidate => {
    const { count, upload, clearQuestion, summaryQuestion } = candidate;
    const questions = summaryQuestion ? [summaryQuestion] : [];
    const segments = candidate.segmentQuestions.flatMap(question => {
      const isAsked =
        question.isKept !== null || isBeforeGap(question, visitStart);
      if (isAsked) questions.push(question);
      return !isAsked || question.isKept ? question.segments : [];
    });
    if (!clearQuestion) return { count, upload, segments, questions };

    // Last week's count was also cleared, but one question about it is enough.
    if (segments.length > 0) {
      questions.push({ ...clearQuestion, upload, segments });
    } else if (clearQuestion.isKept !== null) {
      questions.push(clearQuestion);
    }
    return {
      count,
      upload,
      segments: clearQuestion.isKept ? segments : [],
      questions,
    };
  });
}

/** Tests for a gap before the device's own later entries, or before the visit. */
function isBeforeGap(
  { upload, segments }: Question,
  visitStart: number,
): boolean {
  const allSegments = splitIntoSegments(upload);
  return segments.some(
    segment =>
      segment !== allSegments.at(-1) ||
      segment.endTime < visitStart ||
      allSegments.some(other => other.startTime > segment.endTime),
  );
}
