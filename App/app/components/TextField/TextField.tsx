import {
  type ReactElement,
  type Ref,
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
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
   */
  onSubmit?: (text: string) => void;
  /** Called when the in-app keypad is hidden; the default blurs the field. */
  onKeypadClose?: () => void;
  onBlur?: () => void;
}

/** A text input that the in-app keypad can also type into. */
export function TextField({
  ref,
  label,
  value,
  onChangeText,
  onSubmit,
  onKeypadClose,
  onBlur,
  editable = true,
  selectTextOnFocus = false,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useThemeColors();
  const isScreenFocused = useIsFocused();
  const inputRef = useRef<TextInputInstance>(null);
  const [hasFocus, setHasFocus] = useState(false);
  const [isTextSelected, setIsTextSelected] = useState(false);
  const [selection, setSelection] = useState<TextInputProps['selection']>();
  const latestTextRef = useRef(value);

  useImperativeHandle(ref, () => ({ focus: () => inputRef.current?.focus() }));

  useLayoutEffect(() => {
    latestTextRef.current = value;
  });

  // The selection is controlled for one render only, or the caret could not move.
  useEffect(() => {
    if (selection) setSelection(undefined);
  }, [selection]);

  // The native selectTextOnFocus ignores autoFocus on iOS. On Android it
  // selects again at the next layout, which can follow the first key.
  function selectText(): void {
    setIsTextSelected(true);
    setSelection({ start: 0, end: value.length });
  }

  function changeText(text: string): void {
    latestTextRef.current = text;
    setIsTextSelected(false);
    onChangeText(text);
  }

  function blurInput(): void {
    inputRef.current?.blur();
  }

  function submitText(): void {
    if (onSubmit) onSubmit(latestTextRef.current);
    else blurInput();
  }

  const unselectedText = isTextSelected ? '' : value;
  useKeypad(hasFocus && editable ? 'available' : 'inactive', {
    onCharacter: character => changeText(unselectedText + character),
    onBackspace: () => changeText(unselectedText.slice(0, -1)),
    onEnter: submitText,
    onClose: onKeypadClose ?? blurInput,
  });

  // A field on a hidden tab would keep the focus, and its unsaved text.
  useEffect(() => {
    if (!isScreenFocused) inputRef.current?.blur();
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
      editable={editable}
      value={value}
      onChangeText={changeText}
      selection={selection}
      onPressIn={() => setIsTextSelected(false)}
      onSubmitEditing={submitText}
      onFocus={() => {
        setHasFocus(true);
        if (selectTextOnFocus) selectText();
      }}
      onBlur={() => {
        setHasFocus(false);
        onBlur?.();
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
