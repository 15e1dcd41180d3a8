import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';

import { ActionRow, RowGroup, ValueRow } from '@app/components';
import { selectIsUnlocked } from '@app/features/licence/selectors';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useAppSelector, useFocusedSelector } from '@app/redux/hooks';

import { selectUploadTarget } from '../selectors';
import { CrewGroup } from './CrewGroup';

export function SendGroup(): ReactElement {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const isUnlocked = useAppSelector(selectIsUnlocked);
  const target = useFocusedSelector(selectUploadTarget);
  const disabledReason = isUnlocked
    ? t('crew.sendGroup.needsAddress')
    : t('crew.sendGroup.needsUnlock');
  return (
    <>
      <RowGroup
        footer={
          target
            ? t('crew.sendGroup.footer', { address: target.address })
            : disabledReason
        }
      >
        <ActionRow
          label={t('crew.send.title')}
          isDisabled={!target}
          onPress={() => navigation.navigate('SendInventory')}
        />
        {isUnlocked && !target && (
          <ValueRow
            label={t('crew.sendGroup.setAddress')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Settings' })}
          />
        )}
      </RowGroup>
      {isUnlocked && <CrewGroup />}
    </>
  );
}
