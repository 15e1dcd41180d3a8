import { createSelector } from '@reduxjs/toolkit';

import { DEFAULT_UPLOAD_PORT } from '@shelftally/data/exports/uploadPort';
import { applyTrialLimit } from '@shelftally/data/licence/trialLimit';

import { selectEntryPages } from '@app/features/inventory/selectors';
import { selectIsUnlocked } from '@app/features/licence/selectors';
import { selectSettings } from '@app/features/settings/selectors';

/** The entries that may leave the device. Every file and upload starts here. */
export const selectExportablePages = createSelector(
  [selectEntryPages, selectIsUnlocked],
  (pages, isUnlocked) => (isUnlocked ? pages : applyTrialLimit(pages)),
);

/** Null in trial, and while no host is set. */
export const selectUploadTarget = createSelector(
  [selectSettings, selectIsUnlocked],
  ({ wifiHost: host, wifiPort }, isUnlocked) => {
    if (!isUnlocked || !host) return null;
    const port = wifiPort ?? DEFAULT_UPLOAD_PORT;
    return { host, port, address: `${host}:${port}` };
  },
);
