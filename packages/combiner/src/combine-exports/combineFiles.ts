import { englishLocalizer } from '@shelftally/data/i18n/englishLocalizer';
import {
  createMessage,
  type DisplayText,
  type Message,
} from '@shelftally/data/i18n/message';
import { InputError } from '@shelftally/data/InputError';
import { formatLocation } from '@shelftally/data/locations/locationKey';

import {
  answerByPolicy,
  type AnswerPolicy,
  type CombinedCount,
  type CombineOptions,
  combineUploads,
  findUploadStatus,
  listOpenQuestions,
  listUndecidedConflicts,
} from '../combining/combineUploads';
import { type Conflict, CONFLICT_RESOLVERS } from '../combining/conflicts';
import {
  addUpload,
  type DeviceCount,
  hasUpload,
  isEmptyCount,
} from '../combining/deviceCounts';
import { listUploadWarnings } from '../combining/listUploadWarnings';
import type { Question, QuestionKind } from '../combining/questions';
import {
  countSegmentEntries,
  mergeTimeRanges,
  type Segment,
} from '../combining/segments';
import { resolveArgumentPath } from '../commandLine';
import { getErrorReason } from '../errors';
import { parseUpload } from '../uploads/parseUpload';
import { readUploadFile } from '../uploads/readUploadFile';
import type { ReceivedUpload } from '../uploads/receivedUpload';

const { t, formatText } = englishLocalizer;

export const ANSWER_CHOICES = ['keep', 'omit'] as const;
type AnswerChoice = (typeof ANSWER_CHOICES)[number];

export interface PolicyOptions {
  onConflict?: keyof typeof CONFLICT_RESOLVERS;
  onGap?: AnswerChoice;
  onCleared?: AnswerChoice;
  onNewerSummary?: AnswerChoice;
  onSummary?: AnswerChoice;
  onClockChange?: AnswerChoice;
}

/** `otherVisit` needs a count directory. */
type FileQuestionKind = Exclude<QuestionKind, 'otherVisit'>;

/** @throws InputError naming the questions or conflicts that `options` do not settle. */
export async function combineFiles(
  files: string[],
  options: PolicyOptions,
  printNote: (note: string) => void,
): Promise<CombinedCount> {
  let counts: DeviceCount[] = [];
  for (const file of files) {
    const upload = await readArgumentFile(file);
    if (!hasUpload(counts, upload.id)) counts = addUpload(counts, upload);
  }
  const combineOptions: CombineOptions = {
    isAccepted: () => true,
    isExcluded: () => false,
    answers: [],
    resolveConflict: options.onConflict
      ? CONFLICT_RESOLVERS[options.onConflict]
      : () => [],
  };
  const answers = answerByPolicy(
    counts,
    combineOptions,
    getAnswerPolicy(options),
  );
  const count = combineUploads(counts, { ...combineOptions, answers });

  const questions = listOpenQuestions(count);
  if (questions.length > 0) throw new InputError(describeQuestions(questions));
  for (const note of listNotes(counts, count)) printNote(formatText(note));
  const conflicts = listUndecidedConflicts(count);
  if (conflicts.length > 0) throw new InputError(describeConflicts(conflicts));
  return count;
}

function getAnswerPolicy({
  onGap,
  onCleared,
  onNewerSummary,
  onSummary,
  onClockChange,
}: PolicyOptions): AnswerPolicy {
  return {
    beforeGap: onGap && onGap === 'keep',
    cleared: onCleared && onCleared === 'keep',
    // To omit the earlier count, the order must be known.
    unordered: onCleared === 'keep' || undefined,
    lateUpload: onClockChange && onClockChange === 'keep',
    newerSummary: onNewerSummary && onNewerSummary === 'keep',
    overlappingSummary: onSummary && onSummary === 'keep',
  };
}

async function readArgumentFile(fileName: string): Promise<ReceivedUpload> {
  try {
    const bytes = await readUploadFile(resolveArgumentPath(fileName));
    // With one `receivedAt`, the order of the arguments changes nothing.
    return { ...parseUpload(bytes), fileName, source: 'file', receivedAt: 0 };
  } catch (error) {
    throw new InputError(describeFile(fileName, getErrorReason(error)));
  }
}

/** Names each file, segment and section that is not in the output, then the warnings. */
function listNotes(counts: DeviceCount[], count: CombinedCount): Message[] {
  const omissions = count.questions.filter(({ isKept }) => !isKept);
  const omittedFiles = counts
    .filter(deviceCount => !isEmptyCount(deviceCount))
    .flatMap(({ headers }) => headers)
    .filter(({ id }) => !omissions.some(({ upload }) => upload.id === id))
    .flatMap(({ id, fileName }) => {
      const status = findUploadStatus(count, id);
      return status === 'replaced' || status === 'overlapsDetailed'
        ? describeFile(
            fileName,
            createMessage(`combinerCommands.notes.${status}`),
          )
        : [];
    });
  const omittedSegments = omissions.map(question =>
    describeFile(
      question.upload.fileName,
      createMessage('combinerCommands.notes.omitted', {
        entries: describeEntries(question.segments),
      }),
    ),
  );
  const omittedSides = count.conflicts.flatMap(({ sides, keptSides }) =>
    sides
      .filter(side => keptSides.length > 0 && !keptSides.includes(side))
      .map(side =>
        describeFile(
          side.upload.fileName,
          createMessage('combinerCommands.notes.omittedSection', {
            location: formatLocation(side),
            entries: describeEntries([{ ...side, entries: side.rows }]),
          }),
        ),
      ),
  );
  const warnings = count.uploads.flatMap(classifiedUpload =>
    listUploadWarnings(classifiedUpload).map(warning =>
      describeFile(classifiedUpload.upload.fileName, warning),
    ),
  );
  return [...omittedFiles, ...omittedSegments, ...omittedSides, ...warnings];
}

function describeFile(fileName: string, note: DisplayText): Message {
  return createMessage('combinerCommands.fileNote', { fileName, note });
}

function describeEntries(segments: Segment[]): Message {
  return createMessage('combinerCommands.entryRange', {
    count: countSegmentEntries(segments),
    ...mergeTimeRanges(segments),
  });
}

function describeQuestions(questions: Question[]): Message {
  const lines = questions.map(question => {
    const { kind, upload } = question;
    return t('combinerCommands.questionLine', {
      fileName: upload.fileName,
      deviceId: upload.deviceId,
      entries: describeEntries(question.segments),
      question: createMessage(
        `combinerCommands.questions.${kind as FileQuestionKind}`,
      ),
    });
  });
  return createMessage('combinerCommands.openQuestions', {
    lines: lines.join('\n'),
  });
}

function describeConflicts(conflicts: Conflict[]): Message {
  const lines = conflicts.map(conflict => {
    const sides = conflict.sides.map(
      ({ upload }) => `${upload.fileName} (${upload.deviceId})`,
    );
    return `  ${formatLocation(conflict)}: ${sides.join(', ')}`;
  });
  return createMessage('combinerCommands.conflicts', {
    lines: lines.join('\n'),
  });
}
