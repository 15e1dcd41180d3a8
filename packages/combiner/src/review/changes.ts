import { weakMapMemoize } from 'reselect';

import { getSectionKey } from '@shelftally/data/plan/sectionKey';
import type { Location } from '@shelftally/data/schema';
import type { Totals } from '@shelftally/data/totals/totals';
import type { DepartmentKey } from '@shelftally/data/valuation/findProduct';
import { roundQuantity } from '@shelftally/data/valuation/money';

import type { PreviousVisit, StoredTotals } from '../visit/visitSchema';
import {
  type BoardSection,
  indexBoardSections,
  listBoardSections,
  type SectionStatus,
} from './board';
import { listDepartments } from './departments';
import type { Review } from './review';
import { indexSections } from './totals';

type ComparedTotals = Pick<Totals, 'quantity' | 'retailAmount'>;

/** This visit's figures beside those of the previous visit. */
export interface TotalsChange {
  previous: ComparedTotals;
  current: ComparedTotals;
  difference: ComparedTotals;
}

export interface SectionChange extends Location, TotalsChange {
  status: SectionStatus;
}

export interface DepartmentChange extends TotalsChange {
  department: DepartmentKey;
}

/** Returns the sections of either visit, keyed by `getSectionKey`. */
export const indexSectionChanges = weakMapMemoize(
  (review: Review): ReadonlyMap<string, SectionChange> => {
    const { previousVisit } = review.visit;
    const changes = new Map<string, SectionChange>();
    if (!previousVisit) return changes;
    const previousSections = indexPreviousSections(previousVisit);
    const sections = indexBoardSections(review);
    for (const [key, { area, section }] of new Map<string, Location>([
      ...previousSections,
      ...sections,
    ])) {
      changes.set(key, {
        area,
        section,
        status: sections.get(key)?.status ?? 'notStarted',
        ...compareTotals(
          previousSections.get(key),
          indexSections(review).get(key)?.totals,
        ),
      });
    }
    return changes;
  },
);

const indexPreviousSections = weakMapMemoize(
  ({ sections }: PreviousVisit) =>
    new Map(sections.map(section => [getSectionKey(section), section])),
);

export function listSectionChanges(review: Review): SectionChange[] {
  return sortByChange([...indexSectionChanges(review).values()]);
}

export function listDepartmentChanges(review: Review): DepartmentChange[] {
  const { previousVisit } = review.visit;
  if (!previousVisit) return [];
  const previousRows = new Map(
    previousVisit.departments.map(row => [row.department, row]),
  );
  const rows = new Map(
    listDepartments(review).map(row => [row.department, row]),
  );
  return sortByChange(
    Array.from(
      new Set([...rows.keys(), ...previousRows.keys()]),
      department => ({
        department,
        ...compareTotals(previousRows.get(department), rows.get(department)),
      }),
    ),
  );
}

/** Returns the counted sections that are not verified, largest amount first. */
export function suggestSectionsByValue(review: Review): BoardSection[] {
  return listBoardSections(review)
    .filter(({ status }) => status === 'counted')
    .sort(compareMagnitudes);
}

/** Returns the counted sections that are not verified, largest change first. */
export function suggestSectionsByDifference(review: Review): SectionChange[] {
  return listSectionChanges(review).filter(
    ({ status, difference }) =>
      status === 'counted' &&
      (difference.retailAmount !== 0n || difference.quantity !== 0),
  );
}

function compareTotals(
  stored: StoredTotals | undefined,
  totals: Totals | undefined,
): TotalsChange {
  const previous = {
    quantity: stored?.quantity ?? 0,
    retailAmount: BigInt(stored?.retailAmount ?? 0),
  };
  const current = {
    quantity: totals?.quantity ?? 0,
    retailAmount: totals?.retailAmount ?? 0n,
  };
  const difference = {
    quantity: roundQuantity(current.quantity - previous.quantity),
    retailAmount: current.retailAmount - previous.retailAmount,
  };
  return { previous, current, difference };
}

function sortByChange<Row extends TotalsChange>(rows: Row[]): Row[] {
  return rows.sort((first, second) =>
    compareMagnitudes(first.difference, second.difference),
  );
}

type Figures = Pick<BoardSection, 'quantity' | 'retailAmount'>;

/** Orders by absolute amount, then by absolute quantity, largest first. */
function compareMagnitudes(first: Figures, second: Figures): number {
  return (
    Math.abs(Number(second.retailAmount)) -
      Math.abs(Number(first.retailAmount)) ||
    Math.abs(second.quantity) - Math.abs(first.quantity)
  );
}
