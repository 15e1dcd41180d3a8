import { groupRows } from '../../collections';
import {
  combineStoredUploads,
  getCombineOptions,
} from '../../combining/combineStoredUploads';
import { answerByPolicy } from '../../combining/combineUploads';
import { type DeviceCount, mergeCounts } from '../../combining/deviceCounts';
import {
  compareUploads,
  type ReceivedUpload,
} from '../../uploads/receivedUpload';
import {
  createManifest,
  type Exclusion,
  type Manifest,
  type Version1Manifest,
} from '../manifestFile';
import type { UploadReader } from '../uploadFiles';
import { chooseCountedUpload, groupUploads } from './groupUploads';
import { migrateDecisions } from './migrateDecisions';

// What version 1 did without asking.
const VERSION_1_POLICY = {
  beforeGap: true,
  cleared: true,
  unordered: true,
  newerSummary: false,
  overlappingSummary: true,
  lateUpload: true,
};

/** Returns the choices that give version 1's total, with no new question. Writes nothing. */
export async function migrateDirectory(
  { devices, labelPatterns, excludedIds, decisions }: Version1Manifest,
  fileNames: string[],
  reader: UploadReader,
): Promise<{ manifest: Manifest; counts: DeviceCount[] }> {
  const counts: DeviceCount[] = [];
  const exclusions: Exclusion[] = [];
  for await (const { deviceId, uploads } of readByDevice(fileNames, reader)) {
    const isDeviceExcluded =
      !devices.some(device => device.deviceId === deviceId) &&
      uploads.every(({ id }) => excludedIds.includes(id));
    if (isDeviceExcluded) exclusions.push({ kind: 'device', id: deviceId });

    for (const group of groupUploads(uploads)) {
      const usedUploads = listUsedUploads(group, excludedIds);
      const isCountExcluded = usedUploads.length === 0;
      let mergedCounts: DeviceCount[] = [];
      for (const upload of group.toReversed()) {
        if (isCountExcluded || usedUploads.includes(upload)) {
          mergedCounts = [mergeCounts(mergedCounts, upload)];
        } else {
          exclusions.push({ kind: 'file', id: upload.fileName });
        }
      }
      for (const count of mergedCounts) {
        counts.push(count);
        if (isCountExcluded && !isDeviceExcluded) {
          exclusions.push({ kind: 'count', id: count.id });
        }
      }
    }
  }
  for (const { fileName } of reader.damagedFiles) {
    if (excludedIds.includes(fileName)) {
      exclusions.push({ kind: 'file', id: fileName });
    }
  }

  const manifest = { ...createManifest(), devices, labelPatterns, exclusions };
  manifest.answers = answerByPolicy(
    counts,
    getCombineOptions(manifest),
    VERSION_1_POLICY,
  );
  const { conflicts } = combineStoredUploads({ manifest, counts });
  manifest.decisions = migrateDecisions(conflicts, decisions);
  return { manifest, counts };
}

/** Omits the excluded uploads of a count, and any other that would replace the counted one. */
function listUsedUploads(
  group: ReceivedUpload[],
  excludedIds: string[],
): ReceivedUpload[] {
  const includedUploads = group.filter(({ id }) => !excludedIds.includes(id));
  const countedUpload = chooseCountedUpload(includedUploads);
  return includedUploads.filter(
    upload =>
      countedUpload &&
      (upload.mode !== countedUpload.mode ||
        compareUploads(upload, countedUpload) >= 0),
  );
}

/** Reads each file twice, so that only one device's uploads are in memory at a time. */
async function* readByDevice(
  fileNames: string[],
  reader: UploadReader,
): AsyncGenerator<{ deviceId: string; uploads: ReceivedUpload[] }> {
  const files: { deviceId: string; fileName: string }[] = [];
  for (const fileName of fileNames) {
    const upload = await reader.readUnindexedUpload(fileName);
    if (upload) files.push({ deviceId: upload.deviceId, fileName });
  }
  for (const [deviceId, deviceFiles] of groupRows(
    files,
    file => file.deviceId,
  )) {
    const uploads: ReceivedUpload[] = [];
    for (const { fileName } of deviceFiles) {
      const upload = await reader.readUnindexedUpload(fileName);
      if (upload) uploads.push(upload);
    }
    yield { deviceId, uploads };
  }
}
