import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@app/components';
import { useColors } from '@app/theme/colors';
import {
  CONTROL_SPACING,
  GROUP_RADIUS,
  ROW_MIN_HEIGHT,
  SIDE_MARGIN,
} from '@app/theme/metrics';

interface Props {
  label: string;
  isHighlighted?: boolean;
  /** A control that carries `label` as its accessibility label. */
  children: ReactNode;
}

/** One of the two half-width controls in a `FieldCardRow`. */
export function FieldCard({
  label,
  isHighlighted,
  children,
}: Props): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[
        styles.card,
        {
          backgroundColor: colors.surface,
          borderColor: isHighlighted ? colors.tint : colors.surface,
        },
      ]}
    >
      <AppText
        isCompact
        aria-hidden
        adjustsFontSizeToFit
        variant="footnote"
        color={isHighlighted ? 'tint' : 'secondaryText'}
        style={styles.label}
      >
        {label}
      </AppText>
      {children}
    </View>
  );
}

export function FieldCardRow({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
    height: ROW_MIN_HEIGHT,
    paddingLeft: 10,
    paddingRight: 8,
    borderRadius: GROUP_RADIUS,
    borderWidth: 2,
  },
  label: { flexShrink: 1 },
  row: {
    flexDirection: 'row',
    gap: CONTROL_SPACING,
    marginHorizontal: SIDE_MARGIN,
  },
});
