import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import {
  listDroppedSections,
  listGaps,
  listUnknownCodes,
  listWarnings,
} from '../review/checks';
import { listConflicts, listDifferences } from '../review/conflicts';
import { listDepartments } from '../review/departments';
import { listDamagedFiles, listDevices } from '../review/devices';
import {
  listLargestAmounts,
  listLargestQuantities,
  listSectionEntries,
} from '../review/entries';
import { getReview, type Review } from '../review/review';
import { listAreas, searchSections } from '../review/totals';
import type { CountStore } from '../storage/CountStore';

const MAX_LIST_LIMIT = 100;

const listQuerySchema = z.object({
  offset: z.coerce.number().int().min(0).default(0),
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .max(MAX_LIST_LIMIT)
    .default(MAX_LIST_LIMIT),
  search: z.string().default(''),
  area: z.string().default(''),
  section: z.string().default(''),
  conflictId: z.string().default(''),
});
export type ListQuery = z.infer<typeof listQuerySchema>;

const LISTS = {
  devices: listDevices,
  'damaged-files': listDamagedFiles,
  'undecided-conflicts': review =>
    listConflicts(review).filter(({ status }) => status !== 'decided'),
  'decided-conflicts': review =>
    listConflicts(review).filter(({ status }) => status === 'decided'),
  differences: (review, query) => listDifferences(review, query.conflictId),
  areas: listAreas,
  sections: (review, query) => searchSections(review, query.search),
  departments: listDepartments,
  entries: listSectionEntries,
  warnings: listWarnings,
  gaps: listGaps,
  'dropped-sections': listDroppedSections,
  'unknown-codes': listUnknownCodes,
  'largest-quantities': listLargestQuantities,
  'largest-amounts': listLargestAmounts,
} satisfies Record<string, (review: Review, query: ListQuery) => object[]>;

export type ListName = keyof typeof LISTS;
export type ListRow<Name extends ListName> = ReturnType<
  (typeof LISTS)[Name]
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
