import { getErrorMessage } from '../getErrorMessage';

/** Prints the message only: the other fields of a database error can quote a row. */
export function reportFailure(error: unknown): void {
  console.error(getErrorMessage(error));
  process.exitCode = 1;
}
