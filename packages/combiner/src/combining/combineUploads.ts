import { compareText } from '@shelftally/data/compareText';
import { getLocationKey } from '@shelftally/data/locations/locationKey';
import { sortNaturally } from '@shelftally/data/locations/sortNaturally';
import type { Pages } from '@shelftally/data/pages';
import { getSectionKey } from '@shelftally/data/plan/sectionKey';
import type { CountRecord } from '@shelftally/data/schema';

import { groupRows } from '../collections';
import { compareUploads } from '../uploads/receivedUpload';
import { chooseEntries, type VisitHistory } from './chooseEntries';
import {
  type Conflict,
  type ConflictCandidate,
  type ConflictResolver,
  type ConflictSide,
  createConflict,
} from './conflicts';
import { type DeviceCount, isEmptyCount } from './deviceCounts';
import type { DeviceSection } from './deviceSections';
import {
  type Answer,
  createAnswer,
  type Question,
  type QuestionKind,
} from './questions';
import { listConflictCandidates } from './recounts';
import {
  type ClassifiedUpload,
  getUploadStatus,
  type UploadStatus,
} from './uploadStatus';

/** The leader's choices. */
export interface CombineOptions extends VisitHistory {
  isAccepted: (deviceId: string) => boolean;
  isExcluded: (count: DeviceCount) => boolean;
  answers: readonly Answer[];
  resolveConflict: ConflictResolver;
}

export interface ConflictOutcome extends Conflict {
  /** Empty while the conflict is undecided. */
  keptSides: ConflictSide[];
}

export interface CombinedCount {
  /** By device, then oldest count first, then detailed before summarized. */
  uploads: ClassifiedUpload[];
  questions: Question[];
  /** In natural order of area and section. */
  conflicts: ConflictOutcome[];
  /** What the store total consists of. It omits undecided sections and held-back entries. */
  deviceSections: DeviceSection[];
  /** The rows of `deviceSections`. Memoize by page: an unchanged one keeps its identity. */
  pages: Pages<CountRecord>;
}

export function combineUploads(
  counts: readonly DeviceCount[],
  {
    isAccepted,
    isExcluded,
    answers,
    resolveConflict,
    ...history
  }: CombineOptions,
): CombinedCount {
  const sortedCounts = counts
    .filter(count => !isEmptyCount(count))
    .sort(
      (first, second) =>
        compareText(first.deviceId, second.deviceId) ||
        compareUploads(second.latestUploads[0], first.latestUploads[0]),
    );
  const outcomes = chooseEntries(
    sortedCounts.filter(
      count => isAccepted(count.deviceId) && !isExcluded(count),
    ),
    counts,
    answers,
    history,
  );
  const outcomesByCount = new Map(
    outcomes.map(outcome => [outcome.count, outcome]),
  );
  const uploads = sortedCounts.flatMap(count => {
    const outcome = outcomesByCount.get(count);
    const omittedStatus = isExcluded(count) ? 'excluded' : 'pending';
    return count.latestUploads
      .toSorted((first, second) => compareText(first.mode, second.mode))
      .map(upload =>
        upload.mode === outcome?.upload.mode ? outcome.upload : upload,
      )
      .map((upload): ClassifiedUpload => ({
        count,
        upload,
        status: outcome ? getUploadStatus(upload, outcome) : omittedStatus,
      }));
  });
  return {
    uploads,
    questions: outcomes.flatMap(outcome => outcome.questions),
    ...combineSections(
      outcomes.flatMap(outcome =>
        listConflictCandidates(outcome, history.recounts ?? []),
      ),
      resolveConflict,
    ),
  };
}

function combineSections(
  allCandidates: ConflictCandidate[],
  resolveConflict: ConflictResolver,
): Pick<CombinedCount, 'conflicts' | 'deviceSections' | 'pages'> {
  const candidatesByKey = groupRows(allCandidates, ({ deviceSection }) =>
    getSectionKey(deviceSection),
  );
  const deviceSections: DeviceSection[] = [];
  const conflicts: ConflictOutcome[] = [];
  for (const candidates of candidatesByKey.values()) {
    const [{ countId, deviceSection }] = candidates;
    const hasSection = deviceSection.upload.mode === 'detailed';
    if (hasSection && candidates.some(other => other.countId !== countId)) {
      const conflict = createConflict(candidates);
      const keptSides = resolveConflict(conflict);
      conflicts.push({ ...conflict, keptSides });
      deviceSections.push(...keptSides);
    } else {
      deviceSections.push(...candidates.map(other => other.deviceSection));
    }
  }
  return {
    conflicts: sortNaturally(conflicts, getLocationKey),
    deviceSections,
    pages: deviceSections.map(({ rows }) => rows),
  };
}

/** Whether to keep the entries of each kind of question. */
export type AnswerPolicy = Partial<Record<QuestionKind, boolean>>;

/** Answers the open questions by `policy`, and those that the answers raise. */
export function answerByPolicy(
  counts: readonly DeviceCount[],
  options: CombineOptions,
  policy: AnswerPolicy,
): Answer[] {
  const addedAnswers = listOpenQuestions(
    combineUploads(counts, options),
  ).flatMap(question => {
    const isKept = policy[question.kind];
    return isKept === undefined ? [] : createAnswer(question, isKept);
  });
  const answers = [...options.answers, ...addedAnswers];
  return addedAnswers.length === 0
    ? answers
    : answerByPolicy(counts, { ...options, answers }, policy);
}

export function findUploadStatus(
  { uploads }: CombinedCount,
  uploadId: string,
): UploadStatus {
  return (
    uploads.find(
      ({ count, upload, status }) =>
        upload.id === uploadId ||
        (status === 'heldBack' && count.lateUpload?.id === uploadId),
    )?.status ?? 'replaced'
  );
}

export function listOpenQuestions(count: CombinedCount): Question[] {
  return count.questions.filter(question => question.isKept === null);
}

export function listUndecidedConflicts(count: CombinedCount): Conflict[] {
  return count.conflicts.filter(conflict => conflict.keptSides.length === 0);
}
