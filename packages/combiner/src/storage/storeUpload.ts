import {
  addUpload,
  type DeviceCount,
  getLastReceivedAt,
} from '../combining/deviceCounts';
import type { Upload } from '../uploads/parseUpload';
import type { UploadOrigin } from '../uploads/receivedUpload';
import type { Manifest } from './manifestFile';
import { commitCounts, type DirectoryContent } from './openDirectory';
import {
  createUploadFileName,
  removeUploadFiles,
  updateUploadCache,
  writeUploadFile,
} from './uploadFiles';

const RETAINED_UPLOAD_COUNT = 3;

/**
 * Writes an upload and indexes it, then deletes the sent uploads of its count
 * beyond the newest RETAINED_UPLOAD_COUNT. Added files are never deleted.
 */
export async function storeUpload(
  directory: string,
  stored: DirectoryContent,
  {
    upload,
    bytes,
    ...arrival
  }: { upload: Upload; bytes: Buffer } & UploadOrigin,
): Promise<Pick<DirectoryContent, 'manifest' | 'counts'>> {
  const fileName = createUploadFileName();
  // It increases for each device, also when this computer's clock is set back.
  const receivedAt = Math.max(
    Date.now(),
    getLastReceivedAt(stored.counts, upload.deviceId) + 1,
  );
  const mergedCounts = addUpload(stored.counts, {
    ...upload,
    ...arrival,
    fileName,
    receivedAt,
  });
  const expiredNames = mergedCounts.flatMap(listExpiredFileNames);
  const counts = mergedCounts.map(count => ({
    ...count,
    headers: count.headers.filter(
      header => !expiredNames.includes(header.fileName),
    ),
  }));
  const content = {
    manifest: removeFailedSave(stored.manifest, upload),
    counts,
  };

  try {
    await writeUploadFile(directory, fileName, bytes);
    await commitCounts(directory, content, stored.counts);
  } catch (error) {
    await removeUploadFiles(directory, [fileName]);
    throw error;
  }
  await removeUploadFiles(directory, expiredNames);
  await updateUploadCache(
    directory,
    { upload, bytes, fileName },
    listLatestFileNames(counts),
    listLatestFileNames(stored.counts),
  );
  return content;
}

function listLatestFileNames(counts: readonly DeviceCount[]): string[] {
  return counts.flatMap(({ latestUploads }) =>
    latestUploads.map(({ fileName }) => fileName),
  );
}

/**
 * The last upload received is retained too, since its `receivedAt` orders the
 * device's counts, and so is the last with an `inventoryId`, which added items refer to.
 */
function listExpiredFileNames({
  headers,
  latestUploads,
  lateUpload,
}: DeviceCount): string[] {
  const retainedIds = [
    ...latestUploads,
    lateUpload,
    headers.find(header => header.inventoryId),
  ].map(upload => upload?.id);
  return headers
    .filter(({ source }) => source === 'network')
    .slice(RETAINED_UPLOAD_COUNT)
    .filter(
      ({ id, receivedAt }) =>
        !retainedIds.includes(id) &&
        headers.some(header => header.receivedAt > receivedAt),
    )
    .map(({ fileName }) => fileName);
}

export function addFailedSave(manifest: Manifest, upload: Upload): Manifest {
  const { deviceId, exportedAt } = upload;
  const { failedSaves } = removeFailedSave(manifest, upload);
  return failedSaves.some(failedSave => failedSave.deviceId === deviceId)
    ? manifest
    : { ...manifest, failedSaves: [...failedSaves, { deviceId, exportedAt }] };
}

/** An upload that is older than the failed one does not replace it. */
function removeFailedSave(manifest: Manifest, upload: Upload): Manifest {
  const failedSaves = manifest.failedSaves.filter(
    ({ deviceId, exportedAt }) =>
      deviceId !== upload.deviceId || exportedAt > upload.exportedAt,
  );
  return { ...manifest, failedSaves };
}
