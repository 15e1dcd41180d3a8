import type { ReactElement } from 'react';

import {
  ActionRow,
  DestructiveActionRow,
  NoticeBanner,
  RowGroup,
  ScreenLayout,
} from '@app/components';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import {
  type DamagedValue,
  StorageDamageError,
} from '@app/redux/persistence/storageErrors';

import { ShareLogGroup } from '../components/ShareLogGroup';
import { describeDamage, describeStorageError } from '../describeStorageError';

interface Props {
  error: unknown;
  onRetry: () => void;
  onSkipDamage: (damagedValues: DamagedValue[]) => void;
}

export function StorageErrorScreen({
  error,
  onRetry,
  onSkipDamage,
}: Props): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  return (
    <ScreenLayout title={t('common.appName')}>
      <NoticeBanner level="error" {...describeStorageError(error, localizer)} />
      <RowGroup>
        <ActionRow label={t('recovery.storageError.retry')} onPress={onRetry} />
      </RowGroup>
      {error instanceof StorageDamageError && (
        <RowGroup footer={describeDamage(error.damagedValues, localizer)}>
          <DestructiveActionRow
            label={t('recovery.storageError.skipDamage')}
            question={t('recovery.storageError.skipQuestion')}
            confirmLabel={t('recovery.storageError.confirmSkip')}
            onConfirm={() => onSkipDamage(error.damagedValues)}
          />
        </RowGroup>
      )}
      <ShareLogGroup />
    </ScreenLayout>
  );
}
