import type { ReceivedUpload } from '../uploads/receivedUpload';
import type { CountOutcome } from './chooseEntries';
import type { DeviceCount } from './deviceCounts';
import { countSegmentEntries } from './segments';

export type UploadStatus =
  | 'counted'
  | 'partlyCounted'
  | 'heldBack'
  | 'leftOut'
  | 'pending'
  | 'excluded'
  | 'replaced'
  | 'overlapsDetailed';

/** One of a count's `latestUploads`, or the `lateUpload` that is used in its place. */
export interface ClassifiedUpload {
  count: DeviceCount;
  upload: ReceivedUpload;
  status: UploadStatus;
}

export function getUploadStatus(
  upload: ReceivedUpload,
  outcome: CountOutcome,
): UploadStatus {
  const { segments, questions } = outcome;
  if (upload === outcome.upload && segments.length > 0) {
    const entryCount = countSegmentEntries(segments);
    return entryCount === upload.entries.length ? 'counted' : 'partlyCounted';
  }
  const reasons = questions.filter(
    ({ kind, isKept }) =>
      !isKept && (kind === 'newerSummary') === (upload !== outcome.upload),
  );
  if (reasons.length > 0) {
    return reasons.some(({ isKept }) => isKept === null)
      ? 'heldBack'
      : 'leftOut';
  }
  return upload.mode === 'detailed' ? 'replaced' : 'overlapsDetailed';
}

export function isCounted(status: UploadStatus): boolean {
  return status === 'counted' || status === 'partlyCounted';
}
