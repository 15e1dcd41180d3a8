import {
  type Catalog,
  isMasterLoaded,
} from '@shelftally/data/item-master/catalog';
import { findMasterItem } from '@shelftally/data/item-master/findMasterItem';
import { groupByLocation } from '@shelftally/data/locations/groupByLocation';
import { getLocationKey } from '@shelftally/data/locations/locationKey';
import { sortNaturally } from '@shelftally/data/locations/sortNaturally';
import { memoizeByReference } from '@shelftally/data/memoizeByReference';
import type { Page } from '@shelftally/data/pages';
import type { CountRecord, Location } from '@shelftally/data/schema';

import { groupRows, sumQuantities } from '../collections';
import { listUploadWarnings } from '../combining/listUploadWarnings';
import { findSectionGaps, type SectionGap } from './findSectionGaps';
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

/** The location is that of one of the code's entries. */
export interface UnknownCodeRow extends Location {
  code: string;
  entryCount: number;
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

export function listGaps({ count }: Review): SectionGap[] {
  return findSectionGaps([...count.sectionCounts, ...count.conflicts]);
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

const getUnknownRecordFilter = memoizeByReference((catalog: Catalog) =>
  memoizeByReference((page: Page<CountRecord>) =>
    page.filter(record => !findMasterItem(catalog, record.code)),
  ),
);

/** Returns the codes that the item master lacks, largest quantity first. */
export const listUnknownCodes = memoizeByReference(
  ({ count, catalog }: Review): UnknownCodeRow[] => {
    if (!isMasterLoaded(catalog)) return [];
    const recordsByCode = groupRows(
      count.pages.flatMap(getUnknownRecordFilter(catalog)),
      record => record.code,
    );
    return Array.from(recordsByCode, ([code, records]) => ({
      code,
      area: records[0].area,
      section: records[0].section,
      entryCount: records.length,
      quantity: sumQuantities(records),
    })).sort((first, second) => second.quantity - first.quantity);
  },
);
