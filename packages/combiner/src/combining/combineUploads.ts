import { groupByLocation } from '@shelftally/data/locations/groupByLocation';
import { getLocationKey } from '@shelftally/data/locations/locationKey';
import { sortNaturally } from '@shelftally/data/locations/sortNaturally';
import type { Pages } from '@shelftally/data/pages';
import type { CountRecord } from '@shelftally/data/schema';

import { groupRows } from '../collections';
import type { Upload } from '../uploads/parseUpload';
import {
  type ClassifiedUpload,
  classifyUploads,
  type UploadFilter,
} from './classifyUploads';
import {
  type Conflict,
  type ConflictResolver,
  type ConflictSide,
  createConflict,
  type SectionCount,
} from './conflicts';

export interface CombineOptions extends UploadFilter {
  resolveConflict: ConflictResolver;
}

export interface ConflictOutcome extends Conflict {
  /** Empty while the conflict is undecided. */
  keptSides: ConflictSide[];
}

export interface CombinedCount {
  uploads: ClassifiedUpload[];
  /** In natural order of area and section. */
  conflicts: ConflictOutcome[];
  /** What the store total consists of. Undecided sections are omitted. */
  sectionCounts: SectionCount[];
  /**
   * The rows of `sectionCounts`. A page keeps its identity between calls, so
   * the totals memoized for it stay valid.
   */
  pages: Pages<CountRecord>;
}

/** The result is independent of the order and repetition of `uploads`. */
export function combineUploads(
  uploads: readonly Upload[],
  options: CombineOptions,
): CombinedCount {
  const classifiedUploads = classifyUploads(uploads, options);
  const sectionCountsByKey = groupRows(
    listCountedUploads(classifiedUploads).flatMap(listSectionCounts),
    getLocationKey,
  );

  const sectionCounts: SectionCount[] = [];
  const conflicts: ConflictOutcome[] = [];
  for (const candidates of sectionCountsByKey.values()) {
    const hasSection = candidates[0].upload.mode === 'detailed';
    if (hasSection && candidates.length > 1) {
      const conflict = createConflict(candidates);
      const keptSides = options.resolveConflict(conflict);
      conflicts.push({ ...conflict, keptSides });
      sectionCounts.push(...keptSides);
    } else {
      sectionCounts.push(...candidates);
    }
  }
  return {
    uploads: classifiedUploads,
    conflicts: sortNaturally(conflicts, getLocationKey),
    sectionCounts,
    pages: sectionCounts.map(sectionCount => sectionCount.rows),
  };
}

export function listUndecidedConflicts(count: CombinedCount): Conflict[] {
  return count.conflicts.filter(conflict => conflict.keptSides.length === 0);
}

/** Records with equal `createdAt` keep the order that they had on the device. */
export function listRecordsOldestFirst(count: CombinedCount): CountRecord[] {
  const omittedRecords = new Set(
    count.conflicts
      .flatMap(({ sides, keptSides }) =>
        sides.filter(side => !keptSides.includes(side)),
      )
      .flatMap(side => side.rows),
  );
  return listCountedUploads(count.uploads)
    .flatMap(upload => upload.entries)
    .filter(record => !omittedRecords.has(record))
    .sort((first, second) => first.createdAt - second.createdAt);
}

function listCountedUploads(uploads: ClassifiedUpload[]): Upload[] {
  return uploads
    .filter(({ status }) => status === 'counted')
    .map(({ upload }) => upload);
}

function listSectionCounts(upload: Upload): SectionCount[] {
  return Array.from(groupByLocation(upload.entries).values(), group => ({
    ...group,
    upload,
  }));
}
