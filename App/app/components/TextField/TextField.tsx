import { type ReactElement, useEffect, useRef, useState } from 'react';
import {
  StyleSheet,
  TextInput,
  type TextInputInstance,
  type TextInputProps,
} from 'react-native';
import { useIsFocused } from '@react-navigation/native';

import { useColors } from '@app/theme/colors';
import { MIN_TOUCH_SIZE } from '@app/theme/metrics';
import { TEXT_STYLES } from '@app/theme/typography';

import { useKeypad } from '../Keypad/useKeypad';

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
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Called on Enter. Without it, Enter blurs the field. */
  onSubmit?: () => void;
  onBlur?: () => void;
}

/** A text input that the in-app keypad can also type into. */
export function TextField({
  label,
  value,
  onChangeText,
  onSubmit,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const isScreenFocused = useIsFocused();
  const inputRef = useRef<TextInputInstance>(null);
  const [hasFocus, setHasFocus] = useState(false);
  const [isTextSelected, setIsTextSelected] = useState(false);

  function changeText(text: string): void {
    setIsTextSelected(false);
    onChangeText(text);
  }

  function blurInput(): void {
    inputRef.current?.blur();
  }

  const submitText = onSubmit ?? blurInput;
  const unselectedText = isTextSelected ? '' : value;
  useKeypad(hasFocus ? 'available' : 'inactive', {
    onCharacter: character => changeText(unselectedText + character),
    onBackspace: () => changeText(unselectedText.slice(0, -1)),
    onEnter: submitText,
    onClose: blurInput,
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
      value={value}
      onChangeText={changeText}
      onSubmitEditing={() => submitText()}
      onFocus={() => {
        setHasFocus(true);
        setIsTextSelected(inputProps.selectTextOnFocus ?? false);
      }}
      onBlur={() => {
        setHasFocus(false);
        onBlur?.();
      }}
      style={[
        TEXT_STYLES.body,
        styles.input,
        {
          color:
            inputProps.editable === false ? colors.secondaryText : colors.text,
        },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: MIN_TOUCH_SIZE, padding: 0 },
});
