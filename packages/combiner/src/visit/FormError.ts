import { createMessage, type Message } from '@shelftally/data/i18n/message';
import { InputError } from '@shelftally/data/InputError';

export type FieldErrors = Record<string, Message | null | undefined>;

/** Invalid input, with a reason for each field that has one. */
export class FormError extends InputError {
  readonly fieldErrors: FieldErrors;

  constructor(fieldErrors: FieldErrors) {
    super(
      Object.values(fieldErrors).find(Boolean) ??
        createMessage('common.invalidValue'),
    );
    this.fieldErrors = fieldErrors;
  }
}
