import type { ReactElement } from 'react';

import { Row } from '../Row/Row';
import { RowLabel } from '../Row/RowLabel';

export interface ActionRowProps {
  label: string;
  onPress: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export function ActionRow({
  label,
  onPress,
  isDestructive,
  isDisabled,
}: ActionRowProps): ReactElement {
  const enabledColor = isDestructive ? 'red' : 'tint';
  // On Android, a scanner's Enter presses whichever focusable button has focus.
  return (
    <Row onPress={onPress} disabled={isDisabled} focusable={!isDestructive}>
      <RowLabel
        label={label}
        color={isDisabled ? 'secondaryText' : enabledColor}
      />
    </Row>
  );
}
