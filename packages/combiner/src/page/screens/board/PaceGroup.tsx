import type { ReactNode } from 'react';

import {
  DEVICE_COLUMN,
  SECTION_COLUMN,
  TOTALS_COLUMNS,
} from '../../components/columns';
import { PagedTable } from '../../components/PagedTable';
import { RowGroup } from '../../components/RowGroup';
import { useLocalizer } from '../../LocalizerContext';

export function PaceGroup(): ReactNode {
  const { t, formatNumber, formatTime } = useLocalizer();
  return (
    <RowGroup
      title={t('combinerReview.pace.title')}
      footer={t('combinerReview.pace.help')}
    >
      <PagedTable
        name="pace"
        limit={50}
        emptyText={t('combinerReview.nothingCounted')}
        columns={[
          DEVICE_COLUMN,
          { ...SECTION_COLUMN, header: t('combinerReview.pace.lastSection') },
          {
            header: t('combinerReview.pace.lastEntry'),
            kind: 'time',
            renderCell: row => formatTime(row.lastCountedAt),
          },
          {
            header: t('combinerReview.pace.entriesPerHour'),
            kind: 'number',
            renderCell: ({ entriesPerHour }) =>
              entriesPerHour === null
                ? t('common.notAvailable')
                : formatNumber(entriesPerHour),
          },
          ...TOTALS_COLUMNS,
        ]}
      />
    </RowGroup>
  );
}
