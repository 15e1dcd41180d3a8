import { type ReactNode, useState } from 'react';

import type { ListQuery } from '../../server/listQuery';
import type { ListName, ListRow, ListSlice } from '../../server/listRoutes';
import { useCountQuery } from '../api/queries';
import { useLocalizer } from '../LocalizerContext';
import { EmptyState } from './EmptyState';
import { Pagination } from './Pagination';

export interface ListProps<Name extends ListName> {
  name: Name;
  filter?: Partial<Omit<ListQuery, 'offset' | 'limit'>>;
  limit: number;
  emptyText: string;
}

interface Props<Name extends ListName> extends ListProps<Name> {
  children: (rows: ListRow<Name>[]) => ReactNode;
}

/** Fetches and shows `limit` rows of a list at a time. */
export function PagedList<Name extends ListName>({
  name,
  filter,
  limit,
  emptyText,
  children,
}: Props<Name>): ReactNode {
  const { t } = useLocalizer();
  const listPath = `lists/${name}?${new URLSearchParams({ ...filter, limit: String(limit) })}`;
  const [position, setPosition] = useState({ listPath, offset: 0 });
  // Another filter starts at the first row.
  const offset = position.listPath === listPath ? position.offset : 0;
  const { data, error, refetch } = useCountQuery<ListSlice<ListRow<Name>>>(
    `${listPath}&offset=${offset}`,
  );

  if (error) {
    return (
      <EmptyState>
        {t('combinerPage.list.failed')}{' '}
        <button onClick={() => void refetch()}>{t('common.tryAgain')}</button>
      </EmptyState>
    );
  }
  if (!data) return <EmptyState>{t('combinerPage.list.loading')}</EmptyState>;
  if (data.rowCount === 0) return <EmptyState>{emptyText}</EmptyState>;
  return (
    <>
      {children(data.rows)}
      <Pagination
        offset={data.offset}
        limit={limit}
        rowCount={data.rowCount}
        onChange={nextOffset => setPosition({ listPath, offset: nextOffset })}
      />
    </>
  );
}
