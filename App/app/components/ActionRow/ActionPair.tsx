import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useThemeColors } from '@app/theme/colors';

import { ActionRow, type ActionRowProps } from './ActionRow';

/** Two actions in one row, to save height on a small screen. */
export function ActionPair({
  actions: [firstAction, secondAction],
}: {
  actions: [ActionRowProps, ActionRowProps];
}): ReactElement {
  const colors = useThemeColors();
  return (
    <View style={styles.pair}>
      <View style={styles.action}>
        <ActionRow {...firstAction} />
      </View>
      <View style={[styles.divider, { backgroundColor: colors.separator }]} />
      <View style={styles.action}>
        <ActionRow {...secondAction} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row' },
  action: { flex: 1 },
  divider: { width: StyleSheet.hairlineWidth },
});
