import type { ReactElement } from 'react';

import { Icon } from '../Icon/Icon';
import { Row } from '../Row/Row';
import { RowLabel } from '../Row/RowLabel';

interface Props {
  label: string;
  detail?: string;
  /** Renders `detail` in monospace. */
  isDetailCode?: boolean;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  /** Also marks an unselected row, for a choice with no default. */
  hasCircle?: boolean;
}

export function ChoiceRow({
  label,
  detail,
  isDetailCode,
  isSelected,
  onPress,
  role = 'radio',
  hasCircle = role === 'checkbox',
}: Props): ReactElement {
  return (
    <Row
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
    >
      <RowLabel label={label} detail={detail} isDetailCode={isDetailCode} />
      {hasCircle && (
        <Icon name={isSelected ? 'check-circle' : 'circle-outline'} />
      )}
      {!hasCircle && isSelected && <Icon name="check" />}
    </Row>
  );
}
