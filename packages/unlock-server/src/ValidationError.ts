/** A fault in a request, a setting or an argument. The operator reads its message. */
export class ValidationError extends Error {
  override name = 'ValidationError';
}
