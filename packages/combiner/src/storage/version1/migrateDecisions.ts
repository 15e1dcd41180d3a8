import { groupRows } from '../../collections';
import type { Conflict, ConflictSide } from '../../combining/conflicts';
import { createDecision, type Decision } from '../../combining/decisions';
import { hashJson } from '../../hashJson';
import type { Version1Manifest } from '../manifestFile';

/**
 * Returns the decisions that keep the sides that version 1 counted. It compared
 * names only without letter case, so it counted both `01` and `1`.
 */
export function migrateDecisions(
  conflicts: Conflict[],
  decisions: Version1Manifest['decisions'],
): Decision[] {
  function listCountedSides(
    locationKey: string,
    sides: ConflictSide[],
  ): ConflictSide[] {
    if (sides.length === 1) return sides;
    const conflictId = hashJson([
      locationKey,
      sides.map(getVersion1SideId).sort(),
    ]);
    const decision = decisions.find(other => other.conflictId === conflictId);
    return sides.filter(side =>
      decision?.keptSideIds.includes(getVersion1SideId(side)),
    );
  }

  return conflicts.flatMap(conflict => {
    const sidesByKey = groupRows(conflict.sides, ({ area, section }) =>
      `${area}\n${section}`.toUpperCase(),
    );
    const sideLists = Array.from(sidesByKey, ([key, sides]) =>
      listCountedSides(key, sides),
    );
    if (sideLists.some(sides => sides.length === 0)) return [];
    return createDecision(
      conflict,
      sideLists.flat().map(side => side.id),
    );
  });
}

function getVersion1SideId({ deviceId, rows }: ConflictSide): string {
  const digest = hashJson(
    rows.map(row => [row.code, row.quantity, row.createdAt]),
  );
  return hashJson([deviceId, digest]);
}
