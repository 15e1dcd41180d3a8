import { weakMapMemoize } from 'reselect';
import { z } from 'zod';

import { getProductKey } from '@shelftally/data/codes/matchKeys';
import { roundQuantity } from '@shelftally/data/valuation/money';

import {
  compareHeaders,
  getUploadHeader,
  type ReceivedUpload,
  type UploadHeader,
} from '../uploads/receivedUpload';
import { type DeviceCount, isEmptyCount, isPairedCount } from './deviceCounts';
import { mergeTimeRanges, type Segment, splitIntoSegments } from './segments';

/**
 * - `beforeGap`: the entries may be from an earlier visit.
 * - `cleared`: the device has since deleted this count.
 * - `unordered`: the device has another count, and it is unknown which it holds.
 * - `newerSummary`: a summary shows changes since the last detailed upload.
 */
export type QuestionKind =
  'beforeGap' | 'cleared' | 'unordered' | 'newerSummary';

/** Asks the leader whether some entries belong in the total. */
export interface Question {
  id: string;
  kind: QuestionKind;
  upload: ReceivedUpload;
  segments: Segment[];
  /** Null while the question is open. */
  isKept: boolean | null;
}

export const answerSchema = z.object({
  questionId: z.string(),
  isKept: z.boolean(),
  /** Set when a segment is left out: the answer does not cover later entries. */
  endTime: z.int().optional(),
});
export type Answer = z.infer<typeof answerSchema>;

export type AnswersById = ReadonlyMap<string, Answer>;

export function createAnswer(
  { id, kind, segments }: Question,
  isKept: boolean,
): Answer {
  return kind === 'beforeGap' && !isKept
    ? { questionId: id, isKept, endTime: mergeTimeRanges(segments).endTime }
    : { questionId: id, isKept };
}

function createQuestion(
  kind: QuestionKind,
  upload: ReceivedUpload,
  answers: AnswersById,
  { subjectId = upload.id, segments = splitIntoSegments(upload) } = {},
): Question {
  const id = `${kind}:${subjectId}`;
  const answer = answers.get(id);
  const isAnswered =
    answer && mergeTimeRanges(segments).endTime <= (answer.endTime ?? Infinity);
  return {
    id,
    kind,
    upload,
    segments,
    isKept: isAnswered ? answer.isKept : null,
  };
}

/** Returns a question for every segment. The caller decides which of them to ask. */
export function listSegmentQuestions(
  upload: ReceivedUpload,
  answers: AnswersById,
): Question[] {
  // A summary's record adds entries from both sides of a gap, so it cannot be split.
  if (upload.mode === 'summarized') {
    return [createQuestion('beforeGap', upload, answers)];
  }
  return splitIntoSegments(upload).map(segment =>
    createQuestion('beforeGap', upload, answers, {
      // Unlike the upload's ID, this survives the device's next upload.
      subjectId: `${upload.deviceId}:${segment.entries[0]?.createdAt}`,
      segments: [segment],
    }),
  );
}

export function findSummaryQuestion(
  { latestUploads: [newer, older] }: DeviceCount,
  answers: AnswersById,
): Question | undefined {
  return older?.mode === 'detailed' && !hasEqualQuantities(newer, older)
    ? createQuestion('newerSummary', newer, answers)
    : undefined;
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

/**
 * Returns no question for the count that the device holds now. A device's clock
 * can change between two counts, and a request can be delayed, so that count
 * must be the last by both `exportedAt` and arrival.
 */
export function findClearQuestion(
  count: DeviceCount,
  deviceCounts: readonly DeviceCount[],
  answers: AnswersById,
): Question | undefined {
  const answered = findAnsweredClearQuestion(count, answers);
  // A kept `unordered` count may still be on the device, and be cleared later.
  if (answered?.kind === 'cleared' || answered?.isKept === false) {
    return answered;
  }

  const [upload] = count.latestUploads;
  const kinds = deviceCounts
    .filter(other => other !== count)
    // A paired device empties a deleted count that does not belong in the total.
    .filter(other => !(isPairedCount(count) && isPairedCount(other)))
    .flatMap(other => {
      const headers = isEmptyCount(other)
        ? other.headers
        : other.headers.slice(0, 1);
      const isKept = (): boolean =>
        findAnsweredClearQuestion(other, answers)?.isKept === true;
      return headers.map(header => getSuccessionKind(upload, header, isKept));
    });
  if (kinds.includes('cleared')) {
    return createQuestion('cleared', upload, answers);
  }
  return kinds.includes('unordered')
    ? createQuestion('unordered', upload, answers)
    : answered;
}

/** Returns `cleared` when `other` follows `upload`, and `unordered` when it may. */
function getSuccessionKind(
  upload: ReceivedUpload,
  other: UploadHeader,
  isOtherKept: () => boolean,
): QuestionKind | undefined {
  const isReceivedLater = other.receivedAt > upload.receivedAt;
  if (compareHeaders(other, getUploadHeader(upload)) < 0) {
    return isReceivedLater || upload.source === 'file'
      ? 'cleared'
      : 'unordered';
  }
  // An old file that is added and then left out raises no second question.
  return isReceivedLater && (other.source === 'network' || isOtherKept())
    ? 'unordered'
    : undefined;
}

function findAnsweredClearQuestion(
  { latestUploads: [upload] }: DeviceCount,
  answers: AnswersById,
): Question | undefined {
  return [
    createQuestion('cleared', upload, answers),
    createQuestion('unordered', upload, answers),
  ].find(({ isKept }) => isKept !== null);
}
