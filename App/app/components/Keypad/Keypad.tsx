import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalizer } from '@app/i18n/LocalizerContext';

import { KeypadKey, type KeypadKeyProps } from './KeypadKey';
import type { KeypadHandlers } from './useKeypad';

/** A ten-key pad that switches to letters. */
export function Keypad({
  onCharacter,
  onBackspace,
  onEnter,
  onClose,
}: KeypadHandlers): ReactElement {
  const { t } = useLocalizer();
  const [isLetterLayout, setIsLetterLayout] = useState(false);
  const [isLowerCase, setIsLowerCase] = useState(false);

  function createCharacterKeys(characters: string): KeypadKeyProps[] {
    return [...(isLowerCase ? characters.toLowerCase() : characters)].map(
      label => ({
        label,
        onPress: () => onCharacter(label),
      }),
    );
  }

  const backspaceKey: KeypadKeyProps = {
    label: t('components.keypad.backspace'),
    icon: 'backspace-outline',
    kind: 'function',
    onPress: onBackspace,
  };
  const closeKey: KeypadKeyProps = {
    label: t('components.keypad.hide'),
    icon: 'keyboard-close',
    kind: 'function',
    onPress: onClose,
  };
  const enterKey: KeypadKeyProps = {
    label: t('components.keypad.enter'),
    kind: 'primary',
    onPress: onEnter,
  };
  const layoutKey: KeypadKeyProps = {
    label: isLetterLayout ? '123' : 'ABC',
    kind: 'function',
    onPress: () => setIsLetterLayout(!isLetterLayout),
  };
  const shiftKey: KeypadKeyProps = {
    label: t('components.keypad.shift'),
    icon: 'apple-keyboard-shift',
    kind: 'function',
    onPress: () => setIsLowerCase(!isLowerCase),
  };
  const spaceKey: KeypadKeyProps = {
    label: t('components.keypad.space'),
    icon: 'keyboard-space',
    span: 3,
    onPress: () => onCharacter(' '),
  };

  const digitRows = [
    [...createCharacterKeys('789/'), backspaceKey],
    [...createCharacterKeys('456*'), layoutKey],
    [...createCharacterKeys('123-'), closeKey],
    [
      { label: '0', span: 2, onPress: () => onCharacter('0') },
      ...createCharacterKeys('.+'),
      enterKey,
    ],
  ];
  const letterRows = [
    createCharacterKeys('QWERTYUIOP'),
    createCharacterKeys('ASDFGHJKL@'),
    [shiftKey, ...createCharacterKeys('ZXCVBNM_'), backspaceKey],
    [
      { ...layoutKey, span: 2 },
      { ...closeKey, span: 2 },
      spaceKey,
      ...createCharacterKeys('.'),
      { ...enterKey, span: 2 },
    ],
  ];

  return (
    <View style={styles.keypad}>
      {(isLetterLayout ? letterRows : digitRows).map((keys, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {keys.map(keyProps => (
            <KeypadKey key={keyProps.label} {...keyProps} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { padding: 4 },
  row: { flexDirection: 'row' },
});
