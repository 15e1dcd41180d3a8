import type { FastifyInstance } from 'fastify';

import {
  listAdjustmentLog,
  listAdjustmentQuestions,
} from '../review/adjustmentRows';
import {
  listDepartmentChanges,
  listSectionChanges,
  suggestSectionsByDifference,
  suggestSectionsByValue,
} from '../review/changes';
import {
  listGapRows,
  listUnfinishedSections,
  listUnplannedSections,
  listUnpricedCodes,
} from '../review/checks';
import { listDepartments } from '../review/departments';
import {
  listLargestAmounts,
  listLargestQuantities,
  listSectionEntries,
  searchEntries,
} from '../review/entries';
import { listPaceRows } from '../review/pace';
import { getReview } from '../review/review';
import { listAreas, searchSections } from '../review/totals';
import { searchVariance } from '../review/variance';
import type { CountStore } from '../storage/CountStore';
import { listQuerySchema, type ListTable } from './listQuery';
import { UPLOAD_LISTS } from './uploadLists';

const LISTS = {
  ...UPLOAD_LISTS,
  areas: listAreas,
  sections: (review, query) => searchSections(review, query.search),
  departments: listDepartments,
  entries: listSectionEntries,
  'matching-entries': (review, query) => searchEntries(review, query.search),
  variance: (review, query) => searchVariance(review, query.search),
  pace: listPaceRows,
  'section-changes': listSectionChanges,
  'department-changes': listDepartmentChanges,
  'suggestions-by-value': suggestSectionsByValue,
  'suggestions-by-difference': suggestSectionsByDifference,
  adjustments: listAdjustmentLog,
  'adjustment-questions': listAdjustmentQuestions,
  gaps: listGapRows,
  'unfinished-sections': listUnfinishedSections,
  'unplanned-sections': listUnplannedSections,
  'unknown-codes': listUnpricedCodes,
  'largest-quantities': listLargestQuantities,
  'largest-amounts': listLargestAmounts,
} satisfies ListTable;

export type ListName = keyof typeof LISTS;
export type ListRow<Name extends ListName> = ReturnType<
  ReturnType<(typeof LISTS)[Name]>['slice']
>[number];

export interface ListSlice<Row> {
  rows: Row[];
  offset: number;
  /** The length of the whole list. */
  rowCount: number;
}

export function addListRoutes(
  server: FastifyInstance,
  store: CountStore,
): void {
  for (const [name, listRows] of Object.entries(LISTS)) {
    server.get(`/api/lists/${name}`, (request): ListSlice<object> => {
      const query = listQuerySchema.parse(request.query);
      const rows = listRows(getReview(store.state), query);
      // A list can shrink while the page shows its last rows.
      const offset = query.offset < rows.length ? query.offset : 0;
      return {
        rows: rows.slice(offset, offset + query.limit),
        offset,
        rowCount: rows.length,
      };
    });
  }
}
