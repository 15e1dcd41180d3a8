import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsFocused } from '@react-navigation/native';

import type { Line } from '@shelftally/data/counting/line';

import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useThemeColors } from '@app/theme/colors';
import { GROUP_RADIUS, ROW_MIN_HEIGHT, SIDE_MARGIN } from '@app/theme/metrics';

import { useKeypad } from '../Keypad/useKeypad';
import { usePairingCodeFilter } from '../ScanRouter/usePairingCodeFilter';
import { TextButton } from '../TextButton/TextButton';
import { LineDisplay } from './LineDisplay';
import { ResumeBar } from './ResumeBar';
import { RootScanCapture } from './RootScanCapture';
import { useFocusState } from './useFocusState';
import type { ScanInput } from './useScanInput';

/**
 * `manual` marks the first line after the Scan button as typed by hand, even on
 * a ten-key pad. `open` follows it while the in-app keypad stays visible.
 */
type KeypadState = 'closed' | 'manual' | 'open';

interface Props {
  scanInput: ScanInput;
  placeholder: string;
  /** Called synchronously, possibly several times between two renders. */
  onLine: (line: Line) => void;
  /** Receives a partial line when the field loses focus before its Enter. */
  onInterrupt: (text: string) => void;
  /** Called for a hardware Enter that ends no text. */
  onEmptyLine?: () => void;
}

/** The always-focused field for a scanner, a ten-key pad and the in-app keypad. */
export function ScanField({
  scanInput,
  placeholder,
  onLine,
  onInterrupt,
  onEmptyLine,
}: Props): ReactElement {
  const { inputRef, lineBuffer, focusScanField } = scanInput;
  const colors = useThemeColors();
  const { t } = useLocalizer();
  const consumePairingCode = usePairingCodeFilter();
  const isScreenFocused = useIsFocused();
  const [focusState, setFocusState] = useFocusState(isScreenFocused);
  const [keypadState, setKeypadState] = useState<KeypadState>('closed');

  function emitLine(origin: Line['origin']): void {
    const keyIntervals = lineBuffer.getKeyIntervals();
    const focusIntervalMs = lineBuffer.getFocusInterval();
    const text = lineBuffer.takeLine();
    if (text !== '' && !consumePairingCode(text)) {
      onLine({ text, origin, keyIntervals, focusIntervalMs });
    }
  }

  function handleHardwareEnter(): void {
    if (lineBuffer.getLine() === '') onEmptyLine?.();
    emitLine(keypadState === 'manual' ? 'manual' : 'scan');
    setKeypadState('closed');
  }

  function handleBlur(): void {
    setFocusState('lost');
    setKeypadState('closed');
    const partialLine = lineBuffer.takeLine();
    if (partialLine !== '' && !consumePairingCode(partialLine)) {
      onInterrupt(partialLine);
    }
  }

  useKeypad(keypadState === 'closed' ? 'inactive' : 'open', {
    onCharacter: character =>
      lineBuffer.setLine(lineBuffer.getLine() + character),
    onBackspace: () => lineBuffer.setLine(lineBuffer.getLine().slice(0, -1)),
    onEnter: () => {
      emitLine('manual');
      setKeypadState('open');
    },
    onClose: () => {
      // Abandoned keys would otherwise become the start of the next scan.
      lineBuffer.setLine('');
      setKeypadState('closed');
    },
  });

  return (
    <View style={[styles.container, { backgroundColor: colors.surface }]}>
      <View style={styles.field}>
        {isScreenFocused && (
          <RootScanCapture
            inputRef={inputRef}
            lineBuffer={lineBuffer}
            onEnter={handleHardwareEnter}
            onFocus={() => setFocusState('focused')}
            onBlur={handleBlur}
          />
        )}
        <LineDisplay lineBuffer={lineBuffer} placeholder={placeholder} />
        {focusState === 'lost' && <ResumeBar onPress={focusScanField} />}
      </View>
      <View style={[styles.button, { borderColor: colors.separator }]}>
        <TextButton
          isBold
          label={t('inventory.scanField.scan')}
          icon="dialpad"
          onPress={() => {
            focusScanField();
            setKeypadState('manual');
          }}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    height: ROW_MIN_HEIGHT,
    marginHorizontal: SIDE_MARGIN,
    borderRadius: GROUP_RADIUS,
    overflow: 'hidden',
  },
  field: { flex: 1 },
  button: {
    justifyContent: 'center',
    paddingRight: 4,
    borderLeftWidth: StyleSheet.hairlineWidth,
  },
});
