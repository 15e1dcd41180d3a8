import { englishLocalizer } from '@shelftally/data/i18n/englishLocalizer';
import { InputError } from '@shelftally/data/InputError';

/** Avoids `instanceof Error`, which is false for an error from another realm. */
function getErrorProperty(error: unknown, name: string): unknown {
  return typeof error === 'object' && error !== null
    ? Reflect.get(error, name)
    : undefined;
}

export function getErrorMessage(error: unknown): string {
  if (error instanceof InputError) {
    return englishLocalizer.formatText(error.reason);
  }
  return String(getErrorProperty(error, 'message') ?? error);
}

/** `code` is a system error code, such as ENOENT. */
export function hasErrorCode(error: unknown, code: string): boolean {
  return getErrorProperty(error, 'code') === code;
}
