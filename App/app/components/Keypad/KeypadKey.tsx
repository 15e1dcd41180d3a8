import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { useThemeColors } from '@app/theme/colors';
import { GROUP_RADIUS, PRESSED_OPACITY } from '@app/theme/metrics';

import { AppText } from '../AppText/AppText';
import { Icon, type IconName } from '../Icon/Icon';

const KEY_APPEARANCES = {
  character: { fill: 'surface', color: 'text', variant: 'title' },
  function: { fill: 'pressedSurface', color: 'text', variant: 'footnote' },
  primary: { fill: 'tint', color: 'onAccent', variant: 'headline' },
} as const;

export interface KeypadKeyProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  kind?: keyof typeof KEY_APPEARANCES;
  /** The key's width, in widths of a character key. */
  span?: number;
}

/** Omits `useGuardedPress`, because a repeated digit is a double tap. */
export function KeypadKey({
  label,
  onPress,
  icon,
  kind = 'character',
  span = 1,
}: KeypadKeyProps): ReactElement {
  const colors = useThemeColors();
  const { fill, color, variant } = KEY_APPEARANCES[kind];
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [{ flex: span }, pressed && styles.pressed]}
    >
      <View style={[styles.face, { backgroundColor: colors[fill] }]}>
        {icon ? (
          <Icon name={icon} color={color} size={22} />
        ) : (
          <AppText
            isCompact
            adjustsFontSizeToFit
            variant={variant}
            color={color}
          >
            {label}
          </AppText>
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    margin: 2,
    borderRadius: GROUP_RADIUS,
  },
  pressed: { opacity: PRESSED_OPACITY },
});
