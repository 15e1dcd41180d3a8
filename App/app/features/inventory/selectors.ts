import { createSelector } from '@reduxjs/toolkit';

import {
  type CountingState,
  isQuantityExpected,
  type Prompt,
} from '@shelftally/data/counting/countingState';
import { getCurrentLocation } from '@shelftally/data/counting/handleLocation';
import type { RejectedScan } from '@shelftally/data/counting/rejectedScan';
import { getCurrencyRules } from '@shelftally/data/currency/currencyRules';
import { applyTrialLimit } from '@shelftally/data/licence/trialLimit';
import {
  countRows,
  getEarlierPages,
  type Pages,
  takeLastRows,
} from '@shelftally/data/pages';
import type { Entry, SectionReference } from '@shelftally/data/schema';
import { createRunningTotalsCalculator } from '@shelftally/data/totals/runningTotals';
import { calculateSectionTotals } from '@shelftally/data/totals/sectionTotals';
import { sumTotals } from '@shelftally/data/totals/totals';
import { createCatalog } from '@shelftally/data/valuation/catalog';

import { selectMasterIndex } from '@app/features/item-master/selectors';
import { selectIsUnlocked } from '@app/features/licence/selectors';
import {
  selectCurrency,
  selectSettings,
} from '@app/features/settings/selectors';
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
    selectCurrency,
  ],
  (masterIndex, departments, addedItems, currency) =>
    createCatalog(masterIndex, {
      ...getCurrencyRules(currency, masterIndex.master.pages),
      departments,
      addedItems,
    }),
);

export function selectEntryPages(state: RootState): Pages<Entry> {
  return state.inventory.pages;
}

function selectEarlierPages(state: RootState): Pages<Entry> {
  return getEarlierPages(selectEntryPages(state));
}

const selectEarlierEntryCount = createSelector([selectEarlierPages], countRows);

export function selectEntryCount(state: RootState): number {
  const lastPage = selectEntryPages(state).at(-1) ?? [];
  return selectEarlierEntryCount(state) + lastPage.length;
}

/** Returns the function that lists the newest `limit` entries, newest first. */
export const selectNewestEntriesGetter = createSelector(
  [selectEntryPages],
  pages =>
    (limit: number): Entry[] =>
      takeLastRows(pages, limit),
);

export function selectNewestEntry(state: RootState): Entry | undefined {
  return takeLastRows(state.inventory.pages, 1)[0];
}

export const selectCurrentLocation = createSelector(
  [selectSettings],
  getCurrentLocation,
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

export function selectPriceDepartmentNumber(state: RootState): number | null {
  return state.inventory.counting.priceDepartmentNumber;
}

export function selectIsNewCountQuestionOpen(state: RootState): boolean {
  return state.inventory.counting.newCountQuestion !== null;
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

const NO_PAGES: Pages<RejectedScan> = [];

/** The rows under Not counted, newest first. */
export const selectRejectedScans = createSelector(
  [
    ({ rejectedScans }: RootState) =>
      rejectedScans.isDismissed ? NO_PAGES : rejectedScans.pages,
  ],
  pages => pages.flat().reverse(),
);

/** How many rows an Undo of "Dismiss all" would bring back. */
export function selectDismissedScanCount({ rejectedScans }: RootState): number {
  return rejectedScans.isDismissed ? countRows(rejectedScans.pages) : 0;
}

export function selectRevision(state: RootState): number {
  return state.inventory.revision;
}

type ExportStatus = 'never' | 'outdated' | 'current';

export function selectExportStatus(state: RootState): ExportStatus {
  const { revision, exportedRevision } = state.inventory;
  if (exportedRevision === null) return 'never';
  return exportedRevision === revision ? 'current' : 'outdated';
}

/** When the count was last exported or sent in full, even if it has changed since. */
export function selectFullExportTime(state: RootState): number | null {
  const { fullExportTime, exportedRevision } = state.inventory;
  if (fullExportTime !== null || exportedRevision === null) {
    return fullExportTime;
  }
  // Storage version 1 did not keep the time. The newest entry's is the nearest.
  return selectNewestEntry(state)?.createdAt ?? null;
}

/** Like `selectFullExportTime`, but null when the count is empty or has changed since. */
export function selectCurrentExportTime(state: RootState): number | null {
  return selectExportStatus(state) === 'current' && selectNewestEntry(state)
    ? selectFullExportTime(state)
    : null;
}

export function selectLastExportedAt(state: RootState): number | null {
  return state.inventory.lastExportedAt;
}

export function selectInventoryId(state: RootState): string | null {
  return state.inventory.inventoryId;
}

export function selectVisitId(state: RootState): string | null {
  return state.inventory.visitId;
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
