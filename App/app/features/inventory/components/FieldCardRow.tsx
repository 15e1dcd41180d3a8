import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFixedLayoutScale } from '@app/hooks/useFixedLayoutScale';
import {
  CONTROL_SPACING,
  ROW_MIN_HEIGHT,
  SIDE_MARGIN,
} from '@app/theme/metrics';

/** Two half-width cards of a fixed height. */
export function FieldCardRow({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const height = ROW_MIN_HEIGHT * useFixedLayoutScale();
  return <View style={[styles.row, { height }]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: CONTROL_SPACING,
    marginHorizontal: SIDE_MARGIN,
  },
});
