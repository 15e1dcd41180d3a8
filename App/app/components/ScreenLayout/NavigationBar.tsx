import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../AppText/AppText';

// On two lines, a word that is too wide would break instead of shrinking.
const SINGLE_LATIN_WORD = /^[a-zß-ÿ]+$/i;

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
      <AppText
        isCompact
        adjustsFontSizeToFit
        numberOfLines={SINGLE_LATIN_WORD.test(title) ? 1 : 2}
        role="heading"
        variant="headline"
        style={styles.title}
      >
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
    minHeight: 52,
    paddingHorizontal: 8,
  },
  // Equal sides centre the title. A longer label takes its width from the title.
  side: { flexDirection: 'row', minWidth: 82 },
  rightSide: { justifyContent: 'flex-end' },
  title: { flex: 1, textAlign: 'center' },
});
