import type { ReactElement } from 'react';

import { DEFAULT_UPLOAD_PORT } from '@shelftally/data/exports/uploadPort';

import { RowGroup, TextFieldRow } from '@app/components';
import { selectIsUnlocked } from '@app/features/licence/selectors';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useAppSelector } from '@app/redux/hooks';

import { useSettingFields } from '../hooks/useSettingFields';

export function WifiSettings(): ReactElement {
  const { t } = useLocalizer();
  const isUnlocked = useAppSelector(selectIsUnlocked);
  const getFieldProps = useSettingFields();
  return (
    <RowGroup
      header={t('settings.wifi.header')}
      footer={
        isUnlocked
          ? t('settings.wifi.footer', { port: DEFAULT_UPLOAD_PORT })
          : t('settings.wifi.trialFooter')
      }
    >
      <TextFieldRow
        placeholder={
          isUnlocked
            ? t('settings.wifi.hostPlaceholder')
            : t('settings.wifi.trialPlaceholder')
        }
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
