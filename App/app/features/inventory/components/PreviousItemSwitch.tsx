import type { ReactElement } from 'react';

import { ToggleSwitch } from '@app/components';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';

import { selectIsPreviousItemOn } from '../selectors';
import { switchPreviousItem } from '../thunks';
import { FieldCard } from './FieldCard';

const LABEL = 'Previous item';

export function PreviousItemSwitch(): ReactElement {
  const dispatch = useAppDispatch();
  const isOn = useAppSelector(selectIsPreviousItemOn);
  return (
    <FieldCard label={LABEL}>
      <ToggleSwitch
        label={LABEL}
        isOn={isOn}
        onChange={value => dispatch(switchPreviousItem(value))}
      />
    </FieldCard>
  );
}
