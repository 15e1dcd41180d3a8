import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { OverviewContext, useOverviewPolling } from './api/queries';
import { ErrorBanner } from './components/NoticeBanner';
import { ErrorFallback } from './ErrorFallback';
import { useLocalizer } from './LocalizerContext';
import { CurrencyProvider } from './region/CurrencyProvider';
import { findScreen } from './screens/screens';
import { SectionScreen } from './screens/section/SectionScreen';
import { Sidebar } from './Sidebar';
import { useRoute } from './useRoute';

export function Shell(): ReactNode {
  const { t } = useLocalizer();
  const { data: overview, error } = useOverviewPolling();
  const { screenName, parameters } = useRoute();
  const area = parameters.get('area');
  const section = parameters.get('section');
  const hasSection = Boolean(overview) && area !== null && section !== null;
  const screen = findScreen(overview === null ? 'counts' : screenName);

  function renderContent(content: ReactNode): ReactNode {
    return (
      <>
        <ErrorBanner error={error} />
        <ErrorBoundary FallbackComponent={ErrorFallback}>
          {overview !== undefined && (
            <OverviewContext value={overview}>
              <CurrencyProvider>{content}</CurrencyProvider>
            </OverviewContext>
          )}
        </ErrorBoundary>
      </>
    );
  }

  return (
    // The key discards open forms when another visit opens.
    <div className="app" key={overview?.countName}>
      <Sidebar currentScreen={screen} overview={overview} />
      {/* Stays mounted under a section, so that going back keeps the search and the page. */}
      <main key={screen.name} hidden={hasSection}>
        <div className="content">
          <h1>{t(`combinerPage.screens.${screen.name}`)}</h1>
          {renderContent(<screen.Content />)}
        </div>
      </main>
      {hasSection && (
        <main key={String(parameters)}>
          <div className="content">
            {renderContent(<SectionScreen location={{ area, section }} />)}
          </div>
        </main>
      )}
    </div>
  );
}
