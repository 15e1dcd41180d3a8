/** Makes the browser's text inputs behave as a phone's do. */
export function emulateDeviceInput(): void {
  // Touching a button on a phone leaves the focus in the text field.
  document.addEventListener('mousedown', event => {
    if (!isTextInput(event.target)) event.preventDefault();
  });

  // A scanner appends, so pasted or replacing text must append too.
  document.addEventListener('beforeinput', ({ target }) => {
    if (isTextInput(target) && target.ariaLabel === 'Scan field') {
      target.setSelectionRange(target.value.length, target.value.length);
    }
  });

  // react-native-web's TextInput lacks React Native's setSelection method.
  Object.assign(HTMLInputElement.prototype, {
    setSelection: HTMLInputElement.prototype.setSelectionRange,
  });
}

/** Sends text and Enter to the focused field, as a scanner does. */
export function emulateScan(text: string): void {
  const field = document.activeElement;
  if (!isTextInput(field)) return;
  document.execCommand('insertText', false, text);
  field.dispatchEvent(
    new KeyboardEvent('keydown', { key: 'Enter', bubbles: true }),
  );
}

function isTextInput(target: EventTarget | null): target is HTMLInputElement {
  return target instanceof HTMLInputElement && target.type !== 'checkbox';
}
