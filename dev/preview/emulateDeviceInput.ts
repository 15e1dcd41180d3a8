const SCAN_FIELD_SELECTOR = 'input[aria-label="Scan field"]';

/** Makes the browser's text inputs behave as native ones do. */
export function emulateDeviceInput(): void {
  // Touching a button on a device leaves the focus in the text field.
  document.addEventListener('mousedown', event => {
    if (!isTextInput(event.target)) event.preventDefault();
  });

  // A scanner appends, so pasted or replacing text must append too.
  document.addEventListener('beforeinput', ({ target }) => {
    if (isTextInput(target) && target.matches(SCAN_FIELD_SELECTOR)) {
      target.setSelectionRange(target.value.length, target.value.length);
    }
  });

  // react-native-web's TextInput lacks React Native's setSelection method.
  Object.assign(HTMLInputElement.prototype, {
    setSelection: HTMLInputElement.prototype.setSelectionRange,
  });
}

/**
 * Sends `text` and Enter to the focused input. Unlike a scanner, it first focuses
 * the screen's scan field if there is one, which commits any field being edited.
 */
export function emulateScan(text: string): void {
  document.querySelector<HTMLElement>(SCAN_FIELD_SELECTOR)?.focus();
  // Created first, so that its timestamp excludes the render of `text`.
  const enterEvent = new KeyboardEvent('keydown', {
    key: 'Enter',
    bubbles: true,
  });
  document.execCommand('insertText', false, text);
  document.activeElement?.dispatchEvent(enterEvent);
}

function isTextInput(target: EventTarget | null): target is HTMLInputElement {
  return target instanceof HTMLInputElement && target.type !== 'checkbox';
}
