import type { ReactElement } from 'react';

import { DEFAULT_UPLOAD_PORT } from '@shelftally/data/exports/uploadPort';

import { RowGroup, TextFieldRow } from '@app/components';
import { selectIsUnlocked } from '@app/features/licence/selectors';
import { useAppSelector } from '@app/redux/hooks';

import { useSettingFields } from '../hooks/useSettingFields';

export function WifiSettings(): ReactElement {
  const isUnlocked = useAppSelector(selectIsUnlocked);
  const getFieldProps = useSettingFields();
  return (
    <RowGroup
      header="Computer"
      footer={
        isUnlocked
          ? `Type or paste the address that the computer program shows; a blank port means ${DEFAULT_UPLOAD_PORT}.`
          : 'Unlock Shelftally to set a host and send over Wi-Fi.'
      }
    >
      <TextFieldRow
        placeholder={isUnlocked ? 'Name or IP address' : 'Not in the trial'}
        keyboardType="url"
        editable={isUnlocked}
        {...getFieldProps('wifiHost')}
      />
      <TextFieldRow
        placeholder={String(DEFAULT_UPLOAD_PORT)}
        keyboardType="number-pad"
        editable={isUnlocked}
        {...getFieldProps('wifiPort')}
      />
    </RowGroup>
  );
}
