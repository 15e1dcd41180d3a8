import { weakMapMemoize } from 'reselect';

import type { DisplayText } from '@shelftally/data/i18n/message';
import { isMasterLoaded } from '@shelftally/data/item-master/masterIndex';
import { getPricedAmount, sumTotals } from '@shelftally/data/totals/totals';
import { describeProduct } from '@shelftally/data/valuation/describeProduct';
import { findProduct } from '@shelftally/data/valuation/findProduct';

import { listUndecidedConflicts } from '../combining/combineUploads';
import { type BoardSection, listBoardSections } from './board';
import { type CodeTotals, listCodeTotals } from './codeTotals';
import {
  findSectionGaps,
  isWithinGap,
  type SectionGap,
} from './findSectionGaps';
import type { Review } from './review';
import { listSections } from './totals';

export interface GapRow extends SectionGap {
  isChecked: boolean;
}

export interface UnpricedCodeRow extends CodeTotals {
  description: DisplayText;
  isInMaster: boolean;
}

/** A plan replaces this check. */
export const listGapRows = weakMapMemoize(
  ({ count, visit }: Review): GapRow[] => {
    if (visit.plan.length > 0) return [];
    return findSectionGaps([
      ...count.deviceSections,
      ...listUndecidedConflicts(count),
    ]).map(gap => ({
      ...gap,
      isChecked: visit.checkedGaps.some(checkedGap =>
        isWithinGap(gap, checkedGap),
      ),
    }));
  },
);

/** Returns the planned sections that are not started, and those marked for a recount. */
export function listUnfinishedSections(review: Review): BoardSection[] {
  return listBoardSections(review).filter(
    ({ status }) => status === 'notStarted' || status === 'recount',
  );
}

export function listUnplannedSections(review: Review): BoardSection[] {
  return listBoardSections(review).filter(section => section.isUnplanned);
}

/** Counts the signs that a part of the store is missing, or counted under a wrong name. */
export function countCoverageWarnings(review: Review): number {
  return (
    listGapRows(review).filter(gap => !gap.isChecked).length +
    listUnfinishedSections(review).length +
    listUnplannedSections(review).length
  );
}

/** Returns the codes that add nothing to the amount, largest quantity first; none for a count by quantity alone. */
export const listUnpricedCodes = weakMapMemoize(
  (review: Review): UnpricedCodeRow[] => {
    const { catalog } = review;
    if (
      !isMasterLoaded(catalog) &&
      getPricedAmount(sumTotals(listSections(review))) === null
    ) {
      return [];
    }
    return listCodeTotals(review, ({ product }) => product.unitPrice === null)
      .flatMap(totals => {
        const product = findProduct(catalog, totals.code);
        return product.unitPrice === null
          ? {
              description: describeProduct(product),
              isInMaster: product.source === 'master',
              ...totals,
            }
          : [];
      })
      .sort((first, second) => second.quantity - first.quantity);
  },
);
