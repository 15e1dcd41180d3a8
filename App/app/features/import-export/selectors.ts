import { createSelector } from '@reduxjs/toolkit';

import { countRows, takeFirstRows } from '@shelftally/data/pages';
import type {
  CountSource,
  ReportSource,
} from '@shelftally/data/reports/reportModel';
import type { ReportSettings } from '@shelftally/data/reports/reportSettings';

import {
  selectCatalog,
  selectCountedDepartments,
  selectEntryCount,
  selectEntryPages,
  selectExportablePages,
} from '@app/features/inventory/selectors';
import type { RootState } from '@app/redux/store';

import type { ExportChoices } from './slice';

export function selectExportChoices(state: RootState): ExportChoices {
  return state.exportOptions.choices;
}

export function selectOldestEntryId(state: RootState): string | null {
  return takeFirstRows(selectEntryPages(state), 1)[0]?.id ?? null;
}

/**
 * The store's name and the date apply only while their count's oldest entry
 * exists, so they end with the count however its entries were deleted.
 */
export const selectReportSettings = createSelector(
  [(state: RootState) => state.exportOptions.report, selectOldestEntryId],
  ({ settings, oldestEntryId }, currentEntryId): ReportSettings =>
    oldestEntryId === currentEntryId
      ? settings
      : { ...settings, storeName: '', valuationDate: '' },
);

export const selectCountSource = createSelector(
  [
    selectExportablePages,
    selectEntryCount,
    selectCatalog,
    selectCountedDepartments,
  ],
  (pages, entryCount, catalog, countedDepartments): CountSource => ({
    pages,
    catalog,
    countedDepartments,
    omittedEntryCount: entryCount - countRows(pages),
  }),
);

export const selectReportSource = createSelector(
  [selectCountSource, selectReportSettings],
  (source, settings): ReportSource => ({ ...source, settings }),
);
