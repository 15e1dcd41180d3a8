import { createMessage } from '@shelftally/data/i18n/message';
import {
  handleShelfCheckLine,
  type ShelfCheckOutcome,
} from '@shelftally/data/shelf-check/handleShelfCheckLine';

import { selectCatalog } from '@app/features/inventory/selectors';
import { dismissErrorNotice, type Notice } from '@app/features/notices/slice';
import { announceNotice } from '@app/features/notices/thunks';
import { selectSettings } from '@app/features/settings/selectors';
import type { AppThunk } from '@app/redux/store';

import { selectShelfCheckState } from './selectors';
import { setShelfCheckState } from './slice';

const OUTCOME_NOTICES: Partial<Record<ShelfCheckOutcome, Notice>> = {
  // The panel shows a mismatch, so it has a tone and no toast.
  mismatch: { level: 'error', messages: [] },
  cancelled: {
    level: 'info',
    messages: [createMessage('shelfCheck.notices.cancelled')],
  },
  nothingToCancel: {
    level: 'error',
    messages: [createMessage('shelfCheck.notices.nothingToCancel')],
  },
  missingEnter: {
    level: 'error',
    messages: [createMessage('inventory.rejections.missingEnter')],
  },
  notCode: {
    level: 'error',
    messages: [createMessage('shelfCheck.notices.notCode')],
  },
};

export function submitShelfCheckLine(
  text: string,
  keyIntervals?: number[],
): AppThunk {
  return (dispatch, getState, { services }) => {
    const rootState = getState();
    const { state, outcome } = handleShelfCheckLine(
      selectShelfCheckState(rootState),
      text,
      {
        settings: selectSettings(rootState),
        catalog: selectCatalog(rootState),
        timestamp: Date.now(),
        keyIntervals,
      },
    );
    dispatch(setShelfCheckState(state));

    const notice = OUTCOME_NOTICES[outcome];
    if (notice) dispatch(announceNotice(notice));
    if (outcome === 'productScanned' || outcome === 'match') {
      dispatch(dismissErrorNotice());
      // The first scan's own tone tells the user when the pairs are out of step.
      services.scanFeedback.playFeedback(
        outcome === 'match' ? 'success' : 'pairStart',
      );
    }
  };
}

export function announceInterruptedScan(): AppThunk {
  return announceNotice({
    level: 'error',
    messages: [
      createMessage('shelfCheck.notices.interrupted'),
      createMessage('shelfCheck.notices.scanAgain'),
    ],
  });
}
