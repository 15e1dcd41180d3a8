import type { IconName } from '@app/components';
import { selectMembership } from '@app/features/pairing/selectors';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useAppSelector, useFocusedSelector } from '@app/redux/hooks';
import type { ColorName } from '@app/theme/colors';

import { selectProgress, selectUnsentEntryCount } from '../selectors';

interface SyncStatus {
  text: string;
  icon: IconName;
  color: ColorName;
}

/** Describes what a paired device has sent. */
export function useSyncStatus(): SyncStatus {
  const { t } = useLocalizer();
  const progress = useFocusedSelector(selectProgress);
  const count = useFocusedSelector(selectUnsentEntryCount);
  const lastFailure = useAppSelector(
    state => selectMembership(state)?.lastFailure,
  );

  if (lastFailure === 'removed') {
    return {
      text: t('crew.status.removed'),
      icon: 'account-off',
      color: 'red',
    };
  }
  if (progress !== 'unsent') {
    return {
      text: t(`crew.status.${progress}`),
      icon: 'check',
      color: 'green',
    };
  }
  const text =
    count > 0
      ? t('crew.status.entriesWaiting', { count })
      : t('crew.status.changesWaiting');
  return lastFailure
    ? { text, icon: 'wifi-off', color: 'amber' }
    : { text, icon: 'clock-outline', color: 'secondaryText' };
}
