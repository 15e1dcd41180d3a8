import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';

import { formatCount } from '@shelftally/data/format/counts';
import { MAX_CODE_LENGTH } from '@shelftally/data/schema';

import { RowGroup, TextFieldRow, ValueRow } from '@app/components';
import { selectItemMaster } from '@app/features/item-master/selectors';
import { useStartImport } from '@app/features/master-import/hooks/useStartImport';
import { useAppSelector } from '@app/redux/hooks';

import { useSettingFields } from '../hooks/useSettingFields';
import { selectSettings } from '../selectors';
import { SettingSwitchRow } from './SettingSwitchRow';

export function CodeSettings(): ReactElement {
  const navigation = useNavigation();
  const startImport = useStartImport();
  const { validateMaster, labelPatterns } = useAppSelector(selectSettings);
  const { metadata } = useAppSelector(selectItemMaster);
  const getFieldProps = useSettingFields();
  return (
    <>
      <RowGroup
        header="Item codes"
        footer="When on, an item that is not in the item master must be scanned a second time."
      >
        <SettingSwitchRow
          label="Validate against item master"
          name="validateMaster"
        />
        {validateMaster && metadata === null && (
          <ValueRow
            label="No item master is loaded"
            labelColor="amber"
            detail="Every item needs a second scan until you import one."
            onPress={startImport}
          />
        )}
      </RowGroup>
      <RowGroup
        footer={`A shorter or longer code is refused; QR codes may need up to ${MAX_CODE_LENGTH} characters.`}
      >
        <TextFieldRow keyboardType="number-pad" {...getFieldProps('minLen')} />
        <TextFieldRow keyboardType="number-pad" {...getFieldProps('maxLen')} />
      </RowGroup>
      <RowGroup footer="When on, an 8-digit code that starts with 0 or 1 is saved in its 12-digit form.">
        <SettingSwitchRow label="Expand UPC-E to UPC-A" name="expandUpcE" />
      </RowGroup>
      <RowGroup footer="Meat, deli and cheese labels are valued from the price or weight in their barcode.">
        <ValueRow
          label="Scale labels"
          value={
            labelPatterns.length === 0
              ? 'Off'
              : formatCount(labelPatterns.length, 'pattern', 'patterns')
          }
          onPress={() => navigation.navigate('LabelPatterns')}
        />
      </RowGroup>
    </>
  );
}
