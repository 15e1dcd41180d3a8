import { type ReactElement, useEffect, useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalizer } from '@app/i18n/LocalizerContext';

import { ScanCapture } from '../ScanField/ScanCapture';
import { useScanInput } from '../ScanField/useScanInput';
import { usePairingCodeFilter } from './usePairingCodeFilter';

// A move between two fields is a blur event and then a focus event. Mounting
// between them would take the focus from the second field.
const MOUNT_DELAY_MS = 100;

interface Props {
  onScan: (text: string) => void;
  /** Receives a partial line when the input loses focus before its Enter. */
  onInterrupt: (text: string) => void;
}

/** An invisible input that takes the focus by mounting, and again after each blur. */
export function HiddenScanInput({
  onScan,
  onInterrupt,
}: Props): ReactElement | null {
  const { inputRef, lineBuffer } = useScanInput();
  const { t } = useLocalizer();
  const consumePairingCode = usePairingCodeFilter();
  const [isDelayOver, setIsDelayOver] = useState(false);
  const [isMounted, setIsMounted] = useState(false);

  useEffect(() => {
    if (isDelayOver) return undefined;
    const timer = setTimeout(() => setIsDelayOver(true), MOUNT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isDelayOver]);

  // A field claims the focus one commit after its focus event, so the mount waits for that commit.
  useLayoutEffect(() => setIsMounted(isDelayOver), [isDelayOver]);

  function emitLine(onLine: (text: string) => void): void {
    const line = lineBuffer.takeLine();
    if (line.trim() !== '' && !consumePairingCode(line)) onLine(line);
  }

  if (!isMounted) return null;
  return (
    <View aria-hidden testID="hiddenScanInput" style={styles.container}>
      <ScanCapture
        inputRef={inputRef}
        lineBuffer={lineBuffer}
        label={t('inventory.scanField.label')}
        onEnter={() => emitLine(onScan)}
        onFocus={() => {}}
        onBlur={() => {
          emitLine(onInterrupt);
          setIsDelayOver(false);
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Android does not focus a view of zero size.
  container: {
    position: 'absolute',
    width: 1,
    height: 1,
    opacity: 0,
    overflow: 'hidden',
  },
});
