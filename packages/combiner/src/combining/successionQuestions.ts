import {
  compareHeaders,
  getUploadHeader,
  type ReceivedUpload,
  type UploadHeader,
} from '../uploads/receivedUpload';
import { type DeviceCount, isEmptyCount, isPairedCount } from './deviceCounts';
import {
  type AnswersById,
  createQuestion,
  type Question,
  type QuestionKind,
} from './questions';
import { getTimeRange } from './segments';

/**
 * Returns no question for the count that the device holds now. A device's clock
 * can change between two counts, and a request can be delayed, so that count
 * must be the last by both `exportedAt` and arrival.
 */
export function findClearQuestion(
  count: DeviceCount,
  deviceCounts: readonly DeviceCount[],
  answers: AnswersById,
  unconfirmedUploadIds: readonly string[],
): Question | undefined {
  const answered = findAnsweredClearQuestion(count, answers);
  // A kept `unordered` count may still be on the device, and be cleared later.
  if (answered?.kind === 'cleared' || answered?.isKept === false) {
    return answered;
  }

  const [upload] = count.latestUploads;
  // While paired, a device empties a deleted count that does not belong in the total.
  const pairedHeader = count.headers.find(header => header.inventoryId);
  const isConfirmed =
    pairedHeader && !unconfirmedUploadIds.includes(pairedHeader.id);
  const kinds = deviceCounts
    .filter(other => other !== count)
    .filter(other => !(isConfirmed && isPairedCount(other)))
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
  // Only a clock that was set back puts the export of one count inside another.
  const { startTime, endTime } = getTimeRange(upload.entries);
  if (
    upload.source === 'file' &&
    startTime < other.exportedAt &&
    other.exportedAt < endTime
  ) {
    return 'unordered';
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
