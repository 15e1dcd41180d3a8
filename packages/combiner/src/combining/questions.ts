import { z } from 'zod';

import type { ReceivedUpload } from '../uploads/receivedUpload';
import { mergeTimeRanges, type Segment, splitIntoSegments } from './segments';

/**
 * - `beforeGap`: the entries may be from an earlier visit.
 * - `otherVisit`: an earlier visit on this computer has received the entries.
 * - `cleared`: the device has since deleted this count.
 * - `unordered`: the device has another count, and it is unknown which it holds.
 * - `newerSummary`: a summary shows changes since the last detailed upload.
 * - `overlappingSummary`: a summary may hold a section that another device counted.
 * - `lateUpload`: an upload with an earlier `exportedAt` may be the later one.
 */
export type QuestionKind =
  | 'beforeGap'
  | 'otherVisit'
  | 'cleared'
  | 'unordered'
  | 'newerSummary'
  | 'overlappingSummary'
  | 'lateUpload';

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
  /** Set when the answer chooses between two uploads: it does not cover a later one. */
  uploadId: z.string().optional(),
});
export type Answer = z.infer<typeof answerSchema>;

export type AnswersById = ReadonlyMap<string, Answer>;

export function createAnswer(
  { id, kind, upload, segments }: Question,
  isKept: boolean,
): Answer {
  if (kind === 'lateUpload') {
    return { questionId: id, isKept, uploadId: upload.id };
  }
  return kind === 'beforeGap' && !isKept
    ? { questionId: id, isKept, endTime: mergeTimeRanges(segments).endTime }
    : { questionId: id, isKept };
}

export function createQuestion(
  kind: QuestionKind,
  upload: ReceivedUpload,
  answers: AnswersById,
  { subjectId = upload.id, segments = splitIntoSegments(upload) } = {},
): Question {
  const id = `${kind}:${subjectId}`;
  const storedAnswer = answers.get(id);
  const isAnswered =
    storedAnswer &&
    (storedAnswer.uploadId ?? upload.id) === upload.id &&
    mergeTimeRanges(segments).endTime <= (storedAnswer.endTime ?? Infinity);
  return {
    id,
    kind,
    upload,
    segments,
    isKept: isAnswered ? storedAnswer.isKept : null,
  };
}
