import { weakMapMemoize } from 'reselect';

import { formatLocation } from '@shelftally/data/locations/locationKey';
import {
  listSectionTotals,
  type SectionTotals,
} from '@shelftally/data/totals/sectionTotals';
import { sumTotals, type Totals } from '@shelftally/data/totals/totals';

import { groupRows } from '../collections';
import type { Review } from './review';

export interface AreaTotals extends Totals {
  /** Empty for the records of summarized files. */
  area: string;
  sectionCount: number;
}

export const listSections = weakMapMemoize(({ count, catalog }: Review) =>
  listSectionTotals(count.pages, catalog),
);

export function searchSections(review: Review, query: string): SectionTotals[] {
  const upperCaseQuery = query.trim().toUpperCase();
  return listSections(review).filter(section =>
    formatLocation(section).toUpperCase().includes(upperCaseQuery),
  );
}

export function listAreas(review: Review): AreaTotals[] {
  const sectionsByArea = groupRows(listSections(review), ({ area }) =>
    area.toUpperCase(),
  );
  return Array.from(sectionsByArea.values(), sections => ({
    area: sections[0].area,
    sectionCount: sections.filter(({ section }) => section !== '').length,
    ...sumTotals(sections),
  }));
}
