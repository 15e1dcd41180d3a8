import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, StyleSheet, View } from 'react-native';

import { useThemeColors } from '@app/theme/colors';
import { ROW_MIN_HEIGHT, SIDE_MARGIN } from '@app/theme/metrics';

import { useGuardedPress } from '../DoubleTapGuard/useGuardedPress';

interface Props extends Pick<
  PressableProps,
  'role' | 'aria-label' | 'aria-checked' | 'disabled' | 'focusable'
> {
  onPress?: () => void;
  children: ReactNode;
}

/** The frame of every row in a group. It is a button when it has `onPress`. */
export function Row({
  onPress,
  children,
  ...pressableProps
}: Props): ReactElement {
  const colors = useThemeColors();
  const handlePress = useGuardedPress(onPress);
  if (!onPress) return <View style={styles.row}>{children}</View>;
  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.row,
        pressed && { backgroundColor: colors.pressedSurface },
      ]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: ROW_MIN_HEIGHT,
    paddingHorizontal: SIDE_MARGIN,
  },
});
