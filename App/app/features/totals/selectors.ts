import { createSelector } from '@reduxjs/toolkit';

import { runToCompletion } from '@shelftally/data/batchJob';
import { findLocationRows } from '@shelftally/data/locations/groupByLocation';
import {
  isInScope,
  type LocationScope,
} from '@shelftally/data/locations/locationScope';
import {
  calculateOverallComparisons,
  listComparedSections,
} from '@shelftally/data/reconciliation/compareSections';
import { countItems } from '@shelftally/data/reconciliation/countItems';
import { findItemLocations } from '@shelftally/data/reconciliation/itemLocations';
import { planRename } from '@shelftally/data/reconciliation/planRename';
import {
  findReferenceFigures,
  moveReferences,
} from '@shelftally/data/reconciliation/sectionReferences';
import {
  compareItemCounts,
  sumVarianceRows,
} from '@shelftally/data/reconciliation/variance';
import type { Entry, Location } from '@shelftally/data/schema';
import { listDepartmentTotals } from '@shelftally/data/totals/departmentTotals';
import {
  calculateSectionTotals,
  listSectionTotals,
} from '@shelftally/data/totals/sectionTotals';
import { sumTotals } from '@shelftally/data/totals/totals';
import { listUnpricedItems } from '@shelftally/data/totals/unpricedItems';

import { selectDepartmentList } from '@app/features/departments/selectors';
import {
  selectAddedItems,
  selectCatalog,
  selectCountedDepartments,
  selectEntryPages,
  selectReferences,
} from '@app/features/inventory/selectors';
import { selectItemMaster } from '@app/features/item-master/selectors';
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
    selectReferences,
    (_state: RootState, location: Location) => location,
  ],
  (pages, catalog, references, location) => ({
    figures: findReferenceFigures(references, location),
    totals: calculateSectionTotals(pages, catalog, location),
    entries: findLocationRows(pages, location).reverse(),
  }),
);

export const selectDepartmentTotals = createSelector(
  [selectEntryPages, selectCatalog],
  listDepartmentTotals,
);

const selectItemCounts = createSelector(
  [selectEntryPages, selectCatalog],
  (pages, catalog) => runToCompletion(countItems(pages, catalog)),
);

/** `rows` is unsorted; `takeLargestDifferences` orders the part that is shown. */
export const selectVarianceReport = createSelector(
  [selectItemCounts, selectCatalog, selectCountedDepartments],
  (counts, catalog, departments) => {
    const variance = runToCompletion(
      compareItemCounts(counts, catalog, departments),
    );
    return { ...variance, totals: sumVarianceRows(variance.rows) };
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

export const selectUnpricedItems = createSelector(
  [selectEntryPages, selectCatalog],
  listUnpricedItems<Entry>,
);

export type ViewName = 'sections' | 'departments' | 'variance';

/** The views that have something to show. */
export const selectViewNames = createSelector(
  [selectItemMaster, selectDepartmentList, selectAddedItems],
  ({ metadata }, { usedNumbers }, addedItems) => {
    const viewNames: ViewName[] = ['sections'];
    if (
      metadata?.hasDepartments ||
      metadata?.hasCosts ||
      usedNumbers.size > 0 ||
      addedItems.some(item => item.department)
    ) {
      viewNames.push('departments');
    }
    if (metadata?.hasOnHandQuantities) viewNames.push('variance');
    return viewNames;
  },
);

/** What renaming `scope` to `name` would do. */
export const selectRenamePreview = createSelector(
  [
    selectEntryPages,
    selectReferences,
    (_state: RootState, scope: LocationScope) => scope,
    (_state: RootState, _scope: LocationScope, name: string) => name,
  ],
  (pages, references, scope, name) => {
    const { target, mergedEntryCount } = planRename(pages, scope, name);
    const hasMergedReferences =
      moveReferences(references, scope, target).length < references.length;
    return {
      target,
      mergedEntryCount,
      isMerge: mergedEntryCount > 0 || hasMergedReferences,
      hasReferences: references.some(
        reference =>
          isInScope(reference, scope) || isInScope(reference, target),
      ),
    };
  },
);
