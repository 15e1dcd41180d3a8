import type { ReactElement } from 'react';

import { takeLastRows } from '@shelftally/data/pages';

import { RecordList, ScreenLayout } from '@app/components';
import type { ScreenProps } from '@app/navigation/routes';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';

import { RejectedScanRow } from '../components/RejectedScanRow';
import { selectRejectedScanPages } from '../selectors';
import { dismissRejectedScans } from '../thunks';

export function RejectedScansScreen({
  navigation,
}: ScreenProps<'RejectedScans'>): ReactElement {
  const dispatch = useAppDispatch();
  const pages = useAppSelector(selectRejectedScanPages);

  function dismissScans(): void {
    void dispatch(dismissRejectedScans());
    navigation.goBack();
  }

  return (
    <ScreenLayout
      hasList
      title="Not counted"
      onBack={navigation.goBack}
      action={{ label: 'Dismiss', isDestructive: true, onPress: dismissScans }}
    >
      <RecordList
        getRows={limit => takeLastRows(pages, limit)}
        getKey={scan => scan.id}
        renderRow={scan => <RejectedScanRow scan={scan} />}
      />
    </ScreenLayout>
  );
}
