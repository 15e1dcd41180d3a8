import { TRIAL_ENTRY_LIMIT } from '@shelftally/data/licence/trialLimit';

import type { Upload } from '../uploads/parseUpload';

export const TRIAL_LENGTH_MESSAGE = `Exactly ${TRIAL_ENTRY_LIMIT} entries: possibly cut by the trial`;

export function hasTrialLength(upload: Upload): boolean {
  return upload.entries.length === TRIAL_ENTRY_LIMIT;
}
