import { z } from 'zod';

import type { Review } from '../review/review';

const MAX_LIST_LIMIT = 100;

export const listQuerySchema = z.object({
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

/** An array, or a list that creates only the rows that are sliced. */
export interface RowList<Row> {
  length: number;
  slice(start?: number, end?: number): Row[];
}

/** The function behind each `GET /api/lists/NAME`. */
export type ListTable = Record<
  string,
  (review: Review, query: ListQuery) => RowList<object>
>;
