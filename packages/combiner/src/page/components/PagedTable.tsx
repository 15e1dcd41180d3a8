import type { ReactNode } from 'react';

import type { ListName, ListRow } from '../../server/listRoutes';
import { type Column, DataTable } from './DataTable';
import { type ListProps, PagedList } from './PagedList';

interface Props<Name extends ListName> extends ListProps<Name> {
  columns: Column<ListRow<Name>>[];
}

export function PagedTable<Name extends ListName>({
  columns,
  ...listProps
}: Props<Name>): ReactNode {
  return (
    <PagedList {...listProps}>
      {rows => <DataTable columns={columns} rows={rows} />}
    </PagedList>
  );
}
