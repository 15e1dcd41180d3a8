import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '@app/components';

export function NoEntriesState(): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      message="Totals appear here once you have counted some items."
      action={{
        label: 'Start counting',
        onPress: () => navigation.navigate('Tabs', { screen: 'Inventory' }),
      }}
    />
  );
}
