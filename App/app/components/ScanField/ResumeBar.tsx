import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useThemeColors } from '@app/theme/colors';
import { PRESSED_OPACITY } from '@app/theme/metrics';

import { AppText } from '../AppText/AppText';

export function ResumeBar({ onPress }: { onPress: () => void }): ReactElement {
  const colors = useThemeColors();
  const { t } = useLocalizer();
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
        {t('inventory.scanField.resume')}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: 8 },
  pressed: { opacity: PRESSED_OPACITY },
});
