import { type ReactNode, useState } from 'react';

import type { UnpricedCodeRow } from '../../../review/checks';
import { useOverview } from '../../api/queries';
import {
  createActionsColumn,
  ENTRY_COUNT_COLUMN,
  ITEM_COLUMN,
  QUANTITY_COLUMN,
  SECTION_COLUMN,
} from '../../components/columns';
import { PagedTable } from '../../components/PagedTable';
import { RowGroup } from '../../components/RowGroup';
import { useLocalizer } from '../../LocalizerContext';
import { EntryTable } from '../adjustments/EntryTable';
import { PriceDialog } from '../adjustments/PriceDialog';

/** The entries that are most likely to be wrong. */
export function EntryChecks(): ReactNode {
  const { t } = useLocalizer();
  const { master, totals } = useOverview();
  const [pricedItem, setPricedItem] = useState<UnpricedCodeRow | null>(null);
  const hasPrices =
    master !== null || totals.unpricedEntryCount < totals.entryCount;
  return (
    <>
      <RowGroup
        title={t('combinerReview.checks.unpriced.title')}
        footer={t('combinerReview.checks.unpriced.help')}
      >
        <PagedTable
          name="unknown-codes"
          limit={10}
          emptyText={t(
            hasPrices
              ? 'combinerReview.checks.unpriced.empty'
              : 'combinerReview.checks.noMaster',
          )}
          columns={[
            ITEM_COLUMN,
            {
              ...SECTION_COLUMN,
              header: t('combinerReview.checks.unpriced.findIn'),
            },
            ENTRY_COUNT_COLUMN,
            QUANTITY_COLUMN,
            createActionsColumn<UnpricedCodeRow>(row => (
              <button onClick={() => setPricedItem(row)}>
                {t('combinerReview.adjustments.price')}
              </button>
            )),
          ]}
        />
      </RowGroup>
      {pricedItem && (
        <PriceDialog item={pricedItem} onClose={() => setPricedItem(null)} />
      )}
      <RowGroup
        title={t('combinerReview.checks.largestQuantities')}
        footer={t('combinerReview.checks.largestQuantitiesHelp')}
      >
        <EntryTable
          name="largest-quantities"
          limit={10}
          emptyText={t('combinerReview.nothingCounted')}
        />
      </RowGroup>
      <RowGroup title={t('combinerReview.checks.largestAmounts')}>
        <EntryTable
          name="largest-amounts"
          limit={10}
          emptyText={t(
            hasPrices
              ? 'combinerReview.checks.noPrices'
              : 'combinerReview.checks.noMaster',
          )}
        />
      </RowGroup>
    </>
  );
}
