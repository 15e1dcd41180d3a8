import { createContext, useContext, useLayoutEffect } from 'react';

/** Registers a claim, and returns the function that releases it. */
export const FocusClaimContext = createContext<(() => () => void) | null>(null);

/**
 * Keeps the screen's hidden scan input from taking the keyboard focus. Every
 * text input claims it while it has the focus, or is about to by `autoFocus`.
 */
export function useFocusClaim(isClaimed: boolean): void {
  const claimFocus = useContext(FocusClaimContext);
  useLayoutEffect(
    () => (isClaimed ? claimFocus?.() : undefined),
    [claimFocus, isClaimed],
  );
}
