import { type ReactNode, useState } from 'react';

import { ITEM_COLUMN } from '../../components/columns';
import { PagedTable } from '../../components/PagedTable';
import { RowGroup } from '../../components/RowGroup';
import { TextFieldRow } from '../../components/TextFieldRow';
import { formatAmountChange, formatQuantityChange } from '../../formatChange';
import { useLocalizer } from '../../LocalizerContext';

export function VarianceGroup({
  omittedEntryCount,
}: {
  omittedEntryCount: number;
}): ReactNode {
  const localizer = useLocalizer();
  const { t, formatNumber } = localizer;
  const [search, setSearch] = useState('');
  return (
    <RowGroup
      title={t('combinerReview.variance.title')}
      footer={
        omittedEntryCount > 0
          ? t('combinerReview.variance.omittedEntries', {
              count: omittedEntryCount,
            })
          : undefined
      }
    >
      <TextFieldRow
        label={t('combinerReview.variance.find')}
        value={search}
        onChange={setSearch}
      />
      <PagedTable
        name="variance"
        filter={{ search }}
        limit={50}
        emptyText={t(
          search
            ? 'combinerReview.variance.noMatch'
            : 'combinerReview.nothingCounted',
        )}
        columns={[
          {
            header: ITEM_COLUMN.header,
            renderCell: ({ item }) => (
              <a href={`#verify?${new URLSearchParams({ search: item.code })}`}>
                {ITEM_COLUMN.renderCell(item, localizer)}
              </a>
            ),
          },
          {
            header: t('combinerReview.variance.onHand'),
            kind: 'number',
            renderCell: row => formatNumber(row.item.onHandQuantity),
          },
          {
            header: t('combinerReview.variance.counted'),
            kind: 'number',
            renderCell: row => formatNumber(row.countedQuantity),
          },
          {
            header: t('combinerReview.variance.difference'),
            kind: 'number',
            renderCell: row =>
              formatQuantityChange(row.quantityDifference, localizer),
          },
          {
            header: t('common.atRetail'),
            kind: 'number',
            renderCell: row =>
              formatAmountChange(row.retailDifference, localizer),
          },
          {
            header: t('common.atCost'),
            kind: 'number',
            renderCell: row =>
              formatAmountChange(row.costDifference, localizer),
          },
        ]}
      />
    </RowGroup>
  );
}
