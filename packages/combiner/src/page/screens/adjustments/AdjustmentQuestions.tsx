import type { ReactNode } from 'react';

import type { AdjustmentLogRow } from '../../../review/adjustmentRows';
import type { ListSlice } from '../../../server/listRoutes';
import { useChange, useCountQuery } from '../../api/queries';
import { ErrorBanner } from '../../components/NoticeBanner';
import { RowGroup } from '../../components/RowGroup';
import { stopRepeatedClick } from '../../components/stopRepeatedClick';
import { useLocalizer } from '../../LocalizerContext';
import { AdjustmentSummary } from './AdjustmentSummary';

export function AdjustmentQuestions(): ReactNode {
  const { t, formatText } = useLocalizer();
  const { data } = useCountQuery<ListSlice<AdjustmentLogRow>>(
    'lists/adjustment-questions',
  );
  const { mutate, error, isPending } = useChange('adjustment-answers');
  if (!data?.rowCount) return null;
  return (
    <RowGroup
      title={t('combinerReview.adjustments.questionsTitle')}
      footer={t('combinerReview.adjustments.questionsHelp')}
    >
      {data.rows.map(row => (
        <div className="row" key={row.id}>
          <div className="grow">
            <AdjustmentSummary row={row} />
            <div className="warning">
              {row.question && formatText(row.question)}
            </div>
          </div>
          {[true, false].map(isKept => (
            <button
              key={String(isKept)}
              className="outlined"
              disabled={isPending}
              onClickCapture={stopRepeatedClick}
              onClick={() => mutate({ id: row.id, isKept })}
            >
              {t(
                isKept
                  ? 'combinerReview.adjustments.keep'
                  : 'combinerReview.adjustments.discard',
              )}
            </button>
          ))}
        </div>
      ))}
      <ErrorBanner error={error} />
    </RowGroup>
  );
}
