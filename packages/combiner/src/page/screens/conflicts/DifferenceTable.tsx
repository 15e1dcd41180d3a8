import type { ReactNode } from 'react';

import { formatNumber } from '@shelftally/data/format/numbers';

import type { ConflictRow, DifferenceRow } from '../../../review/conflicts';
import { CODE_COLUMN, DESCRIPTION_COLUMN } from '../../components/columns';
import type { Column } from '../../components/DataTable';
import { PagedTable } from '../../components/PagedTable';

export function DifferenceTable({
  conflict,
}: {
  conflict: ConflictRow;
}): ReactNode {
  const quantityColumns = conflict.sides.map(
    (_side, index): Column<DifferenceRow> => ({
      header: `Count ${index + 1}`,
      kind: 'number',
      renderCell: row => formatNumber(row.quantities[index] ?? 0),
    }),
  );
  return (
    <PagedTable
      name="differences"
      filter={{ conflictId: conflict.id }}
      limit={8}
      emptyText="The counts agree on every item."
      columns={[CODE_COLUMN, DESCRIPTION_COLUMN, ...quantityColumns]}
    />
  );
}
