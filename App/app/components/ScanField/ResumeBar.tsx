import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { useThemeColors } from '@app/theme/colors';
import { PRESSED_OPACITY } from '@app/theme/metrics';

import { AppText } from '../AppText/AppText';

export function ResumeBar({ onPress }: { onPress: () => void }): ReactElement {
  const colors = useThemeColors();
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [
        StyleSheet.absoluteFill,
        styles.bar,
        { backgroundColor: colors.amber },
        pressed && styles.pressed,
      ]}
    >
      <AppText
        isCompact
        adjustsFontSizeToFit
        variant="headline"
        color="onAccent"
      >
        Tap to resume scanning
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: 8 },
  pressed: { opacity: PRESSED_OPACITY },
});
