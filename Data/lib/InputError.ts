/** A fault in the user's input. The message is written for the user. */
export class InputError extends Error {
  override name = 'InputError';
}
