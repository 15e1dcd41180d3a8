import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalizer } from '@app/i18n/LocalizerContext';
import { MIN_TOUCH_SIZE } from '@app/theme/metrics';

import { KeypadKey, type KeypadKeyProps } from './KeypadKey';
import type { KeypadHandlers } from './useKeypad';

/** A ten-key pad that switches to letters. */
export function Keypad({
  onCharacter,
  onBackspace,
  onEnter,
  onClose,
}: KeypadHandlers): ReactElement {
  const { t, decimalSeparator } = useLocalizer();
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
    onPress: () => onCharacter(' '),
  };

  // An IP address needs the point in every region.
  const separators = decimalSeparator === '.' ? '.' : `.${decimalSeparator}`;
  const digitRows = [
    [...createCharacterKeys('789/'), backspaceKey],
    [...createCharacterKeys('456*'), layoutKey],
    [...createCharacterKeys('123-'), closeKey],
    [
      {
        label: '0',
        span: 3 - separators.length,
        onPress: () => onCharacter('0'),
      },
      ...createCharacterKeys(`${separators}+`),
      enterKey,
    ],
  ];
  // Seven columns keep each key 44 points wide on a 320-point screen.
  const letterRows: KeypadKeyProps[][] = [
    createCharacterKeys('ABCDEFG'),
    createCharacterKeys('HIJKLMN'),
    createCharacterKeys('OPQRSTU'),
    [...createCharacterKeys('VWXYZ@'), backspaceKey],
    [
      layoutKey,
      closeKey,
      shiftKey,
      spaceKey,
      ...createCharacterKeys('_.'),
      { ...enterKey, icon: 'keyboard-return' },
    ],
  ];

  return (
    <View style={styles.keypad}>
      {(isLetterLayout ? letterRows : digitRows).map((keys, rowIndex) => (
        <View
          key={rowIndex}
          style={[styles.row, isLetterLayout && styles.letterRow]}
        >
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
  row: { flexDirection: 'row', height: 48 },
  letterRow: { height: MIN_TOUCH_SIZE },
});
