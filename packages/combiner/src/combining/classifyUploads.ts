import { TRIAL_ENTRY_LIMIT } from '@shelftally/data/licence/trialLimit';

import type { Upload } from '../uploads/parseUpload';
import { groupIntoCounts } from './groupIntoCounts';

export type UploadStatus =
  | 'counted'
  | 'pending'
  | 'excluded'
  | 'replaced'
  | 'overlapsDetailed'
  | 'truncatedCopy';

export interface ClassifiedUpload {
  upload: Upload;
  status: UploadStatus;
  /** The upload of the same count whose records are used, if there is one. */
  countedUpload: Upload | undefined;
}

export interface UploadFilter {
  isAccepted: (deviceId: string) => boolean;
  isExcluded: (uploadId: string) => boolean;
}

/** Gives each distinct upload a status; at most one per count is `counted`. */
export function classifyUploads(
  uploads: readonly Upload[],
  { isAccepted, isExcluded }: UploadFilter,
): ClassifiedUpload[] {
  function getStatus(upload: Upload, countedUpload?: Upload): UploadStatus {
    if (isExcluded(upload.id)) return 'excluded';
    if (!countedUpload) return 'pending';
    if (upload === countedUpload) return 'counted';
    if (upload.mode !== countedUpload.mode) return 'overlapsDetailed';
    return upload.exportedAt > countedUpload.exportedAt
      ? 'truncatedCopy'
      : 'replaced';
  }

  // Excluded uploads are grouped too: they still connect the exports of a count.
  return groupIntoCounts(uploads).flatMap(count => {
    const countedUpload = selectCountedUpload(
      count.filter(
        ({ id, deviceId }) => isAccepted(deviceId) && !isExcluded(id),
      ),
    );
    return count.map(upload => ({
      upload,
      status: getStatus(upload, countedUpload),
      countedUpload,
    }));
  });
}

/** `uploads` belong to one count and are sorted newest first. */
function selectCountedUpload(uploads: Upload[]): Upload | undefined {
  const detailedUploads = uploads.filter(upload => upload.mode === 'detailed');
  const completeUpload = detailedUploads.find(
    upload => !detailedUploads.some(other => isTruncatedCopy(upload, other)),
  );
  return completeUpload ?? uploads[0];
}

export function hasTrialLength(upload: Upload): boolean {
  return upload.entries.length === TRIAL_ENTRY_LIMIT;
}

/** Tests whether `upload` is exactly what the trial would export of `other`. */
function isTruncatedCopy(upload: Upload, other: Upload): boolean {
  return (
    hasTrialLength(upload) &&
    other.entries.length > TRIAL_ENTRY_LIMIT &&
    JSON.stringify(upload.entries) ===
      JSON.stringify(other.entries.slice(0, TRIAL_ENTRY_LIMIT))
  );
}
