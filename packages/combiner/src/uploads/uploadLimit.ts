import { createMessage } from '@shelftally/data/i18n/message';
import { InputError } from '@shelftally/data/InputError';

const MAX_UPLOAD_MEGABYTES = 64;

export const MAX_UPLOAD_BYTES = MAX_UPLOAD_MEGABYTES * 1024 * 1024;

/** @throws InputError when `byteCount` exceeds MAX_UPLOAD_BYTES. */
export function checkUploadSize(byteCount: number): void {
  if (byteCount <= MAX_UPLOAD_BYTES) return;
  throw new InputError(
    createMessage('combinerDevices.invalid.tooLarge', {
      limit: MAX_UPLOAD_MEGABYTES,
    }),
  );
}
