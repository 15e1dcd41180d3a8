import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';

import { RowGroup, ValueRow } from '@app/components';
import { selectIsUnlocked } from '@app/features/licence/selectors';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useAppSelector } from '@app/redux/hooks';

/** The group of links that Settings and Import/Export share. */
export function ToolLinks(): ReactElement {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const isUnlocked = useAppSelector(selectIsUnlocked);
  return (
    <RowGroup>
      <ValueRow
        label={t('shelfCheck.title')}
        onPress={() => navigation.navigate('ShelfCheck')}
      />
      <ValueRow
        label={t('licence.title')}
        value={isUnlocked ? t('licence.unlocked') : t('licence.trial')}
        onPress={() => navigation.navigate('Unlock')}
      />
      <ValueRow
        label={t('settings.deleteInventory')}
        labelColor="red"
        onPress={() => navigation.navigate('DeleteInventory')}
      />
    </RowGroup>
  );
}
