import type { ReactNode } from 'react';
import { type QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { ErrorBoundary } from 'react-error-boundary';

import { ErrorFallback } from './ErrorFallback';
import { LanguageProvider } from './region/LanguageProvider';
import { Shell } from './Shell';

export function App({ queryClient }: { queryClient: QueryClient }): ReactNode {
  return (
    <QueryClientProvider client={queryClient}>
      <LanguageProvider>
        <ErrorBoundary FallbackComponent={ErrorFallback}>
          <Shell />
        </ErrorBoundary>
      </LanguageProvider>
    </QueryClientProvider>
  );
}
