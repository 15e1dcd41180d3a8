import { createMessage } from '@shelftally/data/i18n/message';

import type { AppThunk, PersistedSliceName } from '@app/redux/store';

import { announceNotice } from './thunks';

/**
 * Resolves to true once every named slice is stored. The first failure is
 * announced, and resolves to false.
 */
export function commitSlices(
  ...sliceNames: PersistedSliceName[]
): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { waitForCommit }) => {
    for (const sliceName of sliceNames) {
      if (!(await waitForCommit(sliceName))) {
        dispatch(
          announceNotice({
            level: 'error',
            messages: [createMessage('notices.notSaved')],
          }),
        );
        return false;
      }
    }
    return true;
  };
}
