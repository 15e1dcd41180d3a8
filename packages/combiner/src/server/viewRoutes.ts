import type { FastifyInstance } from 'fastify';

import { getBoard } from '../review/board';
import {
  getDepartmentSetup,
  listMasterDepartmentRows,
} from '../review/departments';
import { listOmissions } from '../review/omissions';
import { getReview, type Review } from '../review/review';
import { getSectionDetail, getSectionSheet } from '../review/sectionDetail';
import { getVarianceSummary } from '../review/variance';
import type { CountStore } from '../storage/CountStore';
import { type ListQuery, listQuerySchema } from './listQuery';

const VIEWS = {
  board: getBoard,
  plan: ({ visit }) => visit.plan,
  section: getSectionDetail,
  'section-sheet': getSectionSheet,
  departments: getDepartmentSetup,
  'master-departments': listMasterDepartmentRows,
  omissions: listOmissions,
  variance: getVarianceSummary,
} satisfies Record<string, (review: Review, query: ListQuery) => object>;

/** The response of each `GET /api/views/NAME`. Unlike a list, a view is sent whole. */
export type Views = {
  [Name in keyof typeof VIEWS]: ReturnType<(typeof VIEWS)[Name]>;
};

export function addViewRoutes(
  server: FastifyInstance,
  store: CountStore,
): void {
  for (const [name, getView] of Object.entries(VIEWS)) {
    server.get(`/api/views/${name}`, request =>
      getView(getReview(store.state), listQuerySchema.parse(request.query)),
    );
  }
}
