import type { ReactNode } from 'react';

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
  return error && <NoticeBanner tone="error">{error.message}</NoticeBanner>;
}
