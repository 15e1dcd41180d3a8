import type { Message } from './i18n/message';

/** Invalid user input. `reason` is the message to display. */
export class InputError extends Error {
  override name = 'InputError';
  readonly reason: Message;

  constructor(reason: Message) {
    super(reason.code);
    this.reason = reason;
  }
}
