import { createRef, type RefObject, useState } from 'react';
import type { TextInputInstance } from 'react-native';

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
      focusScanField: () => inputRef.current?.focus(),
    };
  });
  return scanInput;
}
