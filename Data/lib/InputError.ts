import type { Message } from './i18n/message';

/** A fault in the user's input. `reason` is what the user reads. */
export class InputError extends Error {
  override name = 'InputError';
  readonly reason: Message;

  constructor(reason: Message) {
    super(reason.code);
    this.reason = reason;
  }
}
