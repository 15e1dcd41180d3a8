import type { ReactNode } from 'react';
import { type UseQueryResult } from '@tanstack/react-query';

import { useLocalizer } from '../LocalizerContext';
import { EmptyState } from './EmptyState';

interface Props<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Shows the query's data, or its loading or error state. */
export function QueryContent<Data>({
  query,
  children,
}: Props<Data>): ReactNode {
  const { t } = useLocalizer();
  const { data, error, refetch } = query;
  if (error) {
    return (
      <EmptyState>
        {t('combinerPage.list.failed')}{' '}
        <button onClick={() => void refetch()}>{t('common.tryAgain')}</button>
      </EmptyState>
    );
  }
  return data === undefined ? (
    <EmptyState>{t('combinerPage.list.loading')}</EmptyState>
  ) : (
    children(data)
  );
}
