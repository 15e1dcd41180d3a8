import { announceNotice } from '@app/features/notices/thunks';
import type { AppThunk, PersistedSliceName } from '@app/redux/store';

/** Resolves to whether the slice is stored, and announces a failure. */
export function commitSlice(
  sliceName: PersistedSliceName,
): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { waitForCommit }) => {
    const isSaved = await waitForCommit(sliceName);
    if (!isSaved) {
      dispatch(announceNotice({ level: 'error', messages: ['Not saved'] }));
    }
    return isSaved;
  };
}
