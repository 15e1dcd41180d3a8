import type { ReactNode } from 'react';

import type { UploadStatus } from '../../../combining/uploadStatus';
import type { UploadRow } from '../../../review/devices';
import { useLocalizer } from '../../LocalizerContext';
import { ExclusionButton } from './ExclusionButton';

const STATUS_TONES: Partial<Record<UploadStatus, string>> = {
  counted: 'success',
  partlyCounted: 'success',
  heldBack: 'warning',
  pending: 'warning',
};

interface Props {
  upload: UploadRow;
  canExclude: boolean;
}

export function UploadItem({ upload, canExclude }: Props): ReactNode {
  const { t, formatText, formatDateTime } = useLocalizer();
  const { countId, startTime, endTime, status, mode, warnings } = upload;
  const entries = t('common.entryCount', { count: upload.entryCount });
  const sections = t('common.sectionCount', { count: upload.sectionCount });
  return (
    <div className="upload">
      <div className="grow">
        {mode === 'detailed'
          ? t('combinerDevices.phones.detailed', {
              startTime,
              endTime,
              entries,
              sections,
            })
          : t('combinerDevices.phones.summarized', {
              startTime,
              endTime,
              entries,
            })}
        {warnings.map(warning => (
          <div key={warning.code} className="warning">
            {formatText(warning)}
          </div>
        ))}
      </div>
      <span className={STATUS_TONES[status] ?? 'secondary'}>
        {t(`combinerDevices.status.${status}`)}
      </span>
      {canExclude && (
        <ExclusionButton
          kind="count"
          id={countId}
          name={formatDateTime(startTime)}
          isExcluded={status === 'excluded'}
        />
      )}
    </div>
  );
}
