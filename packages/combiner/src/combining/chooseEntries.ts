import { groupRows } from '../collections';
import type { ReceivedUpload } from '../uploads/receivedUpload';
import { type DeviceCount, getPrimaryUpload } from './deviceCounts';
import { findLateUploadQuestion } from './lateUploads';
import type { Answer, AnswersById, Question } from './questions';
import type { Recount } from './recounts';
import {
  isQuestionAsked,
  listSegmentQuestions,
  type OtherVisitCount,
} from './segmentQuestions';
import { findVisitStart, type Segment } from './segments';
import { findClearQuestion } from './successionQuestions';
import { findOverlapQuestion, findSummaryQuestion } from './summaryQuestions';

/** What a count directory knows besides its uploads. */
export interface VisitHistory {
  otherVisitCounts?: readonly OtherVisitCount[];
  recounts?: readonly Recount[];
  /** See `crewSchema`. */
  unconfirmedUploadIds?: readonly string[];
}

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
  { otherVisitCounts = [], unconfirmedUploadIds = [] }: VisitHistory = {},
): CountOutcome[] {
  const answers = new Map(
    answerList.map(answer => [answer.questionId, answer]),
  );
  const countsByDevice = groupRows(counts, count => count.deviceId);
  const candidates = includedCounts.map(count => {
    const deviceCounts = countsByDevice.get(count.deviceId) ?? [];
    const countQuestion =
      findClearQuestion(count, deviceCounts, answers, unconfirmedUploadIds) ??
      findOverlapQuestion(count, includedCounts, answers);
    const { upload, uploadQuestions, isOmitted } =
      countQuestion?.isKept === false
        ? {
            upload: getPrimaryUpload(count),
            uploadQuestions: [],
            isOmitted: true,
          }
        : chooseUpload(count, answers);
    const segmentQuestions = isOmitted
      ? []
      : listSegmentQuestions(upload, answers, otherVisitCounts);
    return { count, upload, countQuestion, uploadQuestions, segmentQuestions };
  });

  const visitStart = findVisitStart(
    candidates
      .flatMap(({ segmentQuestions }) => segmentQuestions.slice(-1))
      .filter(({ isKept }) => isKept !== false)
      .flatMap(({ segments }) => segments),
  );

  return candidates.map(candidate => {
    const { count, upload, countQuestion, uploadQuestions, segmentQuestions } =
      candidate;
    const questions = [...uploadQuestions];
    const segments = segmentQuestions.flatMap(question => {
      const isAsked = isQuestionAsked(question, segmentQuestions, visitStart);
      if (isAsked) questions.push(question);
      return !isAsked || question.isKept ? question.segments : [];
    });
    if (!countQuestion) return { count, upload, segments, questions };

    // Last week's count was also cleared, but one question about it is enough.
    if (segments.length > 0) {
      questions.push({ ...countQuestion, upload, segments });
    } else if (countQuestion.isKept !== null) {
      questions.push(countQuestion);
    }
    return {
      count,
      upload,
      segments: countQuestion.isKept ? segments : [],
      questions,
    };
  });
}

interface UploadChoice {
  upload: ReceivedUpload;
  uploadQuestions: Question[];
  /** True while it is unknown which upload is the newest. */
  isOmitted: boolean;
}

function chooseUpload(count: DeviceCount, answers: AnswersById): UploadChoice {
  const { lateUpload } = count;
  let upload = getPrimaryUpload(count);
  const lateQuestion = findLateUploadQuestion(upload, lateUpload, answers);
  if (lateQuestion?.isKept === null) {
    return { upload, uploadQuestions: [lateQuestion], isOmitted: true };
  }
  if (lateUpload && lateQuestion?.isKept === false) upload = lateUpload;
  const summaryQuestion = findSummaryQuestion(count, upload, answers);
  return {
    upload: summaryQuestion?.isKept ? summaryQuestion.upload : upload,
    uploadQuestions: [lateQuestion, summaryQuestion].filter(
      question => question !== undefined,
    ),
    isOmitted: false,
  };
}
