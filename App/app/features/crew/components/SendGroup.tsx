import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';

import { ActionRow, RowGroup, ValueRow } from '@app/components';
import { selectIsUnlocked } from '@app/features/licence/selectors';
import { useAppSelector, useFocusedSelector } from '@app/redux/hooks';

import { selectUploadTarget } from '../selectors';

export function SendGroup(): ReactElement {
  const navigation = useNavigation();
  const isUnlocked = useAppSelector(selectIsUnlocked);
  const target = useFocusedSelector(selectUploadTarget);
  const disabledReason = isUnlocked
    ? "Sending needs the computer's address."
    : "Not available in the trial. Tap Unlock below, then set the computer's address in Settings.";
  return (
    <RowGroup
      footer={
        target
          ? `Sends the count to the computer at ${target.address}.`
          : disabledReason
      }
    >
      <ActionRow
        label="Send over Wi-Fi"
        isDisabled={!target}
        onPress={() => navigation.navigate('SendInventory')}
      />
      {isUnlocked && !target && (
        <ValueRow
          label="Set the address in Settings"
          onPress={() => navigation.navigate('Tabs', { screen: 'Settings' })}
        />
      )}
    </RowGroup>
  );
}
