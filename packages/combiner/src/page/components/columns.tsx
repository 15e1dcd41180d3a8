import { createMessage, type DisplayText } from '@shelftally/data/i18n/message';
import type { Location } from '@shelftally/data/schema';
import { getPricedAmount, type Totals } from '@shelftally/data/totals/totals';

import { describeLocation } from '../../labels';
import type { EntryRow } from '../../review/entries';
import type { Column } from './DataTable';

export const SECTION_COLUMN: Column<Location> = {
  header: createMessage('common.section'),
  renderCell: ({ area, section }, { formatText }) => (
    <a href={`#totals?${new URLSearchParams({ area, section })}`}>
      {formatText(describeLocation({ area, section }))}
    </a>
  ),
};

export const CODE_COLUMN: Column<{ code: string }> = {
  header: createMessage('common.code'),
  kind: 'code',
  renderCell: row => row.code,
};

export const DESCRIPTION_COLUMN: Column<{ description: DisplayText }> = {
  header: createMessage('common.description'),
  renderCell: (row, { formatText }) => formatText(row.description),
};

export const DEVICE_COLUMN: Column<{ deviceName: string }> = {
  header: createMessage('combinerPage.phone'),
  renderCell: row => row.deviceName,
};

export const ENTRY_COUNT_COLUMN: Column<{ entryCount: number }> = {
  header: createMessage('combinerPage.entries'),
  kind: 'number',
  renderCell: (row, { formatNumber }) => formatNumber(row.entryCount),
};

export const QUANTITY_COLUMN: Column<{ quantity: number }> = {
  header: createMessage('common.quantity'),
  kind: 'number',
  renderCell: (row, { formatNumber }) => formatNumber(row.quantity),
};

export const TOTALS_COLUMNS: Column<Totals>[] = [
  ENTRY_COUNT_COLUMN,
  QUANTITY_COLUMN,
  {
    header: createMessage('common.amount'),
    kind: 'number',
    renderCell: (row, { t, formatAmount }) => (
      <>
        {formatAmount(getPricedAmount(row))}
        {row.unpricedEntryCount > 0 &&
          row.unpricedEntryCount < row.entryCount && (
            <div className="detail">
              {t('combinerPage.unpricedEntries', {
                count: row.unpricedEntryCount,
              })}
            </div>
          )}
      </>
    ),
  },
];

export const ENTRY_COLUMNS: Column<EntryRow>[] = [
  DEVICE_COLUMN,
  CODE_COLUMN,
  DESCRIPTION_COLUMN,
  QUANTITY_COLUMN,
  {
    header: createMessage('common.amount'),
    kind: 'number',
    renderCell: (row, { formatAmount }) => formatAmount(row.retailAmount),
  },
];
