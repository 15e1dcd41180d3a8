import type { ReactElement } from 'react';

import { MAX_CODE_LENGTH } from '@shelftally/data/schema';

import { RowGroup, TextFieldRow, ValueRow } from '@app/components';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useAppSelector } from '@app/redux/hooks';

import { useSettingFields } from '../hooks/useSettingFields';
import { selectSettings } from '../selectors';
import { SettingSwitchRow } from './SettingSwitchRow';

export interface CodeSettingsProps {
  hasMaster: boolean;
  onImport: () => void;
}

export function CodeSettings({
  hasMaster,
  onImport,
}: CodeSettingsProps): ReactElement {
  const { t } = useLocalizer();
  const { validateMaster } = useAppSelector(selectSettings);
  const getFieldProps = useSettingFields();
  return (
    <>
      <RowGroup
        header={t('settings.codes.header')}
        footer={t('settings.codes.validationFooter')}
      >
        <SettingSwitchRow name="validateMaster" />
        {validateMaster && !hasMaster && (
          <ValueRow
            label={t('settings.codes.noMaster')}
            labelColor="amber"
            detail={t('settings.codes.noMasterDetail')}
            onPress={onImport}
          />
        )}
      </RowGroup>
      <RowGroup
        footer={t('settings.codes.lengthFooter', {
          maxLength: MAX_CODE_LENGTH,
        })}
      >
        <TextFieldRow keyboardType="number-pad" {...getFieldProps('minLen')} />
        <TextFieldRow keyboardType="number-pad" {...getFieldProps('maxLen')} />
      </RowGroup>
      <RowGroup footer={t('settings.codes.expansionFooter')}>
        <SettingSwitchRow name="expandUpcE" />
      </RowGroup>
    </>
  );
}
