import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalizer } from '@app/i18n/LocalizerContext';

import { BottomBar } from '../BottomBar/BottomBar';
import { TextButton } from '../TextButton/TextButton';
import { Keypad } from './Keypad';
import { KeypadContext, type KeypadTarget } from './useKeypad';
import { useSystemKeyboardHeight } from './useSystemKeyboardHeight';

// With a hardware keyboard, the system reports its toolbar as a short keyboard.
const MIN_KEYBOARD_HEIGHT = 120;

/**
 * Shows the in-app keypad under a screen, for whichever field is active. iOS
 * hides its own keyboard in every field while a scanner is connected.
 */
export function KeypadHost({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { t } = useLocalizer();
  const isSystemKeyboardVisible =
    useSystemKeyboardHeight() >= MIN_KEYBOARD_HEIGHT;
  const [target, setTarget] = useState<KeypadTarget | null>(null);
  const [isExpanded, setIsExpanded] = useState(false);

  const attachTarget = useCallback((newTarget: KeypadTarget) => {
    setTarget(newTarget);
    return () => setTarget(current => (current === newTarget ? null : current));
  }, []);

  return (
    <KeypadContext value={attachTarget}>
      <View style={styles.content}>{children}</View>
      {target && !isSystemKeyboardVisible && (
        <BottomBar testID="keypadDock">
          {isExpanded || target.mode === 'open' ? (
            <Keypad
              onCharacter={character =>
                target.getHandlers().onCharacter(character)
              }
              onBackspace={() => target.getHandlers().onBackspace()}
              onEnter={() => target.getHandlers().onEnter()}
              onClose={() => {
                setIsExpanded(false);
                target.getHandlers().onClose();
              }}
            />
          ) : (
            <TextButton
              label={t('components.keypad.show')}
              icon="dialpad"
              onPress={() => setIsExpanded(true)}
            />
          )}
        </BottomBar>
      )}
    </KeypadContext>
  );
}

const styles = StyleSheet.create({
  // On a short display the content is clipped, so that every key stays visible.
  content: { flex: 1, overflow: 'hidden' },
});
