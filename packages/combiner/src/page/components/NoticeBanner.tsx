import type { ReactNode } from 'react';

import { describeError } from '../describeError';
import { useLocalizer } from '../LocalizerContext';

interface Props {
  tone: 'success' | 'warning' | 'error';
  children: ReactNode;
}

export function NoticeBanner({ tone, children }: Props): ReactNode {
  return (
    <div
      className={`banner ${tone}`}
      role={tone === 'error' ? 'alert' : 'status'}
    >
      <div>{children}</div>
    </div>
  );
}

export function ErrorBanner({ error }: { error: Error | null }): ReactNode {
  const { formatText } = useLocalizer();
  return (
    error && (
      <NoticeBanner tone="error">
        {formatText(describeError(error))}
      </NoticeBanner>
    )
  );
}
