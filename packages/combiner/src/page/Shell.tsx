import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { OverviewContext, useOverviewPolling } from './api/queries';
import { ErrorBanner } from './components/NoticeBanner';
import { ErrorFallback } from './ErrorFallback';
import { useLocalizer } from './LocalizerContext';
import { SCREENS } from './screens/screens';
import { Sidebar } from './Sidebar';
import { useRoute } from './useRoute';

export function Shell(): ReactNode {
  const { t } = useLocalizer();
  const { data: overview, error } = useOverviewPolling();
  const { screenName } = useRoute();
  const screen = SCREENS.find(({ name }) => name === screenName) ?? SCREENS[0];
  return (
    <div className="app">
      <Sidebar currentScreen={screen} overview={overview} />
      <main key={screen.name}>
        <div className="content">
          <h1>{t(`combinerPage.screens.${screen.name}`)}</h1>
          <ErrorBanner error={error} />
          <ErrorBoundary FallbackComponent={ErrorFallback}>
            {overview && (
              <OverviewContext value={overview}>
                <screen.Content />
              </OverviewContext>
            )}
          </ErrorBoundary>
        </div>
      </main>
    </div>
  );
}
