import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ScannerRead } from '@shelftally/data/scanner-test/diagnoseRead';

import {
  NoticeBanner,
  ScanField,
  ScreenLayout,
  useScanInput,
} from '@app/components';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import type { ScreenProps } from '@app/navigation/routes';
import { SIDE_MARGIN } from '@app/theme/metrics';

import { ReadReport } from '../components/ReadReport';
import { ScannerGuide } from '../components/ScannerGuide';
import { useUnterminatedLine } from '../hooks/useUnterminatedLine';

// A scanner that ends a code with CR and LF sends an empty line within this time.
const SUFFIX_TIMEOUT_MS = 300;

export function ScannerTestScreen({
  navigation,
}: ScreenProps<'ScannerTest'>): ReactElement {
  const { t } = useLocalizer();
  const scanInput = useScanInput();
  const [read, setRead] = useState<ScannerRead | null>(null);
  const lineTimeRef = useRef(0);
  useUnterminatedLine(scanInput, showUnterminatedLine);

  function showLine(text: string): void {
    if (text === '' && Date.now() - lineTimeRef.current < SUFFIX_TIMEOUT_MS) {
      return;
    }
    lineTimeRef.current = Date.now();
    setRead({ text, hasEnterSuffix: true });
  }

  function showUnterminatedLine(text: string): void {
    setRead({ text, hasEnterSuffix: false });
  }

  return (
    <ScreenLayout title={t('scannerTest.title')} onBack={navigation.goBack}>
      <View style={styles.scanField}>
        <ScanField
          scanInput={scanInput}
          placeholder={t('scannerTest.ready')}
          onLine={({ text }) => showLine(text)}
          onEmptyLine={() => showLine('')}
          // A Tab suffix moves the focus, which interrupts the line.
          onInterrupt={showUnterminatedLine}
        />
      </View>
      {read ? (
        <ReadReport read={read} />
      ) : (
        <NoticeBanner
          level="info"
          title={t('scannerTest.introTitle')}
          message={t('scannerTest.intro')}
        />
      )}
      <ScannerGuide />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  scanField: { marginBottom: SIDE_MARGIN },
});
