import type { ReactNode } from 'react';

import { getAreaName } from '../../../labels';
import { TOTALS_COLUMNS } from '../../components/columns';
import { PagedTable } from '../../components/PagedTable';
import { RowGroup } from '../../components/RowGroup';
import { formatNumber } from '../../format';

export function AreaTotals(): ReactNode {
  return (
    <RowGroup title="Areas">
      <PagedTable
        name="areas"
        limit={50}
        emptyText="No areas counted yet."
        columns={[
          { header: 'Area', renderCell: getAreaName },
          {
            header: 'Sections',
            kind: 'number',
            renderCell: row => formatNumber(row.sectionCount),
          },
          ...TOTALS_COLUMNS,
        ]}
      />
    </RowGroup>
  );
}
