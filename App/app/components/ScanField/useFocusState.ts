import { useEffect, useState } from 'react';

const AUTO_FOCUS_TIMEOUT_MS = 800;

type FocusState = 'pending' | 'focused' | 'lost';

/**
 * Holds the scan input's focus state. It is `pending` when the screen appears,
 * and becomes `lost` unless it is set within AUTO_FOCUS_TIMEOUT_MS.
 */
export function useFocusState(
  isScreenFocused: boolean,
): [FocusState, (state: FocusState) => void] {
  const [focusState, setFocusState] = useState<FocusState>('pending');

  useEffect(() => {
    if (!isScreenFocused) {
      setFocusState('pending');
      return undefined;
    }
    const timer = setTimeout(
      () => setFocusState(state => (state === 'pending' ? 'lost' : state)),
      AUTO_FOCUS_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [isScreenFocused]);

  return [focusState, setFocusState];
}
