import { createRef, type RefObject, useState } from 'react';
import { Keyboard, type TextInputInstance } from 'react-native';

import { createLineBuffer, type LineBuffer } from './lineBuffer';

export interface ScanInput {
  inputRef: RefObject<TextInputInstance | null>;
  lineBuffer: LineBuffer;
  focusScanField: () => void;
}

/** Creates the stable handle through which a screen reaches its `ScanField`. */
export function useScanInput(): ScanInput {
  const [scanInput] = useState<ScanInput>(() => {
    const inputRef = createRef<TextInputInstance>();
    return {
      inputRef,
      lineBuffer: createLineBuffer(),
      focusScanField: () => focusWithoutKeyboard(inputRef.current),
    };
  });
  return scanInput;
}

function focusWithoutKeyboard(input: TextInputInstance | null): void {
  if (!input || input.isFocused()) return;
  // Android's focus() leaves the previous field's on-screen keyboard open.
  Keyboard.dismiss();
  input.focus();
}
