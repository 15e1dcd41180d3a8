import type { ReactElement } from 'react';

import { isQuantityAllowed } from '@shelftally/data/counting/quantity';

import { RowGroup, TextFieldRow, ValueRow } from '@app/components';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useAppSelector } from '@app/redux/hooks';

import { useSettingFields } from '../hooks/useSettingFields';
import { selectSettings } from '../selectors';
import { SettingSwitchRow } from './SettingSwitchRow';

export function QuantitySettings(): ReactElement {
  const { t } = useLocalizer();
  const settings = useAppSelector(selectSettings);
  const getFieldProps = useSettingFields();
  return (
    <>
      <RowGroup
        header={t('settings.quantities.header')}
        footer={t('settings.quantities.defaultFooter')}
      >
        <SettingSwitchRow name="defaultQtyOne" />
        {settings.defaultQtyOne && !isQuantityAllowed(1, settings) && (
          <ValueRow
            label={t('settings.quantities.defaultOutOfRange')}
            labelColor="amber"
            detail={t('settings.quantities.defaultOutOfRangeDetail')}
          />
        )}
      </RowGroup>
      <RowGroup footer={t('settings.quantities.limitsFooter')}>
        <TextFieldRow keyboardType="number-pad" {...getFieldProps('minQty')} />
        <TextFieldRow keyboardType="number-pad" {...getFieldProps('maxQty')} />
      </RowGroup>
    </>
  );
}
