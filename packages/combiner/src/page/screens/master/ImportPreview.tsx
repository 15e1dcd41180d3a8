import type { ReactNode } from 'react';

import { formatNumber, formatPrice } from '@shelftally/data/format/numbers';
import type { MasterItem } from '@shelftally/data/schema';

import type { MasterPreview } from '../../../server/masterRoutes';
import { CODE_COLUMN, DESCRIPTION_COLUMN } from '../../components/columns';
import { type Column, DataTable } from '../../components/DataTable';
import { NoticeBanner } from '../../components/NoticeBanner';
import { RowGroup } from '../../components/RowGroup';
import { SummaryTiles } from '../../components/SummaryTiles';

const ITEM_COLUMNS: Column<MasterItem>[] = [
  CODE_COLUMN,
  DESCRIPTION_COLUMN,
  { header: 'Department', renderCell: item => item.department },
  {
    header: 'Price',
    kind: 'number',
    renderCell: item => formatPrice(item.unitPrice ?? null),
  },
];

export function ImportPreview({
  preview,
}: {
  preview: MasterPreview;
}): ReactNode {
  if (preview.blockingReason !== null) {
    return <NoticeBanner tone="error">{preview.blockingReason}</NoticeBanner>;
  }
  return (
    <>
      <SummaryTiles
        values={{
          'Items to load': formatNumber(preview.loadedCount),
          Rejected: formatNumber(preview.rejectedCount),
          Duplicates: formatNumber(preview.duplicateCount),
        }}
      />
      <RowGroup title="First rows">
        <DataTable columns={ITEM_COLUMNS} rows={preview.firstItems} />
      </RowGroup>
    </>
  );
}
