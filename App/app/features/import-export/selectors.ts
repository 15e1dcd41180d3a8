import { createSelector } from '@reduxjs/toolkit';

import { applyTrialLimit } from '@shelftally/data/licence/trialLimit';

import { selectEntryPages } from '@app/features/inventory/selectors';
import { selectIsUnlocked } from '@app/features/licence/selectors';

/** The entries that may leave the device. Every file and upload starts here. */
export const selectExportablePages = createSelector(
  [selectEntryPages, selectIsUnlocked],
  (pages, isUnlocked) => (isUnlocked ? pages : applyTrialLimit(pages)),
);
