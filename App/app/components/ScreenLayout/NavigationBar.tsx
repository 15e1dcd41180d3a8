import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../AppText/AppText';

interface Props {
  title: string;
  leftButton: ReactNode;
  rightButton: ReactNode;
}

export function NavigationBar({
  title,
  leftButton,
  rightButton,
}: Props): ReactElement {
  return (
    <View style={styles.bar}>
      <View style={styles.side}>{leftButton}</View>
      <AppText isCompact role="heading" variant="headline" style={styles.title}>
        {title}
      </AppText>
      <View style={[styles.side, styles.rightSide]}>{rightButton}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    height: 52,
    paddingHorizontal: 8,
  },
  side: { flex: 1, flexDirection: 'row', minWidth: 92 },
  rightSide: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
});
