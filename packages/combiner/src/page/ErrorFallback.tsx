import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { useLocalizer } from './LocalizerContext';

export function ErrorFallback({
  error,
  resetErrorBoundary,
}: FallbackProps): ReactNode {
  const { t } = useLocalizer();
  return (
    <div className="surface" role="alert">
      <div className="row">
        <div className="grow">
          {t('combinerPage.errors.screenFailed')}
          <div className="detail code">{String(error)}</div>
        </div>
      </div>
      <button className="row action" onClick={resetErrorBoundary}>
        {t('common.tryAgain')}
      </button>
    </div>
  );
}
