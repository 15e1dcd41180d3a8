import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';

import { ActionRow, RowGroup } from '@app/components';
import { useLocalizer } from '@app/i18n/LocalizerContext';

export function JoinCrewGroup(): ReactElement {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  return (
    <RowGroup footer={t('crew.join.summary')}>
      <ActionRow
        label={t('crew.join.title')}
        onPress={() => navigation.navigate('PairDevice')}
      />
    </RowGroup>
  );
}
