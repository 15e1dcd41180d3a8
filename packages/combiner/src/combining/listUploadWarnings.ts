import { sumQuantities } from '../collections';
import type { ClassifiedUpload } from './classifyUploads';
import { listClockRollbacks } from './clockRollback';
import { hasTrialLength, TRIAL_LENGTH_MESSAGE } from './trialLength';

/** Returns the reasons why the total may differ from what the device holds. */
export function listUploadWarnings({
  upload,
  status,
  countedUpload,
}: ClassifiedUpload): string[] {
  const warnings: string[] = [];
  if (status === 'counted' && hasTrialLength(upload)) {
    warnings.push(`${TRIAL_LENGTH_MESSAGE}.`);
  }
  if (status === 'counted' && upload.mode === 'summarized') {
    warnings.push(
      'A summarized file has no sections, so a section counted twice cannot be found.',
    );
  }
  if (
    status === 'replaced' &&
    countedUpload &&
    listClockRollbacks(upload).length > listClockRollbacks(countedUpload).length
  ) {
    warnings.push(
      "The phone's clock was set back, so this may be its last export. If it is, exclude the one that replaced it.",
    );
  }
  if (
    status === 'overlapsDetailed' &&
    countedUpload &&
    upload.exportedAt > countedUpload.exportedAt &&
    sumQuantities(upload.entries) !== sumQuantities(countedUpload.entries)
  ) {
    warnings.push(
      'This summary shows that the count changed after its last detailed export. Send the detailed count again.',
    );
  }
  return warnings;
}
