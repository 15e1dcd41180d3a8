import { createMessage } from '@shelftally/data/i18n/message';

import type { TotalsChange } from '../../review/changes';
import { formatAmountChange, formatQuantityChange } from '../formatChange';
import type { Column } from './DataTable';

function createTotalsColumn(
  side: 'previous' | 'current',
): Column<TotalsChange> {
  return {
    header: createMessage(`combinerReview.comparison.${side}`),
    kind: 'number',
    renderCell: (row, { t, formatAmount }) => (
      <>
        {formatAmount(row[side].retailAmount)}{' '}
        <div className="detail">
          {t('common.unitCount', { count: row[side].quantity })}
        </div>
      </>
    ),
  };
}

/** The previous visit, this one and the difference, each as an amount over a quantity. */
export const CHANGE_COLUMNS: Column<TotalsChange>[] = [
  createTotalsColumn('previous'),
  createTotalsColumn('current'),
  {
    header: createMessage('combinerReview.comparison.difference'),
    kind: 'number',
    renderCell: ({ difference }, localizer) => (
      <>
        <strong>
          {formatAmountChange(difference.retailAmount, localizer)}
        </strong>{' '}
        <div className="detail">
          {formatQuantityChange(difference.quantity, localizer)}
        </div>
      </>
    ),
  },
];
