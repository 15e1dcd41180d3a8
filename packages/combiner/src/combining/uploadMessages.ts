import type { UploadStatus } from './classifyUploads';

export const UPLOAD_STATUS_MESSAGES: Record<UploadStatus, string> = {
  counted: 'Counted',
  pending: 'Waiting for you to accept the phone',
  excluded: 'Excluded by you',
  replaced: 'Replaced by a later export of the same count',
  overlapsDetailed: 'Left out: a detailed export holds the same count',
};
