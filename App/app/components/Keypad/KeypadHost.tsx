import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@app/theme/colors';

import { TextButton } from '../TextButton/TextButton';
import { Keypad } from './Keypad';
import { useIsSystemKeyboardVisible } from './useIsSystemKeyboardVisible';
import { KeypadContext, type KeypadTarget } from './useKeypad';

/**
 * Shows the in-app keypad under a screen, for whichever field is active. iOS
 * hides its own keyboard in every field while a scanner is connected.
 */
export function KeypadHost({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const colors = useColors();
  const isSystemKeyboardVisible = useIsSystemKeyboardVisible();
  const [target, setTarget] = useState<KeypadTarget | null>(null);
  const [isExpanded, setIsExpanded] = useState(false);

  const attachTarget = useCallback((newTarget: KeypadTarget) => {
    setTarget(newTarget);
    return () => setTarget(current => (current === newTarget ? null : current));
  }, []);

  return (
    <KeypadContext value={attachTarget}>
      {children}
      {target && !isSystemKeyboardVisible && (
        <View
          style={[
            styles.dock,
            { backgroundColor: colors.page, borderColor: colors.separator },
          ]}
        >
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
              label="Show keypad"
              icon="dialpad"
              onPress={() => setIsExpanded(true)}
            />
          )}
        </View>
      )}
    </KeypadContext>
  );
}

const styles = StyleSheet.create({
  dock: { borderTopWidth: StyleSheet.hairlineWidth },
});
