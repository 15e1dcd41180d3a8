import type { Upload } from '../uploads/parseUpload';
import { isContinuedAfterRollback } from './clockRollback';
import { groupIntoCounts } from './groupIntoCounts';

export type UploadStatus =
  'counted' | 'pending' | 'excluded' | 'replaced' | 'overlapsDetailed';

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
    return upload.mode === countedUpload.mode ? 'replaced' : 'overlapsDetailed';
  }

  // Excluded uploads are grouped too: they still connect the exports of a count.
  return groupIntoCounts(uploads).flatMap(count => {
    const countedUpload = chooseCountedUpload(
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

/** `uploads` belong to one count and are sorted by descending `exportedAt`. */
function chooseCountedUpload(uploads: Upload[]): Upload | undefined {
  const detailedUploads = uploads.filter(upload => upload.mode === 'detailed');
  const candidates = detailedUploads.length > 0 ? detailedUploads : uploads;
  return candidates.find(
    upload =>
      !candidates.some(other => isContinuedAfterRollback(upload, other)),
  );
}
