import type { Message } from '@shelftally/data/i18n/message';
import {
  groupByLocation,
  type LocationGroup,
} from '@shelftally/data/locations/groupByLocation';
import { getLocationKey } from '@shelftally/data/locations/locationKey';
import { sortNaturally } from '@shelftally/data/locations/sortNaturally';
import type { Location } from '@shelftally/data/schema';

import { sumQuantities } from '../collections';
import type { DroppedRecord } from '../combining/deviceCounts';
import { listUploadWarnings } from '../combining/listUploadWarnings';
import { isCounted } from '../combining/uploadStatus';
import { groupLocationRuns } from '../uploads/locationRuns';
import { getDeviceName, type Review } from './review';

export interface WarningRow {
  deviceName: string;
  exportedAt: number;
  message: Message;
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
  const rows = review.count.uploads
    .filter(
      ({ upload, status }) => isCounted(status) && upload.mode === 'detailed',
    )
    .flatMap(({ count, upload }) =>
      [...groupByLocation(count.droppedRecords)]
        .filter(([key]) => !groupLocationRuns(upload.entries).has(key))
        .map(([, group]) =>
          createDroppedSectionRow(
            group,
            getDeviceName(review, upload.deviceId),
          ),
        ),
    );
  return sortNaturally(rows, getLocationKey);
}

function createDroppedSectionRow(
  { area, section, rows }: LocationGroup<DroppedRecord>,
  deviceName: string,
): DroppedSectionRow {
  const exportedAt = rows.reduce(
    (time, row) => Math.max(time, row.exportedAt),
    -Infinity,
  );
  const quantity = sumQuantities(
    rows.filter(row => row.exportedAt === exportedAt),
  );
  return { area, section, deviceName, exportedAt, quantity };
}
