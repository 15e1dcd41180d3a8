import { validateLabelCurrency } from '@shelftally/data/currency/currencyRules';
import type { Message } from '@shelftally/data/i18n/message';
import { decodeSchemaMessage } from '@shelftally/data/i18n/schemaMessages';
import { type Settings, settingsSchema } from '@shelftally/data/schema';
import { appendLabelPattern } from '@shelftally/data/settings/appendLabelPattern';

import { commitSlices } from '@app/features/notices/commitSlices';
import type { AppThunk } from '@app/redux/store';

import { selectSettings } from './selectors';
import { mergeSettings } from './slice';

/** Saves `changes` and returns null, or saves nothing and returns the reason. */
export function updateSettings(
  changes: Partial<Settings>,
): AppThunk<Message | null> {
  return (dispatch, getState) => {
    const result = settingsSchema.safeParse({
      ...selectSettings(getState()),
      ...changes,
    });
    if (!result.success) return decodeSchemaMessage(result.error);
    dispatch(mergeSettings(changes));
    void dispatch(commitSlices('settings'));
    return null;
  };
}

/** Saves `text` as a normalized pattern and returns null, or returns the reason. */
export function addLabelPattern(text: string): AppThunk<Message | null> {
  return (dispatch, getState) => {
    const { labelPatterns, currency } = selectSettings(getState());
    const result = appendLabelPattern(labelPatterns, text);
    if ('error' in result) return result.error;
    return (
      validateLabelCurrency(currency, result.changes.labelPatterns.slice(-1)) ??
      dispatch(updateSettings(result.changes))
    );
  };
}

export function removeLabelPattern(pattern: string): AppThunk {
  return (dispatch, getState) => {
    const labelPatterns = selectSettings(getState()).labelPatterns.filter(
      savedPattern => savedPattern !== pattern,
    );
    dispatch(updateSettings({ labelPatterns }));
  };
}
