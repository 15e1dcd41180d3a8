import { type ReactNode, useState } from 'react';

import type { EntryRow } from '../../../review/entries';
import {
  AMOUNT_COLUMN,
  createActionsColumn,
  DEVICE_COLUMN,
  ITEM_COLUMN,
  PRICE_COLUMN,
  QUANTITY_COLUMN,
  SECTION_COLUMN,
} from '../../components/columns';
import type { Column } from '../../components/DataTable';
import type { ListProps } from '../../components/PagedList';
import { PagedTable } from '../../components/PagedTable';
import { useLocalizer } from '../../LocalizerContext';
import { EntryDialog } from './EntryDialog';
import { PriceDialog } from './PriceDialog';

type EntryListName =
  'entries' | 'matching-entries' | 'largest-quantities' | 'largest-amounts';

interface Props extends ListProps<EntryListName> {
  /** The default is the entry's section. */
  firstColumn?: Column<EntryRow>;
}

const ADJUSTED_QUANTITY_COLUMN: Column<EntryRow> = {
  ...QUANTITY_COLUMN,
  renderCell: (row, { t, formatNumber }) => (
    <>
      {formatNumber(row.quantity)}
      {row.isAdjusted && (
        <div className="detail">
          {t('combinerReview.adjustments.corrected')}
        </div>
      )}
    </>
  ),
};

/** A list of entries, each of which can be corrected. */
export function EntryTable({
  firstColumn = SECTION_COLUMN,
  ...listProps
}: Props): ReactNode {
  const { t } = useLocalizer();
  const [adjustedEntry, setAdjustedEntry] = useState<EntryRow | null>(null);
  const [pricedEntry, setPricedEntry] = useState<EntryRow | null>(null);
  return (
    <>
      <PagedTable
        {...listProps}
        columns={[
          firstColumn,
          DEVICE_COLUMN,
          ITEM_COLUMN,
          ADJUSTED_QUANTITY_COLUMN,
          PRICE_COLUMN,
          AMOUNT_COLUMN,
          createActionsColumn<EntryRow>(row => (
            <>
              {(row.unitPrice === null || row.addedItem) && (
                <button onClick={() => setPricedEntry(row)}>
                  {t('combinerReview.adjustments.price')}
                </button>
              )}
              <button onClick={() => setAdjustedEntry(row)}>
                {t('combinerReview.adjustments.correct')}
              </button>
            </>
          )),
        ]}
      />
      {adjustedEntry && (
        <EntryDialog
          entry={adjustedEntry}
          onClose={() => setAdjustedEntry(null)}
        />
      )}
      {pricedEntry && (
        <PriceDialog item={pricedEntry} onClose={() => setPricedEntry(null)} />
      )}
    </>
  );
}
