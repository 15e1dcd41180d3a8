import type { ReactNode } from 'react';

import type { ConflictRow, DifferenceRow } from '../../../review/conflicts';
import { CODE_COLUMN, DESCRIPTION_COLUMN } from '../../components/columns';
import type { Column } from '../../components/DataTable';
import { PagedTable } from '../../components/PagedTable';
import { useLocalizer } from '../../LocalizerContext';

export function DifferenceTable({
  conflict,
}: {
  conflict: ConflictRow;
}): ReactNode {
  const { t, formatNumber } = useLocalizer();
  const quantityColumns = conflict.sides.map(
    (_side, index): Column<DifferenceRow> => ({
      header: t('combinerDevices.conflicts.sideColumn', {
        position: index + 1,
      }),
      kind: 'number',
      renderCell: row => formatNumber(row.quantities[index] ?? 0),
    }),
  );
  return (
    <PagedTable
      name="differences"
      filter={{ conflictId: conflict.id }}
      limit={8}
      emptyText={t('combinerDevices.conflicts.noDifferences')}
      columns={[CODE_COLUMN, DESCRIPTION_COLUMN, ...quantityColumns]}
    />
  );
}
