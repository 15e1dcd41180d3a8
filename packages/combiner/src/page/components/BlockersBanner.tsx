import type { ReactNode } from 'react';

import { useOverview } from '../api/queries';
import { useLocalizer } from '../LocalizerContext';
import { NoticeBanner } from './NoticeBanner';

const BLOCKER_LINKS = [
  ['pendingDeviceCount', '#phones'],
  ['openQuestionCount', '#phones'],
  ['undecidedConflictCount', '#conflicts'],
  ['priceConflictCount', '#conflicts'],
  ['adjustmentQuestionCount', '#corrections'],
  ['damagedFileCount', '#phones'],
] as const;

export function BlockersBanner(): ReactNode {
  const { t } = useLocalizer();
  const { blockers, failedSaves } = useOverview();
  if (Object.values(blockers).every(count => count === 0)) return null;
  return (
    <NoticeBanner tone="warning">
      {t('combinerDevices.blockers.title')}
      {failedSaves.map(({ deviceId, deviceName }) => (
        <a key={deviceId} href="#phones">
          {t('combinerDevices.blockers.failedSave', { name: deviceName })}
        </a>
      ))}
      {BLOCKER_LINKS.filter(([name]) => blockers[name] > 0).map(
        ([name, href]) => (
          <a key={name} href={href}>
            {t(`combinerDevices.blockers.${name}`, { count: blockers[name] })}
          </a>
        ),
      )}
    </NoticeBanner>
  );
}
