import { getLocationKey } from '@shelftally/data/locations/locationKey';
import type { Location } from '@shelftally/data/schema';
import { calculateSectionTotals } from '@shelftally/data/totals/sectionTotals';
import type { Totals } from '@shelftally/data/totals/totals';
import { findProduct } from '@shelftally/data/valuation/findProduct';

import type { ConflictOutcome } from '../combining/combineUploads';
import { getDeviceName, type Review } from './review';

export interface ConflictSideRow extends Totals {
  id: string;
  deviceName: string;
  lastCountedAt: number;
  isKept: boolean;
}

export interface ConflictRow extends Location {
  id: string;
  /** `changed` means that a side changed after the leader's decision. */
  status: 'undecided' | 'changed' | 'decided';
  sides: ConflictSideRow[];
}

export interface DifferenceRow {
  code: string;
  description: string;
  /** One per side, in the conflict's order. */
  quantities: number[];
}

export function listConflicts(review: Review): ConflictRow[] {
  const decidedKeys = new Set(
    review.state.manifest.decisions.map(getLocationKey),
  );
  function getStatus(conflict: ConflictOutcome): ConflictRow['status'] {
    if (conflict.keptSides.length > 0) return 'decided';
    return decidedKeys.has(getLocationKey(conflict)) ? 'changed' : 'undecided';
  }
  return review.count.conflicts.map(conflict => ({
    id: conflict.id,
    area: conflict.area,
    section: conflict.section,
    status: getStatus(conflict),
    sides: conflict.sides.map(side => ({
      id: side.id,
      deviceName: getDeviceName(review, side.upload.deviceId),
      lastCountedAt: side.lastCountedAt,
      isKept: conflict.keptSides.includes(side),
      ...calculateSectionTotals([side.rows], review.catalog, side),
    })),
  }));
}

/** Returns the items whose quantity differs between sides, largest first. */
export function listDifferences(
  { count, catalog }: Review,
  conflictId: string,
): DifferenceRow[] {
  const sides =
    count.conflicts.find(({ id }) => id === conflictId)?.sides ?? [];
  const rowsByCode = new Map<string, DifferenceRow>();
  for (const [sideIndex, side] of sides.entries()) {
    for (const record of side.rows) {
      // Two scanners can send different forms of one item's code.
      const { item, source } = findProduct(catalog, record.code);
      const code = item && source !== 'scaleLabel' ? item.code : record.code;
      const row = rowsByCode.get(code) ?? {
        code: record.code,
        description: item?.description ?? '',
        quantities: sides.map(() => 0),
      };
      row.quantities[sideIndex] =
        (row.quantities[sideIndex] ?? 0) + record.quantity;
      rowsByCode.set(code, row);
    }
  }
  return [...rowsByCode.values()]
    .filter(row => calculateRange(row) > 0)
    .sort((first, second) => calculateRange(second) - calculateRange(first));
}

function calculateRange({ quantities }: DifferenceRow): number {
  return Math.max(...quantities) - Math.min(...quantities);
}
