import { createSelector } from '@reduxjs/toolkit';

import { DEFAULT_UPLOAD_PORT } from '@shelftally/data/exports/uploadPort';

import { selectIsUnlocked } from '@app/features/licence/selectors';
import { selectSettings } from '@app/features/settings/selectors';

/** Null in trial, and while no host is set. */
export const selectUploadTarget = createSelector(
  [selectSettings, selectIsUnlocked],
  ({ wifiHost: host, wifiPort }, isUnlocked) => {
    if (!isUnlocked || !host) return null;
    const port = wifiPort ?? DEFAULT_UPLOAD_PORT;
    return { host, port, address: `${host}:${port}` };
  },
);
