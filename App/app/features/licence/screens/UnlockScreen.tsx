import type { ReactElement } from 'react';

import { TRIAL_ENTRY_LIMIT } from '@shelftally/data/licence/trialLimit';

import {
  NoticeBanner,
  RowGroup,
  ScreenLayout,
  ValueRow,
} from '@app/components';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import type { ScreenProps } from '@app/navigation/routes';
import { useAppSelector } from '@app/redux/hooks';

import { DeviceIdRow } from '../components/DeviceIdRow';
import { TokenForm } from '../components/TokenForm';
import {
  selectIsLicenceSaved,
  selectIsUnlocked,
  selectUnlockedAt,
} from '../selectors';

export function UnlockScreen({
  navigation,
}: ScreenProps<'Unlock'>): ReactElement {
  const { t } = useLocalizer();
  const isUnlocked = useAppSelector(selectIsUnlocked);
  const unlockedAt = useAppSelector(selectUnlockedAt);
  const availability = isUnlocked
    ? t('licence.limits.available')
    : t('licence.limits.notAvailable');
  return (
    <ScreenLayout title={t('licence.title')} onBack={navigation.goBack}>
      {isUnlocked && <UnlockedBanner />}
      <RowGroup>
        <ValueRow
          label={t('licence.licence')}
          detail={
            unlockedAt === undefined
              ? undefined
              : t('licence.unlockedSince', { unlockedAt })
          }
          value={isUnlocked ? t('licence.unlocked') : t('licence.trial')}
          valueColor={isUnlocked ? 'green' : 'amber'}
        />
        <DeviceIdRow />
      </RowGroup>
      {!isUnlocked && <TokenForm />}
      <RowGroup
        header={
          isUnlocked
            ? t('licence.limits.unlockedHeader')
            : t('licence.limits.trialHeader')
        }
        footer={t('licence.limits.footer')}
      >
        <ValueRow
          label={t('licence.limits.exports')}
          value={
            isUnlocked
              ? t('licence.limits.allEntries')
              : t('licence.limits.firstEntries', { limit: TRIAL_ENTRY_LIMIT })
          }
        />
        <ValueRow label={t('licence.limits.wifiSend')} value={availability} />
        <ValueRow label={t('crew.join.title')} value={availability} />
      </RowGroup>
    </ScreenLayout>
  );
}

function UnlockedBanner(): ReactElement {
  const { t } = useLocalizer();
  const isLicenceSaved = useAppSelector(selectIsLicenceSaved);
  return isLicenceSaved ? (
    <NoticeBanner level="success" title={t('licence.unlockedBanner')} />
  ) : (
    <NoticeBanner
      level="error"
      title={t('licence.tokenNotSaved')}
      message={t('licence.tokenNotSavedAdvice')}
    />
  );
}
