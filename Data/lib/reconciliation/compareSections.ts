import { getLocationKey } from '../locations/locationKey';
import { sortNaturally } from '../locations/sortNaturally';
import type { SectionReference } from '../schema';
import type { SectionTotals } from '../totals/sectionTotals';
import {
  createEmptyTotals,
  getPricedAmount,
  type Totals,
} from '../totals/totals';
import { convertToAmount, convertToThousandths } from '../valuation/money';
import type { ReferenceFigures } from './sectionReferences';

/** A counted `Amount`, or quantity in thousandths, against its reference figure. */
export interface Comparison {
  countedValue: bigint;
  referenceValue: bigint;
  sectionCount: number;
  /** Entries missing from `countedValue`. Always 0 for a quantity. */
  unpricedEntryCount: number;
}

/** Null where there is no reference figure, or no counted figure to compare it with. */
export interface Comparisons {
  quantityComparison: Comparison | null;
  amountComparison: Comparison | null;
}

export interface ComparedSection extends SectionTotals, Partial<Comparisons> {}

export function compareSection(
  totals: Totals,
  { referenceQuantity, referenceAmount }: ReferenceFigures,
): Comparisons {
  if (totals.entryCount === 0) {
    return { quantityComparison: null, amountComparison: null };
  }
  return {
    quantityComparison: createComparison(
      convertToThousandths(totals.quantity),
      referenceQuantity === null
        ? null
        : convertToThousandths(referenceQuantity),
      0,
    ),
    amountComparison: createComparison(
      getPricedAmount(totals),
      referenceAmount === null ? null : convertToAmount(referenceAmount),
      totals.unpricedEntryCount,
    ),
  };
}

function createComparison(
  countedValue: bigint | null,
  referenceValue: bigint | null,
  unpricedEntryCount: number,
): Comparison | null {
  return countedValue === null || referenceValue === null
    ? null
    : { countedValue, referenceValue, sectionCount: 1, unpricedEntryCount };
}

/**
 * Adds the comparisons to each section that has a reference. A reference whose
 * section was deleted for a recount gets an empty row, so it stays editable.
 */
export function listComparedSections(
  sections: readonly SectionTotals[],
  references: readonly SectionReference[],
): ComparedSection[] {
  const rowsByKey = new Map<string, ComparedSection>(
    sections.map(row => [getLocationKey(row), row]),
  );
  for (const reference of references) {
    const { area, section } = reference;
    const key = getLocationKey(reference);
    const row = rowsByKey.get(key) ?? { area, section, ...createEmptyTotals() };
    rowsByKey.set(key, { ...row, ...compareSection(row, reference) });
  }
  return rowsByKey.size > sections.length
    ? sortNaturally(rowsByKey.values(), getLocationKey)
    : [...rowsByKey.values()];
}

/** Sums quantities and amounts separately, each over the sections that compare it. */
export function calculateOverallComparisons(
  sections: readonly ComparedSection[],
): Comparisons {
  return {
    quantityComparison: sumComparisons(
      sections.flatMap(section => section.quantityComparison ?? []),
    ),
    amountComparison: sumComparisons(
      sections.flatMap(section => section.amountComparison ?? []),
    ),
  };
}

function sumComparisons(comparisons: Comparison[]): Comparison | null {
  if (comparisons.length === 0) return null;
  return comparisons.reduce((sum, addend) => ({
    countedValue: sum.countedValue + addend.countedValue,
    referenceValue: sum.referenceValue + addend.referenceValue,
    sectionCount: sum.sectionCount + addend.sectionCount,
    unpricedEntryCount: sum.unpricedEntryCount + addend.unpricedEntryCount,
  }));
}

/** Positive when the count exceeds the reference. A zero reference has no ratio. */
export function calculateDifference({
  countedValue,
  referenceValue,
}: Comparison): { difference: bigint; ratio: number | null } {
  const difference = countedValue - referenceValue;
  return {
    difference,
    ratio:
      referenceValue === 0n
        ? null
        : Number(difference) / Math.abs(Number(referenceValue)),
  };
}
