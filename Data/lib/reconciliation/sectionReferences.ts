import { getLocationKey } from '../locations/locationKey';
import { isInScope, type LocationScope } from '../locations/locationScope';
import type { Location, SectionReference } from '../schema';
import { roundQuantity } from '../valuation/money';

export type ReferenceFigures = Omit<SectionReference, keyof Location>;

const NO_FIGURES: ReferenceFigures = {
  referenceQuantity: null,
  referenceAmount: null,
};

export function findReferenceFigures(
  references: readonly SectionReference[],
  location: Location,
): ReferenceFigures {
  return (
    references.find(reference => isInScope(reference, location)) ?? NO_FIGURES
  );
}

export function hasFigures(figures: ReferenceFigures): boolean {
  return figures.referenceQuantity !== null || figures.referenceAmount !== null;
}

/** Applies `changes` at `location`, and drops a reference left with no figure. */
export function updateReference(
  references: readonly SectionReference[],
  location: Location,
  changes: Partial<ReferenceFigures>,
): SectionReference[] {
  const updatedReference = {
    ...findReferenceFigures(references, location),
    ...location,
    ...changes,
  };
  return [
    ...references.filter(reference => !isInScope(reference, location)),
    updatedReference,
  ].filter(hasFigures);
}

/**
 * Moves the references in `scope` to `target`. The figures of two merged
 * sections are summed, as their entries are.
 */
export function moveReferences(
  references: readonly SectionReference[],
  scope: LocationScope,
  target: LocationScope,
): SectionReference[] {
  const referencesByKey = new Map<string, SectionReference>();
  for (const original of references) {
    const reference = isInScope(original, scope)
      ? { ...original, ...target }
      : original;
    const key = getLocationKey(reference);
    const duplicate = referencesByKey.get(key);
    referencesByKey.set(
      key,
      duplicate ? mergeReferences(duplicate, reference) : reference,
    );
  }
  return [...referencesByKey.values()];
}

function mergeReferences(
  first: SectionReference,
  second: SectionReference,
): SectionReference {
  const sumFigures = (name: keyof ReferenceFigures): number | null =>
    first[name] === null
      ? second[name]
      : roundQuantity(first[name] + (second[name] ?? 0));
  return {
    ...first,
    referenceQuantity: sumFigures('referenceQuantity'),
    referenceAmount: sumFigures('referenceAmount'),
  };
}
