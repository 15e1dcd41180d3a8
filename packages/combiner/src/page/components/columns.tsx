import { formatCount } from '@shelftally/data/format/counts';
import { formatAmount, formatNumber } from '@shelftally/data/format/numbers';
import type { Location } from '@shelftally/data/schema';
import type { Totals } from '@shelftally/data/totals/totals';

import type { EntryRow } from '../../review/entries';
import { formatSectionName, formatTotalsAmount } from '../format';
import type { Column } from './DataTable';

export const SECTION_COLUMN: Column<Location> = {
  header: 'Section',
  renderCell: ({ area, section }) => (
    <a href={`#totals?${new URLSearchParams({ area, section })}`}>
      {formatSectionName({ area, section })}
    </a>
  ),
};

export const CODE_COLUMN: Column<{ code: string }> = {
  header: 'Code',
  kind: 'code',
  renderCell: row => row.code,
};

export const DESCRIPTION_COLUMN: Column<{ description: string }> = {
  header: 'Description',
  renderCell: row => row.description,
};

export const DEVICE_COLUMN: Column<{ deviceName: string }> = {
  header: 'Phone',
  renderCell: row => row.deviceName,
};

export const ENTRY_COUNT_COLUMN: Column<{ entryCount: number }> = {
  header: 'Entries',
  kind: 'number',
  renderCell: row => formatNumber(row.entryCount),
};

export const QUANTITY_COLUMN: Column<{ quantity: number }> = {
  header: 'Quantity',
  kind: 'number',
  renderCell: row => formatNumber(row.quantity),
};

export const TOTALS_COLUMNS: Column<Totals>[] = [
  ENTRY_COUNT_COLUMN,
  QUANTITY_COLUMN,
  {
    header: 'Amount',
    kind: 'number',
    renderCell: row => (
      <>
        {formatTotalsAmount(row)}
        {row.unpricedEntryCount > 0 &&
          row.unpricedEntryCount < row.entryCount && (
            <div className="detail">
              {formatCount(row.unpricedEntryCount, 'entry', 'entries')} n/a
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
    header: 'Amount',
    kind: 'number',
    renderCell: row => formatAmount(row.retailAmount),
  },
];
