import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import {
  type CountingState,
  isQuantityExpected,
  type Prompt,
} from '@shelftally/data/counting/countingState';
import { getCurrentLocation } from '@shelftally/data/counting/handleLocation';
import type { CountingContext } from '@shelftally/data/counting/transition';
import { applyTrialLimit } from '@shelftally/data/licence/trialLimit';
import {
  arePagesIdentical,
  countRows,
  type Pages,
  takeLastRows,
} from '@shelftally/data/pages';
import type {
  Entry,
  RejectedScan,
  SectionReference,
} from '@shelftally/data/schema';
import { createRunningTotalsCalculator } from '@shelftally/data/totals/runningTotals';
import { calculateSectionTotals } from '@shelftally/data/totals/sectionTotals';
import { sumTotals } from '@shelftally/data/totals/totals';
import { createCatalog } from '@shelftally/data/valuation/catalog';

import { selectMasterIndex } from '@app/features/item-master/selectors';
import { selectIsUnlocked } from '@app/features/licence/selectors';
import { selectSettings } from '@app/features/settings/selectors';
import type { RootState } from '@app/redux/store';

export const selectAddedItems = createSelector(
  [(state: RootState) => state.addedItems.pages],
  pages => pages.flat(),
);

export const selectCatalog = createSelector(
  [
    selectMasterIndex,
    (state: RootState) => selectSettings(state).departments,
    selectAddedItems,
  ],
  (masterIndex, departments, addedItems) =>
    createCatalog(masterIndex, { departments, addedItems }),
);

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

const selectRunningTotalsCalculator = createSelector(
  [selectCatalog, selectCurrentLocation],
  createRunningTotalsCalculator,
);

export const selectCurrentSectionTotals = createSelector(
  [selectEarlierSectionTotals, selectEntryPages, selectRunningTotalsCalculator],
  (earlierTotals, pages, calculateRunningTotals) =>
    sumTotals([earlierTotals, calculateRunningTotals(pages.at(-1) ?? [])]),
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

/** The entries that may leave the device. Every file and upload starts here. */
export const selectExportablePages = createSelector(
  [selectEntryPages, selectIsUnlocked],
  (pages, isUnlocked) => (isUnlocked ? pages : applyTrialLimit(pages)),
);

export function selectReferences(state: RootState): SectionReference[] {
  return state.inventory.references;
}

export function selectCountedDepartments(state: RootState): string[] {
  return state.inventory.countedDepartments;
}
