import path from 'node:path';

import type { Totals } from '@shelftally/data/totals/totals';

import { listDepartments } from '../review/departments';
import { getReview } from '../review/review';
import { listSections } from '../review/totals';
import type { CountState, CountStore } from '../storage/CountStore';
import type { Manifest } from '../storage/manifestFile';
import { updateVisit } from './updateVisit';
import type { PreviousVisit, StoredTotals } from './visitSchema';

/** What a later visit of the same store takes from an earlier one. */
export interface VisitTemplate {
  manifest: Manifest;
  previousVisit: PreviousVisit;
}

export function createVisitTemplate({
  directory,
  state,
}: CountStore): VisitTemplate {
  const review = getReview(state);
  return {
    manifest: state.manifest,
    previousVisit: {
      name: path.basename(directory),
      sections: listSections(review)
        .filter(({ section }) => section !== '')
        .map(row => ({
          area: row.area,
          section: row.section,
          ...createStoredTotals(row),
        })),
      departments: listDepartments(review).map(row => ({
        department: row.department,
        ...createStoredTotals(row),
      })),
    },
  };
}

function createStoredTotals({ quantity, retailAmount }: Totals): StoredTotals {
  return { quantity, retailAmount: String(retailAmount) };
}

/** Sets a new visit up like an earlier one. The master is not copied, since its prices are old. */
export function applyVisitTemplate(
  state: CountState,
  { manifest, previousVisit }: VisitTemplate,
): Manifest {
  const { currency, plan, departments, rules } = manifest.visit;
  const report = { ...manifest.visit.report, storeName: '', valuationDate: '' };
  return {
    ...updateVisit(state, {
      currency,
      plan,
      departments,
      rules,
      report,
      previousVisit,
    }),
    labelPatterns: manifest.labelPatterns,
  };
}
