import { getProductKey } from '@shelftally/data/codes/matchKeys';
import type { DisplayText } from '@shelftally/data/i18n/message';
import { getSectionKey } from '@shelftally/data/plan/sectionKey';
import type { Location } from '@shelftally/data/schema';
import { calculateSectionTotals } from '@shelftally/data/totals/sectionTotals';
import type { Totals } from '@shelftally/data/totals/totals';
import { describeProduct } from '@shelftally/data/valuation/describeProduct';
import { findProduct } from '@shelftally/data/valuation/findProduct';
import { roundQuantity } from '@shelftally/data/valuation/money';

import type { ConflictOutcome } from '../combining/combineUploads';
import { getDeviceName, type Review } from './review';

export interface ConflictSideRow extends Location, Totals {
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
  description: DisplayText;
  /** One per side, in the conflict's order. */
  quantities: number[];
}

export function listConflicts(review: Review): ConflictRow[] {
  const decidedKeys = new Set(
    review.state.manifest.decisions.map(getSectionKey),
  );
  function getStatus(conflict: ConflictOutcome): ConflictRow['status'] {
    if (conflict.keptSides.length > 0) return 'decided';
    return decidedKeys.has(getSectionKey(conflict)) ? 'changed' : 'undecided';
  }
  return review.count.conflicts.map(conflict => ({
    id: conflict.id,
    area: conflict.area,
    section: conflict.section,
    status: getStatus(conflict),
    sides: conflict.sides.map(side => ({
      id: side.id,
      deviceName: getDeviceName(review, side.deviceId),
      area: side.area,
      section: side.section,
      lastCountedAt: side.endTime,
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
      const product = findProduct(catalog, record.code);
      const { item, source } = product;
      const code =
        item && source !== 'scaleLabel'
          ? item.code
          : getProductKey(record.code);
      const row = rowsByCode.get(code) ?? {
        code: record.code,
        description: describeProduct(product),
        quantities: sides.map(() => 0),
      };
      row.quantities[sideIndex] = roundQuantity(
        (row.quantities[sideIndex] ?? 0) + record.quantity,
      );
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
