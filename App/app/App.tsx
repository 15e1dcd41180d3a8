import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import {
  BottomBarProvider,
  DoubleTapGuard,
  ScanCaptureHost,
  StrayScanContext,
} from './components';
import { rejectStrayScan } from './features/inventory/thunks';
import { NoticeToast } from './features/notices/components/NoticeToast';
import { StoreGate } from './features/recovery/components/StoreGate';
import { RecoveryScreen } from './features/recovery/screens/RecoveryScreen';
import { CurrencyProvider } from './features/region/components/CurrencyProvider';
import { LanguageProvider } from './i18n/LanguageProvider';
import { getErrorLog } from './logger/errorLog';
import { RootNavigator } from './navigation/RootNavigator';
import { useAppDispatch } from './redux/hooks';
import { openAppStore } from './redux/openAppStore';
import type { Services } from './services/Services';
import { ServicesContext, useServices } from './services/ServicesContext';
import { ThemeProvider } from './theme/ThemeProvider';

export function App({ services }: { services: Services }): ReactElement {
  // Each ancestor of ScanCaptureHost adds to the cost of every key.
  return (
    <ScanCaptureHost>
      <ServicesContext value={services}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <LanguageProvider>
            <ThemeProvider>
              <BottomBarProvider>
                <DoubleTapGuard>
                  {/* Until the store opens, a rejected scan cannot be listed. */}
                  <StrayScanContext
                    value={() => services.scanFeedback.playFeedback('error')}
                  >
                    <StoreGate openStore={openAppStore}>
                      <CurrencyProvider>
                        <AppContent />
                      </CurrencyProvider>
                    </StoreGate>
                  </StrayScanContext>
                </DoubleTapGuard>
              </BottomBarProvider>
            </ThemeProvider>
          </LanguageProvider>
        </SafeAreaProvider>
      </ServicesContext>
    </ScanCaptureHost>
  );
}

function AppContent(): ReactElement {
  const services = useServices();
  const dispatch = useAppDispatch();

  function reportRenderError(error: unknown): void {
    getErrorLog(services).logError('render', error);
    services.scanFeedback.playFeedback('error');
  }

  return (
    <StrayScanContext value={text => dispatch(rejectStrayScan(text))}>
      <ErrorBoundary
        FallbackComponent={RecoveryScreen}
        onError={reportRenderError}
      >
        <RootNavigator />
      </ErrorBoundary>
      <NoticeToast />
    </StrayScanContext>
  );
}
