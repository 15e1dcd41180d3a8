import { createMessage } from '../i18n/message';
import { InputError } from '../InputError';

const MAX_FILE_MEGABYTES = 100;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
const MAX_COLUMN_COUNT = 1000;

/** Throws an `InputError` when `byteCount` exceeds MAX_FILE_BYTES. */
export function checkFileSize(
  byteCount: number,
  fault: 'tooLarge' | 'tooLargeUnpacked' = 'tooLarge',
): void {
  if (byteCount <= MAX_FILE_BYTES) return;
  throw new InputError(
    createMessage(`masterImport.file.${fault}`, { limit: MAX_FILE_MEGABYTES }),
  );
}

/** Throws an `InputError` when `columnCount` exceeds MAX_COLUMN_COUNT. */
export function checkColumnCount(columnCount: number): void {
  if (columnCount <= MAX_COLUMN_COUNT) return;
  throw new InputError(
    createMessage('masterImport.file.tooManyColumns', {
      limit: MAX_COLUMN_COUNT,
    }),
  );
}
