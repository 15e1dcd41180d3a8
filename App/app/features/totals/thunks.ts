import { createMessage } from '@shelftally/data/i18n/message';
import { formatLocation } from '@shelftally/data/locations/locationKey';
import { resolveLocation } from '@shelftally/data/locations/locationName';
import {
  isInScope,
  type LocationScope,
} from '@shelftally/data/locations/locationScope';
import { planRename } from '@shelftally/data/reconciliation/planRename';
import {
  type ReferenceFigures,
  updateReference,
} from '@shelftally/data/reconciliation/sectionReferences';
import type { Location } from '@shelftally/data/schema';

import {
  selectCurrentLocation,
  selectEntryPages,
  selectReferences,
} from '@app/features/inventory/selectors';
import {
  deleteEntriesInScope,
  renameScope,
  replaceReferences,
} from '@app/features/inventory/slice';
import { commitSlices } from '@app/features/notices/commitSlices';
import { announceNotice } from '@app/features/notices/thunks';
import { mergeSettings } from '@app/features/settings/slice';
import type { AppThunk } from '@app/redux/store';

export function commitReferenceFigures(
  location: Location,
  changes: Partial<ReferenceFigures>,
): AppThunk<Promise<boolean>> {
  return (dispatch, getState) => {
    const references = selectReferences(getState());
    dispatch(replaceReferences(updateReference(references, location, changes)));
    return dispatch(commitSlices('inventory'));
  };
}

/**
 * Renames an area or section in the entries, the reference figures and the
 * current location. `name` must pass `validateLocationName`.
 */
export function renameLocation(
  scope: LocationScope,
  name: string,
): AppThunk<Promise<boolean>> {
  return (dispatch, getState) => {
    const state = getState();
    const { target, caseVariantSections } = planRename(
      selectEntryPages(state),
      scope,
      name,
    );

    dispatch(
      renameScope({
        scope,
        target,
        caseVariantSections,
        updatedAt: Date.now(),
      }),
    );

    const currentLocation = selectCurrentLocation(state);
    const { area, section } = resolveLocation(
      selectEntryPages(getState()),
      isInScope(currentLocation, scope)
        ? { ...currentLocation, ...target }
        : currentLocation,
    );
    dispatch(mergeSettings({ currentArea: area, currentSection: section }));

    return dispatch(commitSlices('inventory', 'settings'));
  };
}

/** Deletes a section's entries. Its reference figures stay, for the recount. */
export function deleteSection(location: Location): AppThunk<Promise<boolean>> {
  return dispatch => {
    dispatch(deleteEntriesInScope(location));

    dispatch(
      announceNotice({
        level: 'info',
        messages: [
          createMessage('totals.section.deleted', {
            location: formatLocation(location),
          }),
        ],
      }),
    );
    return dispatch(commitSlices('inventory'));
  };
}
