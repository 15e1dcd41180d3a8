import type { ReactElement } from 'react';

import type { ItemLocations } from '@shelftally/data/reconciliation/itemLocations';
import { calculateCostDifference } from '@shelftally/data/reconciliation/variance';

import {
  RowGroup,
  SummaryTile,
  SummaryTileGroup,
  ValueRow,
} from '@app/components';
import { selectCatalog } from '@app/features/inventory/selectors';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useAppSelector } from '@app/redux/hooks';

import { formatSignedValue, getDifferenceColor } from '../describeDifferences';

export function ItemCountSummary({
  itemLocations: { countedQuantity, variance },
}: {
  itemLocations: ItemLocations;
}): ReactElement {
  const { t, formatAmount, formatNumber } = useLocalizer();
  const catalog = useAppSelector(selectCatalog);
  const countedTile = (
    <SummaryTile
      label={t('totals.item.counted')}
      value={formatNumber(countedQuantity)}
    />
  );
  if (!variance) return <SummaryTileGroup>{countedTile}</SummaryTileGroup>;

  const { item, quantityDifference, retailDifference } = variance;
  const costDifference = calculateCostDifference(catalog, variance);
  return (
    <>
      <SummaryTileGroup>
        {countedTile}
        <SummaryTile
          label={t('totals.item.book')}
          value={formatNumber(item.onHandQuantity)}
        />
        <SummaryTile
          label={t('totals.item.difference')}
          value={formatSignedValue(quantityDifference, formatNumber)}
          valueColor={getDifferenceColor(quantityDifference)}
        />
      </SummaryTileGroup>
      <RowGroup>
        <ValueRow
          label={t('totals.item.retailDifference')}
          value={formatSignedValue(retailDifference, formatAmount)}
        />
        {costDifference !== null && (
          <ValueRow
            label={t('totals.item.costDifference')}
            value={formatSignedValue(costDifference, formatAmount)}
          />
        )}
      </RowGroup>
    </>
  );
}
