import {
  type ReactElement,
  type RefObject,
  useEffect,
  useEffectEvent,
  useSyncExternalStore,
} from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  type TextInputInstance,
} from 'react-native';

import type { LineBuffer } from './lineBuffer';

interface Props {
  inputRef: RefObject<TextInputInstance | null>;
  lineBuffer: LineBuffer;
  onEnter: () => void;
  onFocus: () => void;
  /** Also called on unmount. */
  onBlur: () => void;
}

/** The uncontrolled native input that feeds hardware keys to a `LineBuffer`. */
export function ScanCapture({
  inputRef,
  lineBuffer,
  onEnter,
  onFocus,
  onBlur,
}: Props): ReactElement {
  const lengthToClear = useSyncExternalStore(lineBuffer.subscribe, () =>
    lineBuffer.shouldClearNativeText() ? lineBuffer.getNativeLength() : 0,
  );
  // clear() sends the event count of the last render, so it must follow one.
  useEffect(() => {
    if (lengthToClear > 0) inputRef.current?.clear();
  }, [inputRef, lengthToClear]);

  const handleUnmount = useEffectEvent(() => {
    onBlur();
    lineBuffer.resetNativeText();
  });
  useEffect(() => () => handleUnmount(), []);

  return (
    <TextInput
      ref={inputRef}
      aria-label="Scan field"
      autoFocus
      caretHidden
      contextMenuHidden
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      importantForAutofill="no"
      // Both types keep an input method from composing or replacing the keys.
      keyboardType={
        Platform.OS === 'android' ? 'visible-password' : 'ascii-capable'
      }
      showSoftInputOnFocus={false}
      submitBehavior="submit"
      onChangeText={lineBuffer.applyNativeText}
      onSubmitEditing={({ nativeEvent }) => {
        lineBuffer.applyNativeText(nativeEvent.text);
        onEnter();
      }}
      onSelectionChange={({ nativeEvent }) => {
        // A tap, or a ten-key pad with Num Lock off, moves the caret.
        const end = lineBuffer.getNativeLength();
        if (nativeEvent.selection.start < end) {
          inputRef.current?.setSelection(end, end);
        }
      }}
      onFocus={onFocus}
      onBlur={onBlur}
      style={StyleSheet.absoluteFill}
    />
  );
}
