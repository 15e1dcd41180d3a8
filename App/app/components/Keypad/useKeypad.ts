import {
  createContext,
  useContext,
  useEffect,
  useLayoutEffect,
  useRef,
} from 'react';

export interface KeypadHandlers {
  onCharacter: (character: string) => void;
  onBackspace: () => void;
  onEnter: () => void;
  onClose: () => void;
}

/** `available` shows a button that opens the keypad; `open` shows the keypad. */
type KeypadMode = 'inactive' | 'available' | 'open';

export interface KeypadTarget {
  mode: KeypadMode;
  getHandlers: () => KeypadHandlers;
}

/** Attaches the keypad to `target`, and returns the function that detaches it. */
export const KeypadContext = createContext<
  ((target: KeypadTarget) => () => void) | null
>(null);

/** Receives the keys of the screen's in-app keypad, unless `mode` is `inactive`. */
export function useKeypad(mode: KeypadMode, handlers: KeypadHandlers): void {
  const attachTarget = useContext(KeypadContext);
  const latestHandlersRef = useRef(handlers);
  useLayoutEffect(() => {
    latestHandlersRef.current = handlers;
  });
  useEffect(() => {
    if (mode === 'inactive') return undefined;
    return attachTarget?.({
      mode,
      getHandlers: () => latestHandlersRef.current,
    });
  }, [attachTarget, mode]);
}
