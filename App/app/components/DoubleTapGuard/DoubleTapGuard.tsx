import {
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useEffect,
  useRef,
  useState,
} from 'react';
import {
  type GestureResponderEvent,
  StyleSheet,
  View,
  type ViewInstance,
} from 'react-native';

import { DoubleTapContext } from './useGuardedPress';

const DOUBLE_TAP_TIMEOUT_MS = 400;
/** The greatest distance between the taps on each axis, in points. */
const DOUBLE_TAP_SLOP = 22;

interface Point {
  x: number;
  y: number;
}

/**
 * Discards a second tap near a guarded press, whichever control is there by
 * then. A tap elsewhere is not delayed.
 */
export function DoubleTapGuard({ children }: PropsWithChildren): ReactElement {
  const containerRef = useRef<ViewInstance>(null);
  const [origin, setOrigin] = useState<Point>({ x: 0, y: 0 });
  const [tap, setTap] = useState<Point | null>(null);
  // While the first press keeps the thread busy, the second precedes the render.
  const latestTapRef = useRef<Point>(null);

  const acceptPress = useCallback(({ nativeEvent }: GestureResponderEvent) => {
    const point = { x: nativeEvent.pageX, y: nativeEvent.pageY };
    // A press by a screen reader has no position.
    if (point.x === undefined) return true;
    if (latestTapRef.current && isWithinSlop(latestTapRef.current, point)) {
      return false;
    }
    latestTapRef.current = point;
    setTap(point);

    return true;
  }, []);

  useEffect(() => {
    if (!tap) return undefined;
    const timer = setTimeout(() => {
      latestTapRef.current = null;
      setTap(null);
    }, DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [tap]);

  return (
    <View
      ref={containerRef}
      onLayout={() =>
        containerRef.current?.measure((_x, _y, _width, _height, x, y) =>
          setOrigin({ x, y }),
        )
      }
      style={styles.container}
    >
      <DoubleTapContext value={acceptPress}>{children}</DoubleTapContext>
      {tap && (
        // Covers the controls that have no guarded press: tabs, switches and fields.
        <View
          aria-hidden
          collapsable={false}
          testID="doubleTapOverlay"
          style={[
            styles.overlay,
            { left: tap.x - origin.x, top: tap.y - origin.y },
          ]}
        />
      )}
    </View>
  );
}

function isWithinSlop(first: Point, second: Point): boolean {
  return (
    Math.abs(first.x - second.x) < DOUBLE_TAP_SLOP &&
    Math.abs(first.y - second.y) < DOUBLE_TAP_SLOP
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  overlay: {
    position: 'absolute',
    width: DOUBLE_TAP_SLOP * 2,
    height: DOUBLE_TAP_SLOP * 2,
    margin: -DOUBLE_TAP_SLOP,
  },
});
