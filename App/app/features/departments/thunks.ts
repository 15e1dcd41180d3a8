import { setCountedDepartments } from '@app/features/inventory/slice';
import { commitSlices } from '@app/features/notices/commitSlices';
import type { AppThunk } from '@app/redux/store';

export function commitCountedDepartments(
  names: string[],
): AppThunk<Promise<boolean>> {
  return dispatch => {
    dispatch(setCountedDepartments(names));
    return dispatch(commitSlices('inventory'));
  };
}
