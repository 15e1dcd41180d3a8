import { createSelector } from '@reduxjs/toolkit';

import { findLocationRows } from '@shelftally/data/locations/groupByLocation';
import {
  calculateOverallComparisons,
  listComparedSections,
} from '@shelftally/data/reconciliation/compareSections';
import { findItemLocations } from '@shelftally/data/reconciliation/itemLocations';
import {
  calculateCountedVariance,
  listVarianceRows,
  sumVarianceRows,
} from '@shelftally/data/reconciliation/variance';
import type { Location } from '@shelftally/data/schema';
import { listDepartmentTotals } from '@shelftally/data/totals/departmentTotals';
import {
  calculateSectionTotals,
  listSectionTotals,
} from '@shelftally/data/totals/sectionTotals';
import { sumTotals } from '@shelftally/data/totals/totals';

import {
  selectCatalog,
  selectEntryPages,
  selectReferences,
} from '@app/features/inventory/selectors';
import type { RootState } from '@app/redux/store';

const selectSectionTotals = createSelector(
  [selectEntryPages, selectCatalog],
  listSectionTotals,
);

export const selectSectionReport = createSelector(
  [selectSectionTotals, selectReferences],
  (sections, references) => {
    const rows = listComparedSections(sections, references);
    return {
      rows,
      areaCount: new Set(sections.map(({ area }) => area.toUpperCase())).size,
      sectionCount: sections.length,
      grandTotal: sumTotals(sections),
      comparisons: calculateOverallComparisons(rows),
    };
  },
);

export const selectSectionDetails = createSelector(
  [
    selectEntryPages,
    selectCatalog,
    (_state: RootState, location: Location) => location,
  ],
  (pages, catalog, location) => ({
    totals: calculateSectionTotals(pages, catalog, location),
    entries: findLocationRows(pages, location).reverse(),
  }),
);

export const selectDepartmentTotals = createSelector(
  [selectEntryPages, selectCatalog],
  listDepartmentTotals,
);

const selectCountedVariance = createSelector(
  [selectEntryPages, selectCatalog],
  calculateCountedVariance,
);

/** `rows` is unsorted; `takeLargestDifferences` orders the part that is shown. */
export const selectVarianceReport = createSelector(
  [
    selectCountedVariance,
    selectCatalog,
    (_state: RootState, departments: readonly string[]) => departments,
  ],
  (variance, catalog, departments) => {
    const rows = listVarianceRows(variance, catalog, departments);
    return {
      rows,
      totals: sumVarianceRows(rows),
      unknownEntryCount: variance.unknownEntryCount,
      noOnHandEntryCount: variance.noOnHandEntryCount,
    };
  },
);

export const selectItemLocations = createSelector(
  [
    selectEntryPages,
    selectCatalog,
    (_state: RootState, itemCode: string) => itemCode,
  ],
  findItemLocations,
);
