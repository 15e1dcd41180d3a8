import type { ReactNode } from 'react';

import { formatCount } from '@shelftally/data/format/counts';

import type { UploadStatus } from '../../../combining/classifyUploads';
import { TRIAL_LENGTH_MESSAGE } from '../../../combining/trialLength';
import { UPLOAD_STATUS_MESSAGES } from '../../../combining/uploadMessages';
import type { UploadRow } from '../../../review/devices';
import { formatTime } from '../../format';
import { ExclusionButton } from './ExclusionButton';

const STATUS_TONES: Partial<Record<UploadStatus, string>> = {
  counted: 'success',
  pending: 'warning',
};

export function UploadItem({ upload }: { upload: UploadRow }): ReactNode {
  const { id, status, mode } = upload;
  const time = formatTime(upload.exportedAt);
  return (
    <div className="upload">
      <div className="grow">
        {time} · {formatCount(upload.entryCount, 'entry', 'entries')} ·{' '}
        {mode === 'summarized'
          ? 'summarized, no sections'
          : formatCount(upload.sectionCount, 'section')}
        {upload.hasTrialLength && (
          <div className="warning">{TRIAL_LENGTH_MESSAGE}</div>
        )}
      </div>
      <span className={STATUS_TONES[status] ?? 'secondary'}>
        {UPLOAD_STATUS_MESSAGES[status]}
      </span>
      {status !== 'pending' && (
        <ExclusionButton
          ids={[id]}
          isExcluded={status === 'excluded'}
          subject={`upload of ${time}`}
        />
      )}
    </div>
  );
}
