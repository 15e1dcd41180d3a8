import { englishLocalizer } from '../lib/i18n/englishLocalizer';

/** Returns the English reason of the `InputError` that `callback` throws, or null. */
export function getThrownText(callback) {
  try {
    callback();
    return null;
  } catch (error) {
    if (error.reason === undefined) throw error;
    return englishLocalizer.formatText(error.reason);
  }
}
