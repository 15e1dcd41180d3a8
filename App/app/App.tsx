import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import { createLocalizer } from '@shelftally/data/i18n/localizer';
import { en } from '@shelftally/data/i18n/translations/en';

import { NoticeToast } from './features/notices/components/NoticeToast';
import { StoreGate } from './features/recovery/components/StoreGate';
import { RecoveryScreen } from './features/recovery/screens/RecoveryScreen';
import { LocalizerContext } from './i18n/LocalizerContext';
import { getErrorLog } from './logger/errorLog';
import { RootNavigator } from './navigation/RootNavigator';
import { openAppStore } from './redux/openAppStore';
import type { Services } from './services/Services';
import { ServicesContext } from './services/ServicesContext';
import { ThemeProvider } from './theme/ThemeProvider';

const localizer = createLocalizer({ language: 'en', translations: en });

export function App({ services }: { services: Services }): ReactElement {
  function reportRenderError(error: unknown): void {
    getErrorLog(services).logError('render', error);
    services.scanFeedback.playFeedback('error');
  }

  return (
    <ServicesContext value={services}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <LocalizerContext value={localizer}>
          <ThemeProvider>
            <StoreGate openStore={openAppStore}>
              <ErrorBoundary
                FallbackComponent={RecoveryScreen}
                onError={reportRenderError}
              >
                <RootNavigator />
              </ErrorBoundary>
              <NoticeToast />
            </StoreGate>
          </ThemeProvider>
        </LocalizerContext>
      </SafeAreaProvider>
    </ServicesContext>
  );
}
