import type { ReactElement } from 'react';

import { TRIAL_ENTRY_LIMIT } from '@shelftally/data/licence/trialLimit';

import {
  NoticeBanner,
  RowGroup,
  ScreenLayout,
  ValueRow,
} from '@app/components';
import { formatDateTime } from '@app/format/dates';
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
  const isUnlocked = useAppSelector(selectIsUnlocked);
  const unlockedAt = useAppSelector(selectUnlockedAt);
  return (
    <ScreenLayout title="Unlock" onBack={navigation.goBack}>
      {isUnlocked && <UnlockedBanner />}
      <RowGroup>
        <ValueRow
          label="Licence"
          detail={
            unlockedAt === undefined
              ? undefined
              : `Since ${formatDateTime(unlockedAt)}`
          }
          value={isUnlocked ? 'Unlocked' : 'Trial'}
          valueColor={isUnlocked ? 'green' : 'amber'}
        />
        <DeviceIdRow />
      </RowGroup>
      {!isUnlocked && <TokenForm />}
      <RowGroup
        header={isUnlocked ? 'On this phone' : 'Limits that unlocking removes'}
        footer="A token is tied to one phone for that phone's life, and cannot be moved to another."
      >
        <ValueRow
          label="Exports"
          value={
            isUnlocked ? 'All entries' : `First ${TRIAL_ENTRY_LIMIT} entries`
          }
        />
        <ValueRow
          label="Wi-Fi send"
          value={isUnlocked ? 'Available' : 'Not available'}
        />
      </RowGroup>
    </ScreenLayout>
  );
}

function UnlockedBanner(): ReactElement {
  const isLicenceSaved = useAppSelector(selectIsLicenceSaved);
  return isLicenceSaved ? (
    <NoticeBanner level="success" title="This phone is unlocked" />
  ) : (
    <NoticeBanner
      level="error"
      title="The token is not saved yet"
      message="The phone's storage may be full. Free some space, and saving resumes by itself. If the app returns to Trial, download the token again with the same e-mail."
    />
  );
}
