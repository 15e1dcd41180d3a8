/** An invalid request, setting or argument. Its message is shown to the caller. */
export class ValidationError extends Error {
  override name = 'ValidationError';
}
