import { listMovedItems } from '@shelftally/data/departments/departmentList';
import type { Department } from '@shelftally/data/schema';

import { upsertAddedItem } from '@app/features/inventory/addedItemsSlice';
import { selectAddedItems } from '@app/features/inventory/selectors';
import { setCountedDepartments } from '@app/features/inventory/slice';
import { commitSlices } from '@app/features/notices/commitSlices';
import { selectSettings } from '@app/features/settings/selectors';
import { mergeSettings } from '@app/features/settings/slice';
import type { AppThunk } from '@app/redux/store';

export function commitCountedDepartments(
  names: string[],
): AppThunk<Promise<boolean>> {
  return dispatch => {
    dispatch(setCountedDepartments(names));
    return dispatch(commitSlices('inventory'));
  };
}

/** Stores `departments`, and updates the added items of a renamed department. */
export function commitDepartments(
  departments: Department[],
): AppThunk<Promise<boolean>> {
  return (dispatch, getState) => {
    const state = getState();
    const movedItems = listMovedItems(
      selectAddedItems(state),
      selectSettings(state).departments,
      departments,
    );
    movedItems.forEach(item => dispatch(upsertAddedItem(item)));
    dispatch(mergeSettings({ departments }));
    return dispatch(commitSlices('settings', 'addedItems', 'inventory'));
  };
}
