import { weakMapMemoize } from 'reselect';

import { compareText } from '@shelftally/data/compareText';
import type { CountRecord } from '@shelftally/data/schema';

import { groupRows } from '../collections';
import type { Upload } from '../uploads/parseUpload';

/**
 * Partitions uploads into counts. A count is the exports that one device made
 * between two deletions of its inventory: those connected by shared records,
 * directly or through other exports. Each count is sorted by descending
 * `exportedAt`, whatever the order and repetition of `uploads`.
 */
export const groupIntoCounts = weakMapMemoize(
  (uploads: readonly Upload[]): Upload[][] => {
    const uploadsById = new Map(uploads.map(upload => [upload.id, upload]));
    const sortedUploads = [...uploadsById.values()].sort(compareUploads);
    const uploadsByDevice = groupRows(sortedUploads, upload => upload.deviceId);
    return [...uploadsByDevice.values()].flatMap(findConnectedComponents);
  },
);

/** At equal `exportedAt` the longer export is newer, since a count grows. */
function compareUploads(first: Upload, second: Upload): number {
  return (
    compareText(first.deviceId, second.deviceId) ||
    second.exportedAt - first.exportedAt ||
    second.entries.length - first.entries.length ||
    compareText(first.id, second.id)
  );
}

function findConnectedComponents(uploads: Upload[]): Upload[][] {
  const components: Upload[][] = [];
  const unvisited = new Set(uploads);
  for (const root of unvisited) {
    unvisited.delete(root);
    const component = new Set([root]);
    // A Set's iterator also visits the members added during the iteration.
    for (const member of component) {
      for (const neighbor of findOverlappingUploads(member, [...unvisited])) {
        unvisited.delete(neighbor);
        component.add(neighbor);
      }
    }
    components.push(uploads.filter(upload => component.has(upload)));
  }
  return components;
}

function findOverlappingUploads(upload: Upload, others: Upload[]): Upload[] {
  const candidates = others.filter(other =>
    hasIntersection(getUploadInterval(upload), getUploadInterval(other)),
  );
  if (candidates.length === 0) return [];

  const recordsByCode = groupRows(upload.entries, record => record.code);
  function isShared(otherRecord: CountRecord, other: Upload): boolean {
    const otherInterval = getRecordInterval(otherRecord, other);
    return (recordsByCode.get(otherRecord.code) ?? []).some(record =>
      hasIntersection(getRecordInterval(record, upload), otherInterval),
    );
  }
  return candidates.filter(other =>
    other.entries.some(record => isShared(record, other)),
  );
}

interface Interval {
  start: number;
  end: number;
}

function hasIntersection(first: Interval, second: Interval): boolean {
  return first.start <= second.end && second.start <= first.end;
}

/**
 * A summarized record holds every entry of its code from `createdAt` until the
 * export, so it still overlaps a count whose earliest entry was later deleted.
 */
function getRecordInterval(record: CountRecord, upload: Upload): Interval {
  const start = record.createdAt;
  const isSummarized = upload.mode === 'summarized';
  return {
    start,
    end: isSummarized ? Math.max(start, upload.exportedAt) : start,
  };
}

const getUploadInterval = weakMapMemoize((upload: Upload): Interval => {
  const bounds = { start: Infinity, end: -Infinity };
  for (const record of upload.entries) {
    const { start, end } = getRecordInterval(record, upload);
    bounds.start = Math.min(bounds.start, start);
    bounds.end = Math.max(bounds.end, end);
  }
  return bounds;
});
