import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useThemeColors } from '@app/theme/colors';
import { SIDE_MARGIN } from '@app/theme/metrics';

export function RowDivider(): ReactElement {
  const colors = useThemeColors();
  return (
    <View style={[styles.divider, { backgroundColor: colors.separator }]} />
  );
}

const styles = StyleSheet.create({
  divider: { height: StyleSheet.hairlineWidth, marginLeft: SIDE_MARGIN },
});
