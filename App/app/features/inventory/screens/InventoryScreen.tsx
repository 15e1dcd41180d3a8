import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScanField, ScreenFrame, useScanInput } from '@app/components';
import { useWakeLock } from '@app/hooks/useWakeLock';
import { useAppDispatch } from '@app/redux/hooks';
import { CONTROL_SPACING } from '@app/theme/metrics';

import { CountDisplay } from '../components/CountDisplay';
import { EntryList } from '../components/EntryList';
import { FieldCardRow } from '../components/FieldCardRow';
import { LocationFields } from '../components/LocationFields';
import { PreviousItemSwitch } from '../components/PreviousItemSwitch';
import { QuantityField } from '../components/QuantityField';
import { submitInterruptedLine, submitLine } from '../thunks';

export function InventoryScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const scanInput = useScanInput();
  useWakeLock();

  const controls = (
    <View style={styles.controls}>
      <LocationFields scanInput={scanInput} />
      <CountDisplay />
      <ScanField
        scanInput={scanInput}
        placeholder="Ready"
        onLine={line => dispatch(submitLine(line))}
        onInterrupt={text => dispatch(submitInterruptedLine(text))}
      />
      <FieldCardRow>
        <QuantityField scanInput={scanInput} />
        <PreviousItemSwitch />
      </FieldCardRow>
    </View>
  );
  return (
    <ScreenFrame hasList header={controls}>
      <EntryList />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  controls: { gap: CONTROL_SPACING, paddingVertical: CONTROL_SPACING },
});
