import type { ReactElement } from 'react';

import { getPricedAmount, type Totals } from '@shelftally/data/totals/totals';

import { SummaryTile, SummaryTileGroup } from '@app/components';
import { useLocalizer } from '@app/i18n/LocalizerContext';

export function SectionTiles({ totals }: { totals: Totals }): ReactElement {
  const { t, formatAmount, formatNumber } = useLocalizer();
  return (
    <SummaryTileGroup>
      <SummaryTile
        label={t('common.quantity')}
        value={formatNumber(totals.quantity)}
      />
      <SummaryTile
        label={t('common.amount')}
        value={formatAmount(getPricedAmount(totals))}
      />
    </SummaryTileGroup>
  );
}
