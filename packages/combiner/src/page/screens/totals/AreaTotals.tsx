import type { ReactNode } from 'react';

import { formatNumber } from '@shelftally/data/format/numbers';

import { getAreaName } from '../../../labels';
import { TOTALS_COLUMNS } from '../../components/columns';
import { PagedTable } from '../../components/PagedTable';
import { RowGroup } from '../../components/RowGroup';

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
