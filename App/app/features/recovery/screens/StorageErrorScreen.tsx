import type { ReactElement } from 'react';

import {
  ActionRow,
  DestructiveActionRow,
  NoticeBanner,
  RowGroup,
  ScreenLayout,
} from '@app/components';
import {
  type DamagedValue,
  StorageDamageError,
} from '@app/redux/persistence/storageErrors';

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
  return (
    <ScreenLayout title="Shelftally">
      <NoticeBanner level="error" {...describeStorageError(error)} />
      <RowGroup>
        <ActionRow label="Retry" onPress={onRetry} />
      </RowGroup>
      {error instanceof StorageDamageError && (
        <RowGroup footer={describeDamage(error.damagedValues)}>
          <DestructiveActionRow
            label="Continue without the damaged part"
            question="Everything else is kept. Continue?"
            confirmLabel="Continue"
            onConfirm={() => onSkipDamage(error.damagedValues)}
          />
        </RowGroup>
      )}
    </ScreenLayout>
  );
}
