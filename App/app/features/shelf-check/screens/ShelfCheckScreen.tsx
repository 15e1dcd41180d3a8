import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMMANDS } from '@shelftally/data/counting/handleCommand';
import { MAX_RESULT_COUNT } from '@shelftally/data/shelf-check/handleShelfCheckLine';

import {
  EmptyState,
  GroupHeader,
  RecordList,
  ScanField,
  ScreenLayout,
  useScanInput,
} from '@app/components';
import { useWakeLock } from '@app/hooks/useWakeLock';
import type { ScreenProps } from '@app/navigation/routes';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';
import { CONTROL_SPACING } from '@app/theme/metrics';

import { ResultPanel } from '../components/ResultPanel';
import { ResultRow } from '../components/ResultRow';
import { selectShelfCheckState } from '../selectors';
import { clearPendingProduct } from '../slice';
import { announceInterruptedScan, submitShelfCheckLine } from '../thunks';

export function ShelfCheckScreen({
  navigation,
}: ScreenProps<'ShelfCheck'>): ReactElement {
  const dispatch = useAppDispatch();
  const scanInput = useScanInput();
  const { pendingProductCode, results } = useAppSelector(selectShelfCheckState);
  useWakeLock();

  // Otherwise the first product of the next visit would be taken for a label.
  useEffect(
    () => () => {
      dispatch(clearPendingProduct());
    },
    [dispatch],
  );

  function cancelPair(): void {
    dispatch(submitShelfCheckLine(COMMANDS.cancelPrompt));
    scanInput.focusScanField();
  }

  return (
    <ScreenLayout hasList title="Shelf Check" onBack={navigation.goBack}>
      <View style={styles.controls}>
        <ResultPanel
          pendingProductCode={pendingProductCode}
          results={results}
          onCancel={cancelPair}
        />
        <ScanField
          scanInput={scanInput}
          placeholder={
            pendingProductCode === null
              ? 'Scan a product'
              : 'Scan the shelf label'
          }
          onLine={({ text }) => dispatch(submitShelfCheckLine(text))}
          onInterrupt={() => dispatch(announceInterruptedScan())}
        />
      </View>
      <RecordList
        getRows={limit => results.slice(0, limit)}
        getKey={result => String(result.id)}
        renderRow={result => <ResultRow result={result} />}
        scrollResetKey={results[0]?.id}
        header={results.length > 0 && <GroupHeader title="Recent results" />}
        emptyState={
          <EmptyState
            message={`Scan a product, then its shelf label. The last ${MAX_RESULT_COUNT} results stay here until the app closes. Nothing is counted.`}
          />
        }
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  controls: { gap: CONTROL_SPACING, paddingVertical: CONTROL_SPACING },
});
