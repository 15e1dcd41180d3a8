import type { ReactNode } from 'react';

import { createMessage } from '@shelftally/data/i18n/message';
import { describeRememberedColumns } from '@shelftally/data/item-master/import/describeImportOption';
import type { MasterItem } from '@shelftally/data/schema';

import type { MasterPreview } from '../../../server/masterRoutes';
import { CODE_COLUMN, DESCRIPTION_COLUMN } from '../../components/columns';
import { type Column, DataTable } from '../../components/DataTable';
import { NoticeBanner } from '../../components/NoticeBanner';
import { RowGroup } from '../../components/RowGroup';
import { SummaryTiles } from '../../components/SummaryTiles';
import { useLocalizer } from '../../LocalizerContext';

const ITEM_COLUMNS: Column<MasterItem>[] = [
  CODE_COLUMN,
  DESCRIPTION_COLUMN,
  {
    header: createMessage('common.department'),
    renderCell: item => item.department,
  },
  {
    header: createMessage('masterImport.optionNames.onHand'),
    kind: 'number',
    renderCell: ({ onHandQuantity }, { formatNumber }) =>
      onHandQuantity !== undefined && formatNumber(onHandQuantity),
  },
  {
    header: createMessage('common.cost'),
    kind: 'number',
    renderCell: ({ unitCost }, { formatPrice }) =>
      unitCost !== undefined && formatPrice(unitCost),
  },
  {
    header: createMessage('common.price'),
    kind: 'number',
    renderCell: (item, { formatPrice }) => formatPrice(item.unitPrice ?? null),
  },
];

export function ImportPreview({
  preview,
}: {
  preview: MasterPreview;
}): ReactNode {
  const localizer = useLocalizer();
  const { t, formatNumber, formatText } = localizer;
  if (preview.blockingReason !== null) {
    return (
      <NoticeBanner tone={preview.missingChoice ? 'warning' : 'error'}>
        {formatText(preview.blockingReason)}
      </NoticeBanner>
    );
  }
  const rememberedColumns = describeRememberedColumns(preview, localizer);
  return (
    <>
      {rememberedColumns.length > 0 && (
        <NoticeBanner tone="warning">
          <strong>{t('masterImport.form.rememberedColumns')}</strong>
          {rememberedColumns.map(text => (
            <div key={text}>{text}</div>
          ))}
        </NoticeBanner>
      )}
      <SummaryTiles
        values={{
          [t('combinerMaster.itemsToLoad')]: formatNumber(preview.loadedCount),
          [t('masterImport.report.rejected')]: formatNumber(
            preview.report.rejected.count,
          ),
          [t('masterImport.report.duplicates')]: formatNumber(
            preview.duplicateCount,
          ),
        }}
      />
      <RowGroup title={t('masterImport.report.firstRows')}>
        <DataTable columns={ITEM_COLUMNS} rows={preview.firstItems} />
      </RowGroup>
    </>
  );
}
