import type { ReactElement } from 'react';

import { SwitchRow } from '@app/components';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';

import { selectSettings } from '../selectors';
import { updateSettings } from '../thunks';

interface Props {
  name:
    | 'allowDecimalQuantities'
    | 'defaultQtyOne'
    | 'expandUpcE'
    | 'playSavedTone'
    | 'validateMaster';
}

export function SettingSwitchRow({ name }: Props): ReactElement {
  const { t } = useLocalizer();
  const dispatch = useAppDispatch();
  const isOn = useAppSelector(state => selectSettings(state)[name]);
  return (
    <SwitchRow
      label={t(`settings.switches.${name}`)}
      isOn={isOn}
      onChange={value => dispatch(updateSettings({ [name]: value }))}
    />
  );
}
