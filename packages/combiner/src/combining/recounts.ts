import { weakMapMemoize } from 'reselect';
import { z } from 'zod';

import { getSectionKey } from '@shelftally/data/plan/sectionKey';
import { type CountRecord, locationSchema } from '@shelftally/data/schema';

import { groupRows } from '../collections';
import type { CountOutcome } from './chooseEntries';
import type { ConflictCandidate } from './conflicts';
import { listSectionCounts } from './sectionCounts';

/** A device's count of a section, as it was when the leader marked the section to recount. */
export const recountSchema = locationSchema.extend({
  deviceId: z.string(),
  /** The `createdAt` of its newest entry. */
  endTime: z.int(),
});
export type Recount = z.infer<typeof recountSchema>;

/**
 * Returns the counted sections of `outcome`. Entries that follow a mark to
 * recount get a `countId` of their own, so that they conflict with the earlier ones.
 */
export function listConflictCandidates(
  { count, upload, segments }: CountOutcome,
  recounts: readonly Recount[],
): ConflictCandidate[] {
  const deviceRecounts = recounts.filter(
    ({ deviceId }) => deviceId === count.deviceId,
  );
  return listSectionCounts(upload, segments).flatMap(sectionCount => {
    const endTimes = deviceRecounts
      .filter(recount => getSectionKey(recount) === getSectionKey(sectionCount))
      .map(recount => recount.endTime);
    if (endTimes.length === 0) return { countId: count.id, sectionCount };
    return Array.from(
      groupByRecountIndex(sectionCount.rows, ...endTimes),
      ([recountIndex, rows]) => ({
        countId: recountIndex === 0 ? count.id : `${count.id}:${recountIndex}`,
        sectionCount: { ...sectionCount, rows },
      }),
    );
  });
}

const groupByRecountIndex = weakMapMemoize(
  (rows: CountRecord[], ...endTimes: number[]) =>
    groupRows(
      rows,
      ({ createdAt }) => endTimes.filter(time => createdAt > time).length,
    ),
);
