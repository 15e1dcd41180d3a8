import type { ReactElement } from 'react';

import { SwitchRow } from '@app/components';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';

import { selectSettings } from '../selectors';
import { updateSettings } from '../thunks';

interface Props {
  label: string;
  name: 'defaultQtyOne' | 'expandUpcE' | 'validateMaster';
}

export function SettingSwitchRow({ label, name }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const isOn = useAppSelector(state => selectSettings(state)[name]);
  return (
    <SwitchRow
      label={label}
      isOn={isOn}
      onChange={value => dispatch(updateSettings({ [name]: value }))}
    />
  );
}
