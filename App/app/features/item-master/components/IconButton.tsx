import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { Icon, type IconName } from '@app/components';
import { type ColorName, useThemeColors } from '@app/theme/colors';
import { MIN_TOUCH_SIZE } from '@app/theme/metrics';

interface Props {
  label: string;
  icon: IconName;
  color: ColorName;
  onPress: () => void;
}

export function IconButton({
  label,
  icon,
  color,
  onPress,
}: Props): ReactElement {
  const colors = useThemeColors();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: pressed ? colors.pressedSurface : colors.surface },
      ]}
    >
      <Icon name={icon} color={color} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
  },
});
