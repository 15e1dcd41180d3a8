import type { ReactNode } from 'react';

import { formatNumber } from '@shelftally/data/format/numbers';

import { useOverview } from '../api/queries';
import { formatTotalsAmount } from '../format';
import { SummaryTiles } from './SummaryTiles';

export function StoreTotal(): ReactNode {
  const { totals, sectionCount } = useOverview();
  return (
    <SummaryTiles
      values={{
        Sections: formatNumber(sectionCount),
        Entries: formatNumber(totals.entryCount),
        Quantity: formatNumber(totals.quantity),
        Amount: formatTotalsAmount(totals),
      }}
    />
  );
}
