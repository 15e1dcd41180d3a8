import type { ReactNode } from 'react';

import { useOverview, useView } from '../../api/queries';
import { BlockersBanner } from '../../components/BlockersBanner';
import { EmptyState } from '../../components/EmptyState';
import { QueryContent } from '../../components/QueryContent';
import { SummaryTiles } from '../../components/SummaryTiles';
import { formatAmountChange } from '../../formatChange';
import { useLocalizer } from '../../LocalizerContext';
import { CountedDepartmentsGroup } from './CountedDepartmentsGroup';
import { VarianceGroup } from './VarianceGroup';

export function VarianceScreen(): ReactNode {
  const { t } = useLocalizer();
  const { master } = useOverview();
  if (master?.hasOnHandQuantities) return <VarianceContent />;
  return (
    <div className="surface">
      <EmptyState>{t('combinerReview.variance.noBooks')}</EmptyState>
      <a className="row action" href="#item-master">
        {t('combinerReview.board.start.master')}
      </a>
    </div>
  );
}

function VarianceContent(): ReactNode {
  const localizer = useLocalizer();
  const { t, formatNumber } = localizer;
  const query = useView('variance');
  return (
    <QueryContent query={query}>
      {({ itemCount, shortageAmount, overageAmount, omittedEntryCount }) => (
        <>
          <BlockersBanner />
          <SummaryTiles
            values={{
              [t('combinerReview.variance.items')]: formatNumber(itemCount),
              [t('combinerReview.variance.shortage')]: formatAmountChange(
                shortageAmount,
                localizer,
              ),
              [t('combinerReview.variance.overage')]: formatAmountChange(
                overageAmount,
                localizer,
              ),
              [t('combinerReview.variance.net')]: formatAmountChange(
                shortageAmount + overageAmount,
                localizer,
              ),
            }}
          />
          <CountedDepartmentsGroup />
          <VarianceGroup omittedEntryCount={omittedEntryCount} />
        </>
      )}
    </QueryContent>
  );
}
