import type { ExportMode } from '@shelftally/data/exports/exportOptions';
import type { Message } from '@shelftally/data/i18n/message';
import { sortNaturally } from '@shelftally/data/locations/sortNaturally';

import { groupRows } from '../collections';
import { getLastReceivedAt } from '../combining/deviceCounts';
import { listUploadWarnings } from '../combining/listUploadWarnings';
import { getTimeRange, type TimeRange } from '../combining/segments';
import type { ClassifiedUpload, UploadStatus } from '../combining/uploadStatus';
import { hasExclusion } from '../storage/manifestFile';
import type { DamagedFile } from '../storage/uploadFiles';
import { groupLocationRuns } from '../uploads/locationRuns';
import { getDeviceName, type Review } from './review';

const DEVICE_STATUSES = ['pending', 'accepted', 'excluded'] as const;

/** The latest upload of one count, in one mode. */
export interface UploadRow extends TimeRange {
  countId: string;
  mode: ExportMode;
  status: UploadStatus;
  entryCount: number;
  sectionCount: number;
  warnings: Message[];
}

export interface DeviceRow {
  deviceId: string;
  name: string;
  status: (typeof DEVICE_STATUSES)[number];
  lastReceivedAt: number;
  /** Oldest count first. */
  uploads: UploadRow[];
}

export interface DamagedFileRow extends DamagedFile {
  isExcluded: boolean;
}

export interface FailedSaveRow {
  deviceId: string;
  deviceName: string;
  exportedAt: number;
}

/** Returns the devices that have sent entries, in the order of DEVICE_STATUSES. */
export function listDevices(review: Review): DeviceRow[] {
  const uploadsByDevice = groupRows(
    review.count.uploads,
    ({ upload }) => upload.deviceId,
  );
  const devices = sortNaturally(
    Array.from(uploadsByDevice, ([deviceId, uploads]) => ({
      deviceId,
      name: getDeviceName(review, deviceId),
      status: getDeviceStatus(review, deviceId),
      lastReceivedAt: getLastReceivedAt(review.state.counts, deviceId),
      uploads: uploads.map(createUploadRow),
    })),
    device => device.name,
  );
  return DEVICE_STATUSES.flatMap(status =>
    devices.filter(device => device.status === status),
  );
}

function getDeviceStatus(
  { state: { manifest } }: Review,
  deviceId: string,
): DeviceRow['status'] {
  if (hasExclusion(manifest, 'device', deviceId)) return 'excluded';
  return manifest.devices.some(device => device.deviceId === deviceId)
    ? 'accepted'
    : 'pending';
}

function createUploadRow(classifiedUpload: ClassifiedUpload): UploadRow {
  const { count, upload, status } = classifiedUpload;
  const { mode, entries } = upload;
  return {
    ...getTimeRange(entries),
    countId: count.id,
    mode,
    status,
    entryCount: entries.length,
    sectionCount: mode === 'detailed' ? groupLocationRuns(entries).size : 0,
    warnings: listUploadWarnings(classifiedUpload),
  };
}

export function listDamagedFiles({ state }: Review): DamagedFileRow[] {
  return state.damagedFiles.map(file => ({
    ...file,
    isExcluded: hasExclusion(state.manifest, 'file', file.fileName),
  }));
}

export function listFailedSaves(review: Review): FailedSaveRow[] {
  const { manifest } = review.state;
  return manifest.failedSaves
    .filter(({ deviceId }) => !hasExclusion(manifest, 'device', deviceId))
    .map(row => ({ ...row, deviceName: getDeviceName(review, row.deviceId) }));
}
