import type { ExportMode } from '@shelftally/data/exports/exportOptions';
import { groupByLocation } from '@shelftally/data/locations/groupByLocation';
import { sortNaturally } from '@shelftally/data/locations/sortNaturally';

import { groupRows } from '../collections';
import {
  type ClassifiedUpload,
  type UploadStatus,
} from '../combining/classifyUploads';
import { hasTrialLength } from '../combining/trialLength';
import type { DamagedFile } from '../storage/uploadFiles';
import { getDeviceName, type Review } from './review';

export interface UploadRow {
  id: string;
  exportedAt: number;
  mode: ExportMode;
  status: UploadStatus;
  entryCount: number;
  sectionCount: number;
  hasTrialLength: boolean;
}

export interface DeviceRow {
  deviceId: string;
  name: string;
  /** An ignored device is not accepted, and all its uploads are excluded. */
  status: 'accepted' | 'pending' | 'ignored';
  lastExportedAt: number;
  /** Newest first. */
  uploads: UploadRow[];
}

export interface DamagedFileRow extends DamagedFile {
  isExcluded: boolean;
}

/** Returns the pending devices first, then the accepted, then the ignored. */
export function listDevices(review: Review): DeviceRow[] {
  const uploadsByDevice = groupRows(
    review.count.uploads,
    ({ upload }) => upload.deviceId,
  );
  const devices = sortNaturally(
    Array.from(uploadsByDevice, ([deviceId, uploads]) =>
      createDeviceRow(review, deviceId, uploads.map(createUploadRow)),
    ),
    device => device.name,
  );
  return ['pending', 'accepted', 'ignored'].flatMap(status =>
    devices.filter(device => device.status === status),
  );
}

function createDeviceRow(
  review: Review,
  deviceId: string,
  uploads: UploadRow[],
): DeviceRow {
  const isPending = uploads.some(upload => upload.status === 'pending');
  const unacceptedStatus = isPending ? 'pending' : 'ignored';
  // After a clock rollback, a replaced upload can have the largest exportedAt.
  const currentUploads = uploads.filter(({ status }) => status !== 'replaced');
  return {
    deviceId,
    name: getDeviceName(review, deviceId),
    status: review.deviceNames.has(deviceId) ? 'accepted' : unacceptedStatus,
    lastExportedAt: Math.max(
      ...currentUploads.map(upload => upload.exportedAt),
    ),
    uploads: uploads.toSorted(
      (first, second) => second.exportedAt - first.exportedAt,
    ),
  };
}

function createUploadRow({ upload, status }: ClassifiedUpload): UploadRow {
  const { id, exportedAt, mode, entries } = upload;
  return {
    id,
    exportedAt,
    mode,
    status,
    entryCount: entries.length,
    sectionCount: mode === 'detailed' ? groupByLocation(entries).size : 0,
    hasTrialLength: hasTrialLength(upload),
  };
}

export function listDamagedFiles({ state }: Review): DamagedFileRow[] {
  return state.damagedFiles.map(file => ({
    ...file,
    isExcluded: state.manifest.excludedIds.includes(file.fileName),
  }));
}
