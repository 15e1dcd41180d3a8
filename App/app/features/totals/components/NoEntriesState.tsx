import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '@app/components';
import { useLocalizer } from '@app/i18n/LocalizerContext';

export function NoEntriesState(): ReactElement {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  return (
    <EmptyState
      message={t('totals.empty')}
      action={{
        label: t('totals.startCounting'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Inventory' }),
      }}
    />
  );
}
