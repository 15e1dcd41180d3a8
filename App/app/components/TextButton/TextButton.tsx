import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import type { ColorName } from '@app/theme/colors';
import { MIN_TOUCH_SIZE, PRESSED_OPACITY } from '@app/theme/metrics';

import { AppText } from '../AppText/AppText';
import { useGuardedPress } from '../DoubleTapGuard/useGuardedPress';
import { Icon, type IconName } from '../Icon/Icon';

export interface TextButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  color?: ColorName;
  isBold?: boolean;
  isDisabled?: boolean;
  /** Keeps a scanner's Enter from pressing the button on Android. */
  isDestructive?: boolean;
}

export function TextButton({
  label,
  onPress,
  icon,
  color = 'tint',
  isBold,
  isDisabled,
  isDestructive,
}: TextButtonProps): ReactElement {
  const handlePress = useGuardedPress(onPress);
  const labelColor = isDisabled ? 'secondaryText' : color;
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      focusable={!isDestructive}
      onPress={handlePress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      {icon && <Icon name={icon} color={labelColor} />}
      <AppText
        isCompact
        variant={isBold ? 'headline' : 'body'}
        color={labelColor}
      >
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 8,
  },
  pressed: { opacity: PRESSED_OPACITY },
});
