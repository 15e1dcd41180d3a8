import { useEffect, useEffectEvent } from 'react';

import type { ScanInput } from '@app/components';

const ENTER_TIMEOUT_MS = 1500;

/**
 * Takes the scan field's line when hardware keys stop without an Enter. Keys
 * of the in-app keypad start no timeout.
 */
export function useUnterminatedLine(
  { lineBuffer }: ScanInput,
  onTimeout: (text: string) => void,
): void {
  const handleTimeout = useEffectEvent(() => onTimeout(lineBuffer.takeLine()));
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = lineBuffer.subscribe(isHardwareKey => {
      clearTimeout(timer);
      if (isHardwareKey && lineBuffer.getLine() !== '') {
        timer = setTimeout(() => handleTimeout(), ENTER_TIMEOUT_MS);
      }
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [lineBuffer]);
}
