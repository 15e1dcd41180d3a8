import type { ReactNode } from 'react';

import { useOverview } from '../../api/queries';
import {
  COST_COLUMN,
  DEPARTMENT_COLUMN,
  TOTALS_COLUMNS,
} from '../../components/columns';
import { PagedTable } from '../../components/PagedTable';
import { RowGroup } from '../../components/RowGroup';
import { useLocalizer } from '../../LocalizerContext';

export function DepartmentTotals(): ReactNode {
  const { t } = useLocalizer();
  const { master } = useOverview();
  return (
    <RowGroup
      title={t('combinerPage.screens.departments')}
      footer={t('combinerReview.totals.costHelp')}
    >
      <PagedTable
        name="departments"
        limit={50}
        emptyText={t(
          master?.hasDepartments
            ? 'combinerReview.nothingCounted'
            : 'combinerReview.totals.noDepartments',
        )}
        columns={[DEPARTMENT_COLUMN, ...TOTALS_COLUMNS, COST_COLUMN]}
      />
    </RowGroup>
  );
}
