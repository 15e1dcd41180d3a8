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

export interface ScanCaptureProps {
  inputRef: RefObject<TextInputInstance | null>;
  lineBuffer: LineBuffer;
  label: string;
  /** Called at each Enter or line break, to take the line, which may be empty. */
  onEnter: () => void;
  onFocus: () => void;
  /** Also called on unmount. */
  onBlur: () => void;
}

/** The invisible, uncontrolled native input that feeds hardware keys to a `LineBuffer`. */
export function ScanCapture({
  inputRef,
  lineBuffer,
  label,
  onEnter,
  onFocus,
  onBlur,
}: ScanCaptureProps): ReactElement {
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
      aria-label={label}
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
      // `timeStamp` is the native event's, which a busy JavaScript thread does not delay.
      onChange={({ nativeEvent, timeStamp }) =>
        lineBuffer.applyNativeText(nativeEvent.text, timeStamp, onEnter)
      }
      onSubmitEditing={({ nativeEvent, timeStamp }) => {
        lineBuffer.applyNativeText(nativeEvent.text, timeStamp, onEnter);
        onEnter();
      }}
      // On Android, this event between two change events also keeps them from coalescing.
      onSelectionChange={({ nativeEvent }) => {
        // A tap, or a ten-key pad with Num Lock off, moves the caret.
        const end = lineBuffer.getNativeLength();
        if (nativeEvent.selection.start < end) {
          inputRef.current?.setSelection(end, end);
        }
      }}
      onFocus={({ timeStamp }) => {
        lineBuffer.recordFocus(timeStamp);
        onFocus();
      }}
      onBlur={onBlur}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  // Android does not focus a view of zero size.
  input: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: 1,
    height: 1,
    padding: 0,
    opacity: 0,
  },
});
