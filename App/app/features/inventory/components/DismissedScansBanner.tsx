import type { ReactElement } from 'react';

import { NoticeBanner } from '@app/components';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';

import { selectDismissedScanCount } from '../selectors';
import { commitRejectedScansDismissed } from '../thunks';

/** Offers to undo "Dismiss all", until the next entry or rejected scan. */
export function DismissedScansBanner(): ReactElement | null {
  const dispatch = useAppDispatch();
  const { t } = useLocalizer();
  const count = useAppSelector(selectDismissedScanCount);
  if (count === 0) return null;
  return (
    <NoticeBanner
      level="info"
      title={t('inventory.notCounted.dismissed', { count })}
      action={{
        label: t('common.undo'),
        onPress: () => dispatch(commitRejectedScansDismissed(false)),
      }}
    />
  );
}
