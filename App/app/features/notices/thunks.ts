import type { AppThunk } from '@app/redux/store';

import { type Notice, showNotice } from './slice';

/** Shows the notice's messages in a toast, and plays the tone of its level. */
export function announceNotice(notice: Notice): AppThunk {
  return (dispatch, _getState, { services }) => {
    if (notice.messages.length > 0) dispatch(showNotice(notice));
    if (notice.level !== 'info') {
      services.scanFeedback.playFeedback(notice.level);
    }
  };
}
