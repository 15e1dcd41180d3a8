import { createMessage, type DisplayText } from '@shelftally/data/i18n/message';
import { InputError } from '@shelftally/data/InputError';

export function describeError(error: unknown): DisplayText {
  return error instanceof InputError
    ? error.reason
    : createMessage('combinerPage.errors.unexpected', { cause: String(error) });
}
