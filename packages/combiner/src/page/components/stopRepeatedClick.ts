import type { MouseEvent } from 'react';

/**
 * An `onClickCapture` handler for buttons whose action moves or replaces them.
 * The second click of a double click would otherwise press another button.
 */
export function stopRepeatedClick(event: MouseEvent): void {
  if (event.detail > 1) event.stopPropagation();
}
