import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import { NoticeToast } from './features/notices/components/NoticeToast';
import { StoreGate } from './features/storage/components/StoreGate';
import { RecoveryScreen } from './features/storage/screens/RecoveryScreen';
import { RootNavigator } from './navigation/RootNavigator';
import { openAppStore } from './redux/openAppStore';
import type { Services } from './services/Services';
import { ServicesContext } from './services/ServicesContext';
import { ThemeProvider } from './theme/ThemeProvider';

export function App({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider>
          <StoreGate openStore={openAppStore}>
            <ErrorBoundary
              FallbackComponent={RecoveryScreen}
              onError={() => services.scanFeedback.playFeedback('error')}
            >
              <RootNavigator />
            </ErrorBoundary>
            <NoticeToast />
          </StoreGate>
        </ThemeProvider>
      </SafeAreaProvider>
    </ServicesContext>
  );
}
