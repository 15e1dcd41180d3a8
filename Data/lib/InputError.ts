import type { DisplayText } from './i18n/message';

/** A fault in the user's input. `reason` is what the user reads. */
export class InputError extends Error {
  override name = 'InputError';
  readonly reason: DisplayText;

  constructor(reason: DisplayText) {
    super(typeof reason === 'string' ? reason : reason.code);
    this.reason = reason;
  }
}
