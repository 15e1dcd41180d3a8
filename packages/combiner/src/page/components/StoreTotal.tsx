import type { ReactNode } from 'react';

import { useOverview } from '../api/queries';
import { formatAmount, formatNumber } from '../format';
import { SummaryTiles } from './SummaryTiles';

export function StoreTotal(): ReactNode {
  const { totals, sectionCount } = useOverview();
  return (
    <SummaryTiles
      values={{
        Sections: formatNumber(sectionCount),
        Entries: formatNumber(totals.entryCount),
        Quantity: formatNumber(totals.quantity),
        Amount: formatAmount(totals),
      }}
    />
  );
}
