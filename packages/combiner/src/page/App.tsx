import type { ReactNode } from 'react';

import { OverviewContext, useOverviewPolling } from './api/queries';
import { ErrorBanner } from './components/NoticeBanner';
import { SCREENS } from './screens/screens';
import { Sidebar } from './Sidebar';
import { useRoute } from './useRoute';

export function App(): ReactNode {
  const { data: overview, error } = useOverviewPolling();
  const { screenName } = useRoute();
  const screen = SCREENS.find(({ name }) => name === screenName) ?? SCREENS[0];
  return (
    <div className="app">
      <Sidebar currentScreen={screen} overview={overview} />
      <main key={screen.name}>
        <div className="content">
          <h1>{screen.title}</h1>
          <ErrorBanner error={error} />
          {overview && (
            <OverviewContext value={overview}>
              <screen.Content />
            </OverviewContext>
          )}
        </div>
      </main>
    </div>
  );
}
