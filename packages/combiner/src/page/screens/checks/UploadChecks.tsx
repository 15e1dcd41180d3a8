import type { ReactNode } from 'react';

import {
  DEVICE_COLUMN,
  QUANTITY_COLUMN,
  SECTION_COLUMN,
} from '../../components/columns';
import { PagedTable } from '../../components/PagedTable';
import { RowGroup } from '../../components/RowGroup';
import { useLocalizer } from '../../LocalizerContext';

/** The signs that an upload lacks some of its device's count. */
export function UploadChecks(): ReactNode {
  const { t, formatDateTime, formatText } = useLocalizer();
  return (
    <>
      <RowGroup title={t('combinerReview.checks.uploads.title')}>
        <PagedTable
          name="warnings"
          limit={10}
          emptyText={t('combinerReview.checks.uploads.empty')}
          columns={[
            DEVICE_COLUMN,
            {
              header: t('combinerReview.checks.uploads.upload'),
              renderCell: row => formatDateTime(row.exportedAt),
            },
            {
              header: t('combinerReview.checks.uploads.why'),
              renderCell: row => formatText(row.message),
            },
          ]}
        />
      </RowGroup>
      <RowGroup
        title={t('combinerReview.checks.dropped.title')}
        footer={t('combinerReview.checks.dropped.help')}
      >
        <PagedTable
          name="dropped-sections"
          limit={10}
          emptyText={t('combinerReview.checks.dropped.empty')}
          columns={[
            SECTION_COLUMN,
            DEVICE_COLUMN,
            {
              header: t('combinerReview.checks.dropped.lastSent'),
              renderCell: row => formatDateTime(row.exportedAt),
            },
            QUANTITY_COLUMN,
          ]}
        />
      </RowGroup>
    </>
  );
}
