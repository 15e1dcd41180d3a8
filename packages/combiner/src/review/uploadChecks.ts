import { groupByLocation } from '@shelftally/data/locations/groupByLocation';
import { getLocationKey } from '@shelftally/data/locations/locationKey';
import { sortNaturally } from '@shelftally/data/locations/sortNaturally';
import type { Location } from '@shelftally/data/schema';

import { sumQuantities } from '../collections';
import { listUploadWarnings } from '../combining/listUploadWarnings';
import { getDeviceName, type Review } from './review';

export interface WarningRow {
  deviceName: string;
  exportedAt: number;
  message: string;
}

/** The figures are those of the last export that held the section. */
export interface DroppedSectionRow extends Location {
  deviceName: string;
  exportedAt: number;
  quantity: number;
}

export function listWarnings(review: Review): WarningRow[] {
  return review.count.uploads.flatMap(classifiedUpload =>
    listUploadWarnings(classifiedUpload).map(message => ({
      deviceName: getDeviceName(review, classifiedUpload.upload.deviceId),
      exportedAt: classifiedUpload.upload.exportedAt,
      message,
    })),
  );
}

/** Returns the sections of replaced uploads that their replacement lacks. */
export function listDroppedSections(review: Review): DroppedSectionRow[] {
  const rowsByKey = new Map<string, DroppedSectionRow>();
  for (const { upload, status, countedUpload } of review.count.uploads) {
    if (status !== 'replaced' || !countedUpload) continue;
    const countedGroups = groupByLocation(countedUpload.entries);
    for (const [locationKey, group] of groupByLocation(upload.entries)) {
      const rowKey = countedUpload.id + locationKey;
      if (countedGroups.has(locationKey) || rowsByKey.has(rowKey)) continue;
      rowsByKey.set(rowKey, {
        area: group.area,
        section: group.section,
        deviceName: getDeviceName(review, upload.deviceId),
        exportedAt: upload.exportedAt,
        quantity: sumQuantities(group.rows),
      });
    }
  }
  return sortNaturally(rowsByKey.values(), getLocationKey);
}
