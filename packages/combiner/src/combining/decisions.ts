import { z } from 'zod';

import { locationSchema } from '@shelftally/data/schema';

import type { Conflict, ConflictSide } from './conflicts';

/** A side as it was when the leader decided. */
const decidedSideSchema = z.object({
  id: z.string(),
  isKept: z.boolean(),
  entryCount: z.int(),
  startTime: z.int(),
  endTime: z.int(),
});
type DecidedSide = z.infer<typeof decidedSideSchema>;

export const decisionSchema = locationSchema.extend({
  sides: z.array(decidedSideSchema),
});
export type Decision = z.infer<typeof decisionSchema>;

export function createDecision(
  { area, section, sides }: Conflict,
  keptSideIds: string[],
): Decision {
  return {
    area,
    section,
    sides: sides.map(({ id, rows, startTime, endTime }) => ({
      id,
      isKept: keptSideIds.includes(id),
      entryCount: rows.length,
      startTime,
      endTime,
    })),
  };
}

/** Returns the kept sides, or none when `decision` no longer covers the conflict. */
export function applyDecision(
  { sides }: Conflict,
  decision: Decision,
): ConflictSide[] {
  const keptIds = decision.sides
    .filter(side => side.isKept)
    .map(side => side.id);
  const keptSides = sides.filter(side => keptIds.includes(side.id));
  const isCovered = sides.every(side =>
    decision.sides.some(decidedSide => isSameSide(side, decidedSide)),
  );
  // A discarded side may be the only count of what a missing side held.
  const isComplete =
    keptSides.length === keptIds.length || keptSides.length === sides.length;
  return isCovered && isComplete ? keptSides : [];
}

/**
 * A kept side can change freely, unless it was deleted and counted anew. A
 * discarded side cannot gain entries, which would be left out unseen.
 */
function isSameSide(side: ConflictSide, decided: DecidedSide): boolean {
  if (side.id !== decided.id) return false;
  return decided.isKept
    ? side.startTime <= decided.endTime && side.endTime >= decided.startTime
    : side.startTime >= decided.startTime &&
        side.endTime <= decided.endTime &&
        side.rows.length <= decided.entryCount;
}
