import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalizer } from '@app/i18n/LocalizerContext';
import { type ColorName, useThemeColors } from '@app/theme/colors';
import { CONTROL_SPACING, GROUP_RADIUS, SIDE_MARGIN } from '@app/theme/metrics';

import { AppText } from '../AppText/AppText';

interface Props {
  label: string;
  value: string;
  valueColor?: ColorName;
}

export function SummaryTile({ label, value, valueColor }: Props): ReactElement {
  const { t } = useLocalizer();
  const colors = useThemeColors();
  return (
    <View
      accessible
      aria-label={t('components.labelledValue', { label, value })}
      style={[styles.tile, { backgroundColor: colors.surface }]}
    >
      <AppText isFigure variant="title" color={valueColor}>
        {value}
      </AppText>
      <AppText variant="footnote" color="secondaryText">
        {label}
      </AppText>
    </View>
  );
}

/** Lays tiles out in a row, and wraps them rather than truncating a figure. */
export function SummaryTileGroup({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: SIDE_MARGIN,
    paddingVertical: 10,
    borderRadius: GROUP_RADIUS,
  },
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: CONTROL_SPACING,
    marginHorizontal: SIDE_MARGIN,
    marginBottom: 20,
  },
});
