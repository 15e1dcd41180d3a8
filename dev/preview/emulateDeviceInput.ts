const SCAN_FIELD_SELECTOR = 'input[aria-label="Scan field"]';

/** Makes the browser's text inputs behave as a phone's do. */
export function emulateDeviceInput(): void {
  // Touching a button on a phone leaves the focus in the text field.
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
 * Sends `text` and Enter to the scan field. Unlike a scanner, it focuses that
 * field first, which commits any field being edited. Returns false when the
 * current screen has no scan field.
 */
export function emulateScan(text: string): boolean {
  const scanField = document.querySelector(SCAN_FIELD_SELECTOR);
  if (!isTextInput(scanField)) return false;
  scanField.focus();
  scanField.setSelectionRange(scanField.value.length, scanField.value.length);
  document.execCommand('insertText', false, text);
  scanField.dispatchEvent(
    new KeyboardEvent('keydown', { key: 'Enter', bubbles: true }),
  );
  return true;
}

function isTextInput(target: EventTarget | null): target is HTMLInputElement {
  return target instanceof HTMLInputElement && target.type !== 'checkbox';
}
