import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
  useContext,
  useEffect,
  useState,
} from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useIsFocused } from '@react-navigation/native';

import { useThemeColors } from '@app/theme/colors';

const TotalHeightContext = createContext(0);
const SetTotalHeightContext = createContext<Dispatch<SetStateAction<number>>>(
  () => {},
);

/** A fixed bar under a screen's content. A toast appears above it. */
export function BottomBar({ style, ...viewProps }: ViewProps): ReactElement {
  const colors = useThemeColors();
  const isScreenFocused = useIsFocused();
  const setTotalHeight = useContext(SetTotalHeightContext);
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (!isScreenFocused) return undefined;
    setTotalHeight(totalHeight => totalHeight + height);
    return () => setTotalHeight(totalHeight => totalHeight - height);
  }, [height, isScreenFocused, setTotalHeight]);

  return (
    <View
      {...viewProps}
      onLayout={({ nativeEvent }) =>
        setHeight(Math.ceil(nativeEvent.layout.height))
      }
      style={[styles.bar, { borderColor: colors.separator }, style]}
    />
  );
}

export function BottomBarProvider({
  children,
}: PropsWithChildren): ReactElement {
  const [totalHeight, setTotalHeight] = useState(0);
  return (
    <SetTotalHeightContext value={setTotalHeight}>
      <TotalHeightContext value={totalHeight}>{children}</TotalHeightContext>
    </SetTotalHeightContext>
  );
}

/** Returns the total height of the focused screen's bottom bars. */
export function useBottomBarHeight(): number {
  return useContext(TotalHeightContext);
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: StyleSheet.hairlineWidth },
});
