import {
  type ReactElement,
  type Ref,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import {
  StyleSheet,
  TextInput,
  type TextInputInstance,
  type TextInputProps,
} from 'react-native';
import { useIsFocused } from '@react-navigation/native';

import { useThemeColors } from '@app/theme/colors';
import { MIN_TOUCH_SIZE } from '@app/theme/metrics';
import { TEXT_STYLES } from '@app/theme/typography';

import { useKeypad } from '../Keypad/useKeypad';
import { useFocusClaim } from '../ScanRouter/useFocusClaim';
import { useScanHandler } from '../ScanRouter/useScanHandler';
import { useFieldText } from './useFieldText';
import { useKeyFilter } from './useKeyFilter';

export interface TextFieldHandle {
  focus: () => void;
}

export interface TextFieldProps extends Pick<
  TextInputProps,
  | 'autoCapitalize'
  | 'autoFocus'
  | 'editable'
  | 'keyboardType'
  | 'maxFontSizeMultiplier'
  | 'placeholder'
  | 'selectTextOnFocus'
  | 'style'
> {
  ref?: Ref<TextFieldHandle>;
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /**
   * Called on Enter; the default blurs the field. `text` can be newer than
   * `value`, because a scanner's last keys and its Enter can precede one render.
   * With `acceptsScans`, `scannedText` is the part of `text` that was scanned.
   */
  onSubmit?: (text: string, scannedText?: string) => void;
  /** Called when the in-app keypad is hidden; the default blurs the field. */
  onKeypadClose?: () => void;
  /** `text` can be newer than `value`, as in `onSubmit`. */
  onBlur?: (text: string) => void;
  /** Receives the scans into this field, and those made while no field has the focus. */
  onScan?: (text: string) => void;
  /** Treats a scan as typed text, for a field that validates it by itself. */
  acceptsScans?: boolean;
}

/**
 * A text input that the in-app keypad can also type into. By default, a scan
 * is rejected and leaves the text as it was.
 */
export function TextField({
  ref,
  label,
  value,
  onChangeText,
  onSubmit,
  onKeypadClose,
  onBlur,
  onScan,
  acceptsScans = false,
  autoFocus = false,
  editable = true,
  selectTextOnFocus = false,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useThemeColors();
  const isScreenFocused = useIsFocused();
  const inputRef = useRef<TextInputInstance>(null);
  const [hasFocus, setHasFocus] = useState(autoFocus);
  const fieldText = useFieldText(value, onChangeText);
  const { changeText, getText, getUnselectedText } = fieldText;
  const { handleChange, endLine } = useKeyFilter(fieldText, {
    acceptsScans,
    onScan,
    onSubmit: submitText,
  });
  useFocusClaim(hasFocus && editable);
  useScanHandler(onScan);

  useImperativeHandle(ref, () => ({ focus: () => inputRef.current?.focus() }));

  function blurInput(): void {
    inputRef.current?.blur();
  }

  function submitText(scannedText?: string): void {
    if (onSubmit) onSubmit(getText(), scannedText);
    else blurInput();
  }

  useKeypad(hasFocus && editable ? 'available' : 'inactive', {
    onCharacter: character => changeText(getUnselectedText() + character),
    onBackspace: () => changeText(getUnselectedText().slice(0, -1)),
    onEnter: () => endLine('enter'),
    onClose: () => {
      endLine('blur');
      (onKeypadClose ?? blurInput)();
    },
  });

  // A field on a hidden tab would keep the focus, and its unsaved text.
  useEffect(() => {
    if (isScreenFocused) return;
    inputRef.current?.blur();
    setHasFocus(false);
  }, [isScreenFocused]);

  return (
    <TextInput
      ref={inputRef}
      aria-label={label}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      placeholderTextColor={colors.secondaryText}
      returnKeyType="done"
      submitBehavior="submit"
      {...inputProps}
      autoFocus={autoFocus}
      editable={editable}
      value={value}
      onChange={handleChange}
      selection={fieldText.selection}
      onPressIn={fieldText.forgetSelection}
      onSubmitEditing={event => endLine('enter', event)}
      onFocus={() => {
        setHasFocus(true);
        // The native selectTextOnFocus ignores autoFocus on iOS. On Android it
        // selects again at the next layout, which can follow the first key.
        if (selectTextOnFocus) fieldText.selectText();
      }}
      onBlur={event => {
        setHasFocus(false);
        endLine('blur', event);
        onBlur?.(getText());
      }}
      style={[
        TEXT_STYLES.body,
        styles.input,
        { color: editable ? colors.text : colors.secondaryText },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: MIN_TOUCH_SIZE, padding: 0 },
});
