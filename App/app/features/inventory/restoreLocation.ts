import { mergeSettings } from '@app/features/settings/slice';
import type { AppThunk } from '@app/redux/store';

/**
 * Runs at each start. The settings commit separately from the entries, so after
 * a failed write or a stop their location can be older than the newest entry's.
 */
export function restoreLocation(): AppThunk {
  return (dispatch, getState) => {
    const { currentLocation } = getState().inventory;
    if (!currentLocation) return;
    const { area, section } = currentLocation;
    dispatch(mergeSettings({ currentArea: area, currentSection: section }));
  };
}
