import type { ReactElement } from 'react';

import { EmptyState, RecordList, ScreenLayout } from '@app/components';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import type { ScreenProps } from '@app/navigation/routes';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';

import { DismissedScansBanner } from '../components/DismissedScansBanner';
import { RejectedScanRow } from '../components/RejectedScanRow';
import { selectRejectedScans } from '../selectors';
import { commitRejectedScansDismissed } from '../thunks';

export function RejectedScansScreen({
  navigation,
}: ScreenProps<'RejectedScans'>): ReactElement {
  const dispatch = useAppDispatch();
  const { t } = useLocalizer();
  const scans = useAppSelector(selectRejectedScans);
  return (
    <ScreenLayout
      hasList
      title={t('inventory.notCounted.title')}
      onBack={navigation.goBack}
      action={{
        label: t('inventory.notCounted.dismissAll'),
        isDestructive: true,
        isDisabled: scans.length === 0,
        onPress: () => dispatch(commitRejectedScansDismissed(true)),
      }}
    >
      <RecordList
        getRows={limit => scans.slice(0, limit)}
        getKey={scan => scan.id}
        renderRow={scan => <RejectedScanRow scan={scan} />}
        header={<DismissedScansBanner />}
        emptyState={<EmptyState message={t('inventory.notCounted.empty')} />}
      />
    </ScreenLayout>
  );
}
