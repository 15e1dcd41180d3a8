import type { ReactNode } from 'react';

import { useOverview } from '../api/queries';
import { useLocalizer } from '../LocalizerContext';
import { NoticeBanner } from './NoticeBanner';

export function UnfinishedDevicesBanner(): ReactNode {
  const { t } = useLocalizer();
  const devices = useOverview().pairedDevices.filter(
    ({ status }) => status === 'counting' || status === 'unsent',
  );
  if (devices.length === 0) return null;
  return (
    <NoticeBanner tone="warning">
      {t('combinerDevices.pairedPhones.unfinished')}
      {devices.map(({ deviceId, name, lastHeardAt }) => (
        <a key={deviceId} href="#phones">
          {t('combinerDevices.pairedPhones.unfinishedPhone', {
            name,
            time: lastHeardAt,
          })}
        </a>
      ))}
    </NoticeBanner>
  );
}
