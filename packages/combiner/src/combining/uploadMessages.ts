import { TRIAL_ENTRY_LIMIT } from '@shelftally/data/licence/trialLimit';

import type { UploadStatus } from './classifyUploads';

export const UPLOAD_STATUS_MESSAGES: Record<UploadStatus, string> = {
  counted: 'Counted',
  pending: 'Waiting for you to accept the phone',
  excluded: 'Excluded by you',
  replaced: 'Replaced by a later export of the same count',
  overlapsDetailed: 'Left out: a detailed export holds the same count',
};

export const TRIAL_LENGTH_MESSAGE = `Exactly ${TRIAL_ENTRY_LIMIT} entries: possibly cut by the trial`;
