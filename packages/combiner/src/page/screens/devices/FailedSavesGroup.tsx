import type { ReactNode } from 'react';

import { useChange, useOverview } from '../../api/queries';
import { ErrorBanner } from '../../components/NoticeBanner';
import { RowGroup } from '../../components/RowGroup';
import { useLocalizer } from '../../LocalizerContext';

export function FailedSavesGroup(): ReactNode {
  const { t } = useLocalizer();
  const { failedSaves } = useOverview();
  const { mutate, error } = useChange('failed-saves');
  if (failedSaves.length === 0) return null;
  return (
    <RowGroup
      title={t('combinerDevices.failedSaves.title')}
      footer={t('combinerDevices.failedSaves.footer')}
    >
      {failedSaves.map(({ deviceId, deviceName, exportedAt }) => (
        <div
          key={deviceId}
          className="row"
          role="group"
          aria-label={deviceName}
        >
          <div className="grow">
            <h3 className="error">{deviceName}</h3>
            <div className="detail">
              {t('combinerDevices.failedSaves.sentAt', { exportedAt })}
            </div>
          </div>
          <button className="error" onClick={() => mutate({ deviceId })}>
            {t('combinerDevices.failedSaves.dismiss')}
          </button>
        </div>
      ))}
      <ErrorBanner error={error} />
    </RowGroup>
  );
}
