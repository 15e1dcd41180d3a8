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
import { useLocalizer } from '@app/i18n/LocalizerContext';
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
  const { t } = useLocalizer();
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
    <ScreenLayout
      hasList
      title={t('shelfCheck.title')}
      onBack={navigation.goBack}
    >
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
              ? t('shelfCheck.scanProduct')
              : t('shelfCheck.scanLabel')
          }
          onLine={({ text, keyIntervals }) =>
            dispatch(submitShelfCheckLine(text, keyIntervals))
          }
          onInterrupt={() => dispatch(announceInterruptedScan())}
        />
      </View>
      <RecordList
        getRows={limit => results.slice(0, limit)}
        getKey={result => String(result.id)}
        renderRow={result => <ResultRow result={result} />}
        scrollResetKey={results[0]?.id}
        header={
          results.length > 0 && (
            <GroupHeader title={t('shelfCheck.recentResults')} />
          )
        }
        emptyState={
          <EmptyState
            message={t('shelfCheck.empty', { limit: MAX_RESULT_COUNT })}
          />
        }
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  controls: { gap: CONTROL_SPACING, paddingVertical: CONTROL_SPACING },
});
