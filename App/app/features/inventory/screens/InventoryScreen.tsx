import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenFrame, StrayScanContext, useScanInput } from '@app/components';
import { useWakeLock } from '@app/hooks/useWakeLock';
import { useAppDispatch } from '@app/redux/hooks';
import { CONTROL_SPACING } from '@app/theme/metrics';

import { CountDisplay } from '../components/CountDisplay';
import { CountingScanField } from '../components/CountingScanField';
import { EntryList } from '../components/EntryList';
import { FieldCardRow } from '../components/FieldCardRow';
import { LocationFields } from '../components/LocationFields';
import { PreviousItemSwitch } from '../components/PreviousItemSwitch';
import { QuantityField } from '../components/QuantityField';
import { rejectPausedScan } from '../thunks';

export function InventoryScreen({
  statusLine,
}: {
  statusLine: ReactNode;
}): ReactElement {
  const dispatch = useAppDispatch();
  const scanInput = useScanInput();
  useWakeLock();

  const controls = (
    <View style={styles.controls}>
      <LocationFields scanInput={scanInput} />
      <CountDisplay />
      <CountingScanField scanInput={scanInput} />
      <FieldCardRow>
        <QuantityField scanInput={scanInput} />
        <PreviousItemSwitch />
      </FieldCardRow>
      {statusLine}
    </View>
  );
  return (
    <StrayScanContext value={text => dispatch(rejectPausedScan(text))}>
      <ScreenFrame hasList header={controls}>
        <EntryList />
      </ScreenFrame>
    </StrayScanContext>
  );
}

const styles = StyleSheet.create({
  controls: { gap: CONTROL_SPACING, paddingVertical: CONTROL_SPACING },
});
