import type { AppThunk } from '@app/redux/store';

import { dismissErrorNotice, type Notice, showNotice } from './slice';

/**
 * Shows the notice's messages in a toast, and plays the tone of its level. With
 * no messages it hides an earlier error, which would seem to be about this input.
 */
export function announceNotice(notice: Notice): AppThunk {
  return (dispatch, _getState, { services }) => {
    dispatch(
      notice.messages.length > 0 ? showNotice(notice) : dismissErrorNotice(),
    );
    if (notice.level !== 'info') {
      services.scanFeedback.playFeedback(notice.level);
    }
  };
}
