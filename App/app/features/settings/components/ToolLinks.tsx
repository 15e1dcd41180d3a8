import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';

import { RowGroup, ValueRow } from '@app/components';
import { selectIsUnlocked } from '@app/features/licence/selectors';
import { useAppSelector } from '@app/redux/hooks';

/** The group of links that Settings and Import/Export share. */
export function ToolLinks(): ReactElement {
  const navigation = useNavigation();
  const isUnlocked = useAppSelector(selectIsUnlocked);
  return (
    <RowGroup>
      <ValueRow
        label="Shelf Check"
        onPress={() => navigation.navigate('ShelfCheck')}
      />
      <ValueRow
        label="Unlock"
        value={isUnlocked ? 'Unlocked' : 'Trial'}
        onPress={() => navigation.navigate('Unlock')}
      />
      <ValueRow
        label="Delete inventory"
        labelColor="red"
        onPress={() => navigation.navigate('DeleteInventory')}
      />
    </RowGroup>
  );
}
