import { type ReactNode, useState } from 'react';

import type { ListQuery } from '../../server/listQuery';
import type { ListName, ListRow, ListSlice } from '../../server/listRoutes';
import { useCountQuery } from '../api/queries';
import { EmptyState } from './EmptyState';
import { Pagination } from './Pagination';
import { QueryContent } from './QueryContent';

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
  const listPath = `lists/${name}?${new URLSearchParams({ ...filter, limit: String(limit) })}`;
  const [position, setPosition] = useState({ listPath, offset: 0 });
  // Another filter starts at the first row.
  const offset = position.listPath === listPath ? position.offset : 0;
  const query = useCountQuery<ListSlice<ListRow<Name>>>(
    `${listPath}&offset=${offset}`,
  );

  return (
    <QueryContent query={query}>
      {data =>
        data.rowCount === 0 ? (
          <EmptyState>{emptyText}</EmptyState>
        ) : (
          <>
            {children(data.rows)}
            <Pagination
              offset={data.offset}
              limit={limit}
              rowCount={data.rowCount}
              onChange={nextOffset =>
                setPosition({ listPath, offset: nextOffset })
              }
            />
          </>
        )
      }
    </QueryContent>
  );
}
