export function getErrorMessage(error: unknown): string {
  // Connecting to a host with several addresses fails with an empty message.
  if (error instanceof AggregateError) {
    return error.errors.map(getErrorMessage).join('; ');
  }
  return error instanceof Error ? error.message : String(error);
}
