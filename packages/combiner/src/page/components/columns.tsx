import type { ReactNode } from 'react';

import type { Localizer } from '@shelftally/data/i18n/localizer';
import { createMessage, type DisplayText } from '@shelftally/data/i18n/message';
import { describeArea } from '@shelftally/data/reports/reportFields';
import type { Location } from '@shelftally/data/schema';
import {
  getKnownCost,
  getPricedAmount,
  type Totals,
} from '@shelftally/data/totals/totals';
import { describeDepartment } from '@shelftally/data/valuation/describeProduct';
import type { DepartmentKey } from '@shelftally/data/valuation/findProduct';
import type { Amount, Price } from '@shelftally/data/valuation/money';

import type { SectionStatus } from '../../review/board';
import type { Column } from './DataTable';
import { SectionLink } from './SectionLink';
import { StatusLabel } from './StatusLabel';

export const SECTION_COLUMN: Column<Location> = {
  header: createMessage('common.section'),
  renderCell: row => <SectionLink location={row} />,
};

export const AREA_COLUMN: Column<{ area: string }> = {
  header: createMessage('common.area'),
  renderCell: ({ area }, { formatText }) =>
    formatText(describeArea({ area, section: '' })),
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

/** The description over the code, for a table with many columns. */
export const ITEM_COLUMN: Column<{ code: string; description: DisplayText }> = {
  header: createMessage('combinerPage.item'),
  renderCell: ({ code, description }, { formatText }) => (
    <>
      {formatText(description)}{' '}
      <div className={description ? 'code detail' : 'code'}>{code}</div>
    </>
  ),
};

export const TIME_COLUMN: Column<{ createdAt: number }> = {
  header: createMessage('combinerPage.time'),
  kind: 'time',
  renderCell: (row, { formatTime }) => formatTime(row.createdAt),
};

export const DEPARTMENT_COLUMN: Column<{ department: DepartmentKey }> = {
  header: createMessage('common.department'),
  renderCell: (row, { formatText }) =>
    formatText(describeDepartment(row.department)),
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

export const AMOUNT_COLUMN: Column<{ retailAmount: Amount | null }> = {
  header: createMessage('common.amount'),
  kind: 'number',
  renderCell: (row, { formatAmount }) => formatAmount(row.retailAmount),
};

export const PRICE_COLUMN: Column<{ unitPrice: Price | null }> = {
  header: createMessage('common.price'),
  kind: 'number',
  renderCell: (row, { formatPrice }) => formatPrice(row.unitPrice),
};

export const SECTION_COUNT_COLUMN: Column<{ sectionCount: number }> = {
  header: createMessage('combinerPage.sections'),
  kind: 'number',
  renderCell: (row, { formatNumber }) => formatNumber(row.sectionCount),
};

export const STATUS_COLUMN: Column<{ status: SectionStatus }> = {
  header: createMessage('combinerPage.status'),
  renderCell: row => <StatusLabel status={row.status} />,
};

export const TOTALS_COLUMNS: Column<Totals>[] = [
  ENTRY_COUNT_COLUMN,
  QUANTITY_COLUMN,
  {
    header: createMessage('common.amount'),
    kind: 'number',
    renderCell: (row, localizer) =>
      renderSum(getPricedAmount(row), row.unpricedEntryCount, localizer),
  },
];

export const COST_COLUMN: Column<Totals> = {
  header: createMessage('common.atCost'),
  kind: 'number',
  renderCell: (row, localizer) =>
    renderSum(getKnownCost(row), row.uncostedEntryCount, localizer),
};

export function createActionsColumn<Row>(
  renderCell: Column<Row>['renderCell'],
): Column<Row> {
  return {
    header: createMessage('combinerPage.actions'),
    kind: 'actions',
    renderCell,
  };
}

function renderSum(
  amount: Amount | null,
  omittedEntryCount: number,
  { t, formatAmount }: Localizer,
): ReactNode {
  return (
    <>
      {formatAmount(amount)}
      {amount !== null && omittedEntryCount > 0 && (
        <div className="detail">
          {t('combinerPage.unpricedEntries', { count: omittedEntryCount })}
        </div>
      )}
    </>
  );
}
