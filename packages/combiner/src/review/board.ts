import { weakMapMemoize } from 'reselect';

import { sortNaturally } from '@shelftally/data/locations/sortNaturally';
import { indexPlan } from '@shelftally/data/plan/plan';
import { getNameKey, getSectionKey } from '@shelftally/data/plan/sectionKey';
import type { Location } from '@shelftally/data/schema';
import { getPricedAmount } from '@shelftally/data/totals/totals';
import type { Amount } from '@shelftally/data/valuation/money';

import { digestRecords } from '../adjustments/findTarget';
import { groupRows } from '../collections';
import { listUndecidedConflicts } from '../combining/combineUploads';
import type { Visit } from '../visit/visitSchema';
import type { Review } from './review';
import { indexSections } from './totals';

export type SectionStatus =
  'notStarted' | 'counted' | 'conflict' | 'recount' | 'verified' | 'empty';

export interface BoardSection extends Location {
  status: SectionStatus;
  /** From the plan. */
  description: string;
  /** True when there is a plan and it lacks this section. */
  isUnplanned: boolean;
  quantity: number;
  retailAmount: Amount | null;
}

export interface BoardArea {
  area: string;
  sections: BoardSection[];
}

export interface Board {
  areas: BoardArea[];
  plannedCount: number;
  /** The planned sections that are counted, verified or empty. */
  doneCount: number;
}

const DONE_STATUSES: SectionStatus[] = ['counted', 'verified', 'empty'];

/** Returns every planned, counted or disputed section in natural order, keyed by `getSectionKey`. */
export const indexBoardSections = weakMapMemoize(
  (review: Review): ReadonlyMap<string, BoardSection> => {
    const locationsByKey = new Map<string, Location>([
      ...Array.from(
        indexSections(review),
        ([key, { totals }]) => [key, totals] as const,
      ),
      ...indexUndecidedConflicts(review),
      ...indexPlan(review.visit.plan),
    ]);
    return new Map(
      sortNaturally(locationsByKey, ([key]) => key)
        .filter(([, { section }]) => section !== '')
        .map(([key, location]) => [
          key,
          createBoardSection(review, location, key),
        ]),
    );
  },
);

export function listBoardSections(review: Review): BoardSection[] {
  return [...indexBoardSections(review).values()];
}

export function getBoard(review: Review): Board {
  const sections = listBoardSections(review);
  const plannedSections =
    review.visit.plan.length > 0
      ? sections.filter(section => !section.isUnplanned)
      : [];
  return {
    areas: Array.from(
      groupRows(sections, ({ area }) => getNameKey(area)).values(),
      areaSections => ({
        area: areaSections[0].area,
        sections: areaSections,
      }),
    ),
    plannedCount: plannedSections.length,
    doneCount: plannedSections.filter(({ status }) =>
      DONE_STATUSES.includes(status),
    ).length,
  };
}

export function createBoardSection(
  review: Review,
  { area, section }: Location,
  key: string,
): BoardSection {
  const { plan } = review.visit;
  const plannedSection = indexPlan(plan).get(key);
  const totals = indexSections(review).get(key)?.totals;
  return {
    area,
    section,
    status: getSectionStatus(review, key),
    description: plannedSection?.description ?? '',
    isUnplanned: plan.length > 0 && !plannedSection,
    quantity: totals?.quantity ?? 0,
    retailAmount: totals ? getPricedAmount(totals) : null,
  };
}

function getSectionStatus(review: Review, key: string): SectionStatus {
  if (indexUndecidedConflicts(review).has(key)) return 'conflict';
  const mark = indexMarks(review.visit.sectionMarks).get(key);
  if (mark && mark.digest === digestSection(review, key)) return mark.status;
  return indexSections(review).has(key) ? 'counted' : 'notStarted';
}

/** Changes with any of the section's entries. It is empty when there are none. */
export function digestSection(review: Review, key: string): string {
  const deviceSections = indexSections(review).get(key)?.deviceSections ?? [];
  return deviceSections
    .map(({ rows }) => digestRecords(rows))
    .sort()
    .join();
}

const indexUndecidedConflicts = weakMapMemoize(
  ({ count }: Review) =>
    new Map(
      listUndecidedConflicts(count).map(conflict => [
        getSectionKey(conflict),
        conflict,
      ]),
    ),
);

const indexMarks = weakMapMemoize(
  (marks: Visit['sectionMarks']) =>
    new Map(marks.map(mark => [getSectionKey(mark), mark])),
);
