import { useEffect, useState } from 'react';

import type { LineBuffer } from './lineBuffer';

/** Longer than the interval of a scanner's keys, and shorter than that of typed ones. */
export const LINE_DISPLAY_DELAY_MS = 50;

/**
 * Returns the line to draw, which is empty unless `isEnabled`. Hardware keys
 * are debounced, so that a scan renders nothing before its Enter.
 */
export function useDisplayedLine(
  lineBuffer: LineBuffer,
  isEnabled = true,
): string {
  const [line, setLine] = useState('');

  useEffect(() => {
    if (!isEnabled) return undefined;
    const displayLine = (): void => setLine(lineBuffer.getLine());
    let timer: ReturnType<typeof setTimeout> | undefined;
    displayLine();
    const unsubscribe = lineBuffer.subscribe(isHardwareKey => {
      clearTimeout(timer);
      if (isHardwareKey) timer = setTimeout(displayLine, LINE_DISPLAY_DELAY_MS);
      else displayLine();
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
      setLine('');
    };
  }, [isEnabled, lineBuffer]);

  return line;
}
