import type { ReactNode } from 'react';

import { formatText } from '@shelftally/data/format/numbers';
import { describeDepartment } from '@shelftally/data/valuation/describeProduct';

import { useOverview } from '../../api/queries';
import { TOTALS_COLUMNS } from '../../components/columns';
import { PagedTable } from '../../components/PagedTable';
import { RowGroup } from '../../components/RowGroup';

export function DepartmentTotals(): ReactNode {
  const { master } = useOverview();
  return (
    <RowGroup title="Departments">
      <PagedTable
        name="departments"
        limit={50}
        emptyText={
          master?.hasDepartments
            ? 'Nothing counted yet.'
            : 'Load an item master with a department column to see these totals.'
        }
        columns={[
          {
            header: 'Department',
            renderCell: row => formatText(describeDepartment(row.department)),
          },
          ...TOTALS_COLUMNS,
        ]}
      />
    </RowGroup>
  );
}
