import { englishLocalizer } from '@shelftally/data/i18n/englishLocalizer';
import type { DisplayText } from '@shelftally/data/i18n/message';
import { InputError } from '@shelftally/data/InputError';

/** Avoids `instanceof Error`, which is false for an error from another realm. */
function getErrorProperty(error: unknown, name: string): unknown {
  return typeof error === 'object' && error !== null
    ? Reflect.get(error, name)
    : undefined;
}

export function getErrorReason(error: unknown): DisplayText {
  if (error instanceof InputError) return error.reason;
  return String(getErrorProperty(error, 'message') ?? error);
}

/** Returns English text, for the commands and the upload port. */
export function getErrorMessage(error: unknown): string {
  return englishLocalizer.formatText(getErrorReason(error));
}

/** `code` is a system error code, such as ENOENT. */
export function hasErrorCode(error: unknown, code: string): boolean {
  return getErrorProperty(error, 'code') === code;
}

/** A server answers with `statusCode`. */
export class HttpError extends Error {
  readonly statusCode: number;

  constructor(statusCode: number, message: string) {
    super(message);
    this.statusCode = statusCode;
  }
}
