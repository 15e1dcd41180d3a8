import type { BatchJob } from '@shelftally/data/batchJob';
import { forEachInBatches } from '@shelftally/data/exports/rowBatches';
import { createMessage } from '@shelftally/data/i18n/message';
import { InputError } from '@shelftally/data/InputError';
import type {
  CountSource,
  ReportSource,
} from '@shelftally/data/reports/reportModel';
import type { CountRecord } from '@shelftally/data/schema';

import { listAdjustmentRows } from '../review/adjustmentRows';
import { getDeviceName, getReview, type Review } from '../review/review';
import { getSummary } from '../review/summary';
import { indexSections, listDeviceSections } from '../review/totals';
import type { CountStore } from '../storage/CountStore';
import { sortOldestFirst } from './sortOldestFirst';

/** @throws InputError while the count is empty, or anything awaits the leader. */
export function getExportableReview(store: CountStore): Review {
  const review = getReview(store.state);
  if (!getSummary(review).isExportable) {
    throw new InputError(createMessage('combinerExport.notExportable'));
  }
  return review;
}

export function* createCountSource({
  count,
  catalog,
  visit,
}: Review): BatchJob<CountSource> {
  return {
    pages: yield* sortOldestFirst(count.pages),
    catalog,
    countedDepartments: visit.countedDepartments,
    omittedEntryCount: 0,
  };
}

/** `visitName` stands in for a store name that the leader has not typed. */
export function* createReportSource(
  review: Review,
  visitName: string,
): BatchJob<ReportSource> {
  const { report } = review.visit;
  return {
    ...(yield* createCountSource(review)),
    settings: { ...report, storeName: report.storeName || visitName },
  };
}

/** Adds who counted each entry, and the leader's adjustments. */
export function* createWorkbookSource(
  review: Review,
  visitName: string,
): BatchJob<ReportSource> {
  // Any other record belongs to the first count of its section.
  const deviceIdsByRecord = new Map<CountRecord, string>();
  for (const { deviceSections } of indexSections(review).values()) {
    for (const { deviceId, rows } of deviceSections.slice(1)) {
      yield* forEachInBatches(rows, record =>
        deviceIdsByRecord.set(record, deviceId),
      );
    }
  }
  function getCounterName(record: CountRecord): string {
    const deviceId =
      deviceIdsByRecord.get(record) ??
      listDeviceSections(review, record)[0]?.deviceId;
    return getDeviceName(review, deviceId ?? '');
  }
  return {
    ...(yield* createReportSource(review, visitName)),
    getCounterName,
    adjustments: listAdjustmentRows(review),
  };
}
