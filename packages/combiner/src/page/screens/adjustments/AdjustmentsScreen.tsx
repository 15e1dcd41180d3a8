import type { ReactNode } from 'react';

import type { AdjustmentLogRow } from '../../../review/adjustmentRows';
import { useChange } from '../../api/queries';
import { createActionsColumn, TIME_COLUMN } from '../../components/columns';
import { ErrorBanner } from '../../components/NoticeBanner';
import { PagedTable } from '../../components/PagedTable';
import { RowGroup } from '../../components/RowGroup';
import { useLocalizer } from '../../LocalizerContext';
import { AdjustmentQuestions } from './AdjustmentQuestions';
import { AdjustmentSummary } from './AdjustmentSummary';

const STATUS_CLASS_NAMES: Record<AdjustmentLogRow['status'], string> = {
  applied: 'success',
  questioned: 'warning',
  inactive: 'secondary',
  replaced: 'secondary',
  undone: 'secondary',
};

export function AdjustmentsScreen(): ReactNode {
  const { t } = useLocalizer();
  const { mutate, error } = useChange('undone-adjustments');
  return (
    <>
      <ErrorBanner error={error} />
      <AdjustmentQuestions />
      <RowGroup
        title={t('combinerReview.adjustments.log')}
        footer={t('combinerReview.adjustments.logHelp')}
      >
        <PagedTable
          name="adjustments"
          limit={50}
          emptyText={t('combinerReview.adjustments.empty')}
          columns={[
            TIME_COLUMN,
            {
              header: t('combinerReview.adjustments.change'),
              renderCell: row => <AdjustmentSummary row={row} />,
            },
            {
              header: t('combinerReview.adjustments.reason'),
              renderCell: row => row.reason,
            },
            {
              header: t('combinerPage.status'),
              renderCell: ({ status }) => (
                <span className={STATUS_CLASS_NAMES[status]}>
                  {t(`combinerReview.adjustments.statuses.${status}`)}
                </span>
              ),
            },
            createActionsColumn<AdjustmentLogRow>(
              ({ id, status }) =>
                status !== 'undone' &&
                status !== 'replaced' && (
                  <button onClick={() => mutate({ id })}>
                    {t('common.undo')}
                  </button>
                ),
            ),
          ]}
        />
      </RowGroup>
    </>
  );
}
