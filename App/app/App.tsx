import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import { createLocalizer } from '@shelftally/data/i18n/localizer';
import { en } from '@shelftally/data/i18n/translations/en';

import {
  BottomBarProvider,
  DoubleTapGuard,
  StrayScanContext,
} from './components';
import { rejectStrayScan } from './features/inventory/thunks';
import { NoticeToast } from './features/notices/components/NoticeToast';
import { StoreGate } from './features/recovery/components/StoreGate';
import { RecoveryScreen } from './features/recovery/screens/RecoveryScreen';
import { LocalizerContext } from './i18n/LocalizerContext';
import { getErrorLog } from './logger/errorLog';
import { RootNavigator } from './navigation/RootNavigator';
import { useAppDispatch } from './redux/hooks';
import { openAppStore } from './redux/openAppStore';
import type { Services } from './services/Services';
import { ServicesContext, useServices } from './services/ServicesContext';
import { ThemeProvider } from './theme/ThemeProvider';

const localizer = createLocalizer({ language: 'en', translations: en });

export function App({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <LocalizerContext value={localizer}>
          <ThemeProvider>
            <BottomBarProvider>
              <DoubleTapGuard>
                {/* Until the store opens, a rejected scan cannot be listed. */}
                <StrayScanContext
                  value={() => services.scanFeedback.playFeedback('error')}
                >
                  <StoreGate openStore={openAppStore}>
                    <AppContent />
                  </StoreGate>
                </StrayScanContext>
              </DoubleTapGuard>
            </BottomBarProvider>
          </ThemeProvider>
        </LocalizerContext>
      </SafeAreaProvider>
    </ServicesContext>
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
