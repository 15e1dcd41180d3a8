import type { ReactNode } from 'react';

import { getPricedAmount } from '@shelftally/data/totals/totals';

import { useOverview } from '../api/queries';
import { useLocalizer } from '../LocalizerContext';
import { SummaryTiles } from './SummaryTiles';

export function StoreTotal(): ReactNode {
  const { t, formatAmount, formatNumber } = useLocalizer();
  const { totals, sectionCount } = useOverview();
  return (
    <SummaryTiles
      values={{
        [t('combinerPage.sections')]: formatNumber(sectionCount),
        [t('combinerPage.entries')]: formatNumber(totals.entryCount),
        [t('common.quantity')]: formatNumber(totals.quantity),
        [t('common.amount')]: formatAmount(getPricedAmount(totals)),
      }}
    />
  );
}
