import { createMessage, type Message } from '@shelftally/data/i18n/message';
import { TRIAL_ENTRY_LIMIT } from '@shelftally/data/licence/trialLimit';

import { type ClassifiedUpload, isCounted } from './uploadStatus';

/** Returns the reasons why a counted upload may differ from what the device holds. */
export function listUploadWarnings({
  count,
  upload,
  status,
}: ClassifiedUpload): Message[] {
  if (!isCounted(status)) return [];
  // A paired device is unlocked, and its `exportedAt` always increases.
  if (upload.inventoryId !== undefined) return [];
  const warnings: Message[] = [];
  if (upload.entries.length === TRIAL_ENTRY_LIMIT) {
    warnings.push(
      createMessage('combinerDevices.warnings.trialLength', {
        limit: TRIAL_ENTRY_LIMIT,
      }),
    );
  }
  if (upload.mode === 'summarized') {
    warnings.push(createMessage('combinerDevices.warnings.noSections'));
  }
  const isReordered = count.headers.some(
    ({ mode, source, receivedAt }) =>
      mode === upload.mode &&
      source === 'network' &&
      receivedAt > upload.receivedAt,
  );
  // A count's `lateUpload` has a question instead.
  if (isReordered && !upload.isOrdered && !count.lateUpload) {
    warnings.push(createMessage('combinerDevices.warnings.lateUpload'));
  }
  return warnings;
}
