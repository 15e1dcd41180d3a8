import type { Currency } from '@shelftally/data/currency/currency';
import { describeTotalChange } from '@shelftally/data/currency/describeTotalChange';
import type { Message } from '@shelftally/data/i18n/message';

import {
  selectCatalog,
  selectEntryPages,
} from '@app/features/inventory/selectors';
import { recordRevaluation } from '@app/features/inventory/slice';
import { commitSlices } from '@app/features/notices/commitSlices';
import { announceNotice } from '@app/features/notices/thunks';
import { selectCurrency } from '@app/features/settings/selectors';
import { mergeSettings } from '@app/features/settings/slice';
import { type BatchOptions, runInBatches } from '@app/jobs/runInBatches';
import type { AppThunk } from '@app/redux/store';

/** Has no effect when the currency has `isChosen`. Dispatch it only while the count is empty. */
export function guessCurrency(code: string): AppThunk {
  return (dispatch, getState) => {
    const currency = selectCurrency(getState());
    if (currency?.isChosen || currency?.code === code) return;
    dispatch(mergeSettings({ currency: { code, isChosen: false } }));
  };
}

/** Resolves to how `currency` would change the total, or to null when it is unchanged. */
export function previewCurrency(
  currency: Currency,
  batchOptions?: BatchOptions,
): AppThunk<Promise<Message | null>> {
  return (_dispatch, getState) =>
    runInBatches(
      describeTotalChange(
        selectEntryPages(getState()),
        selectCatalog(getState()),
        currency,
      ),
      batchOptions,
    );
}

/** Sets the currency, and announces a changed total. Resolves to true once it is stored. */
export function applyCurrency(currency: Currency): AppThunk<Promise<boolean>> {
  return async dispatch => {
    const totalChange = await dispatch(previewCurrency(currency));
    dispatch(mergeSettings({ currency }));
    if (totalChange) {
      dispatch(recordRevaluation());
      dispatch(announceNotice({ level: 'attention', messages: [totalChange] }));
    }
    return dispatch(commitSlices('settings', 'inventory'));
  };
}
