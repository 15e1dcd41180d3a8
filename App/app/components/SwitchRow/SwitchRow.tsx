import type { ReactElement } from 'react';

import { Row } from '../Row/Row';
import { RowLabel } from '../Row/RowLabel';
import { ToggleSwitch, type ToggleSwitchProps } from './ToggleSwitch';

export function SwitchRow(props: ToggleSwitchProps): ReactElement {
  return (
    <Row>
      <ToggleSwitch {...props}>
        <RowLabel label={props.label} />
      </ToggleSwitch>
    </Row>
  );
}
