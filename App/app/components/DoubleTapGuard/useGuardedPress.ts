import { createContext, useContext } from 'react';
import type { GestureResponderEvent } from 'react-native';

/** Records a press, and returns false if it is the second of a double tap. */
export const DoubleTapContext = createContext<
  (event: GestureResponderEvent) => boolean
>(() => true);

/** Returns a press handler that calls `onPress` once for a double tap. */
export function useGuardedPress(
  onPress: (() => void) | undefined,
): (event?: GestureResponderEvent) => void {
  const acceptPress = useContext(DoubleTapContext);
  return event => {
    if (!event || acceptPress(event)) onPress?.();
  };
}
