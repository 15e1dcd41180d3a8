import type { ReactElement } from 'react';

import { isQuantityAllowed } from '@shelftally/data/counting/quantity';

import { RowGroup, TextFieldRow, ValueRow } from '@app/components';
import { useAppSelector } from '@app/redux/hooks';

import { useSettingFields } from '../hooks/useSettingFields';
import { selectSettings } from '../selectors';
import { SettingSwitchRow } from './SettingSwitchRow';

export function QuantitySettings(): ReactElement {
  const settings = useAppSelector(selectSettings);
  const getFieldProps = useSettingFields();
  return (
    <>
      <RowGroup
        header="Quantities"
        footer="When on, each scan counts one unit at once, without asking for a quantity."
      >
        <SettingSwitchRow label="Default quantity of 1" name="defaultQtyOne" />
        {settings.defaultQtyOne && !isQuantityAllowed(1, settings) && (
          <ValueRow
            label="1 is outside the quantity limits"
            labelColor="amber"
            detail="Each scan will ask for its quantity."
          />
        )}
      </RowGroup>
      <RowGroup footer="A quantity outside these limits is refused, and zero needs a minimum of 0.">
        <TextFieldRow keyboardType="number-pad" {...getFieldProps('minQty')} />
        <TextFieldRow keyboardType="number-pad" {...getFieldProps('maxQty')} />
      </RowGroup>
    </>
  );
}
