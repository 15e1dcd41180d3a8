import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import {
  type CountingState,
  isQuantityExpected,
  type Prompt,
} from '@shelftally/data/counting/countingState';
import { getCurrentLocation } from '@shelftally/data/counting/handleLocation';
import type { CountingContext } from '@shelftally/data/counting/transition';
import {
  arePagesIdentical,
  countRows,
  type Pages,
  takeLastRows,
} from '@shelftally/data/pages';
import type { Entry, RejectedScan } from '@shelftally/data/schema';
import { calculateSectionTotals } from '@shelftally/data/totals/sectionTotals';
import { sumTotals } from '@shelftally/data/totals/totals';

import { selectCatalog } from '@app/features/item-master/selectors';
import { selectSettings } from '@app/features/settings/selectors';
import type { RootState } from '@app/redux/store';

export function selectEntryPages(state: RootState): Pages<Entry> {
  return state.inventory.pages;
}

export const selectEntryCount = createSelector([selectEntryPages], countRows);

export function selectNewestEntry(state: RootState): Entry | undefined {
  return takeLastRows(state.inventory.pages, 1)[0];
}

export const selectCurrentLocation = createSelector(
  [selectSettings],
  getCurrentLocation,
);

/** Every page but the last. A scan changes only the last, so this keeps its reference. */
const selectEarlierPages = createSelector(
  [selectEntryPages],
  pages => pages.slice(0, -1),
  {
    memoize: lruMemoize,
    memoizeOptions: { resultEqualityCheck: arePagesIdentical },
  },
);

const selectEarlierSectionTotals = createSelector(
  [selectEarlierPages, selectCatalog, selectCurrentLocation],
  calculateSectionTotals,
);

export const selectCurrentSectionTotals = createSelector(
  [
    selectEarlierSectionTotals,
    selectEntryPages,
    selectCatalog,
    selectCurrentLocation,
  ],
  (earlierTotals, pages, catalog, location) =>
    sumTotals([
      earlierTotals,
      calculateSectionTotals(pages.slice(-1), catalog, location),
    ]),
);

export function selectCountingState(state: RootState): CountingState {
  return state.inventory.counting;
}

export function selectCountingContext(state: RootState): CountingContext {
  return {
    settings: selectSettings(state),
    catalog: selectCatalog(state),
    pages: selectEntryPages(state),
  };
}

export function selectPrompt(state: RootState): Prompt | null {
  return state.inventory.counting.prompt;
}

export function selectIsQuantityExpected(state: RootState): boolean {
  return isQuantityExpected(state.inventory.counting);
}

export function selectIsPreviousItemOn(state: RootState): boolean {
  return state.inventory.counting.isPreviousItemOn;
}

export function selectRestorableEntry(state: RootState): Entry | undefined {
  return state.inventory.counting.removedEntries.at(-1);
}

export function selectRejectedScanPages(state: RootState): Pages<RejectedScan> {
  return state.rejectedScans.pages;
}

export function selectNewestRejectedScan(
  state: RootState,
): RejectedScan | undefined {
  return takeLastRows(state.rejectedScans.pages, 1)[0];
}

export function selectRevision(state: RootState): number {
  return state.inventory.revision;
}

export type ExportStatus = 'never' | 'outdated' | 'current';

export function selectExportStatus(state: RootState): ExportStatus {
  const { revision, exportedRevision } = state.inventory;
  if (exportedRevision === null) return 'never';
  return exportedRevision === revision ? 'current' : 'outdated';
}
