import { weakMapMemoize } from 'reselect';
import { z } from 'zod';

import { getSectionKey } from '@shelftally/data/plan/sectionKey';
import { type CountRecord, locationSchema } from '@shelftally/data/schema';

import { groupRows } from '../collections';
import type { CountOutcome } from './chooseEntries';
import type { ConflictCandidate } from './conflicts';
import { splitIntoSections } from './deviceSections';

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
  const recountsByKey = groupRows(
    recounts.filter(({ deviceId }) => deviceId === count.deviceId),
    getSectionKey,
  );
  return splitIntoSections(upload, segments).flatMap(deviceSection => {
    const endTimes = recountsByKey
      .get(getSectionKey(deviceSection))
      ?.map(recount => recount.endTime);
    if (!endTimes) return { countId: count.id, deviceSection };
    return Array.from(
      groupByRecountIndex(deviceSection.rows, ...endTimes),
      ([recountIndex, rows]) => ({
        countId: recountIndex === 0 ? count.id : `${count.id}:${recountIndex}`,
        deviceSection: { ...deviceSection, rows },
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
