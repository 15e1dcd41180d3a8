import type { ReactNode } from 'react';

import {
  AREA_COLUMN,
  SECTION_COUNT_COLUMN,
  TOTALS_COLUMNS,
} from '../../components/columns';
import { PagedTable } from '../../components/PagedTable';
import { RowGroup } from '../../components/RowGroup';
import { useLocalizer } from '../../LocalizerContext';

export function AreaTotals(): ReactNode {
  const { t } = useLocalizer();
  return (
    <RowGroup title={t('combinerReview.totals.areas')}>
      <PagedTable
        name="areas"
        limit={50}
        emptyText={t('combinerReview.totals.noAreas')}
        columns={[AREA_COLUMN, SECTION_COUNT_COLUMN, ...TOTALS_COLUMNS]}
      />
    </RowGroup>
  );
}
