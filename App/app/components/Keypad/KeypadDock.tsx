import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { DeviceEventEmitter, StyleSheet, View } from 'react-native';

import { useThemeColors } from '@app/theme/colors';

const HEIGHT_EVENT = 'keypadDockHeight';

/** The area under a screen that holds the in-app keypad or its button. */
export function KeypadDock({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const colors = useThemeColors();
  useEffect(() => () => DeviceEventEmitter.emit(HEIGHT_EVENT, 0), []);
  return (
    <View
      testID="keypadDock"
      onLayout={({ nativeEvent }) =>
        DeviceEventEmitter.emit(HEIGHT_EVENT, nativeEvent.layout.height)
      }
      style={[styles.dock, { borderColor: colors.separator }]}
    >
      {children}
    </View>
  );
}

/** Returns 0 while no screen has a dock. It works outside the navigator too. */
export function useKeypadDockHeight(): number {
  const [height, setHeight] = useState(0);
  useEffect(() => {
    const subscription = DeviceEventEmitter.addListener(
      HEIGHT_EVENT,
      setHeight,
    );
    return () => subscription.remove();
  }, []);
  return height;
}

const styles = StyleSheet.create({
  dock: { borderTopWidth: StyleSheet.hairlineWidth },
});
