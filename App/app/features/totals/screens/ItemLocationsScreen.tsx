import type { ReactElement } from 'react';

import { formatEntryCount } from '@shelftally/data/format/counts';
import {
  formatAmount,
  formatNumber,
  formatPrice,
} from '@shelftally/data/format/numbers';
import {
  formatLocation,
  getLocationKey,
} from '@shelftally/data/locations/locationKey';
import {
  calculateCostDifference,
  type VarianceRow,
} from '@shelftally/data/reconciliation/variance';

import {
  EmptyState,
  GroupHeader,
  RecordList,
  RecordRow,
  RowGroup,
  ScreenLayout,
  SummaryTile,
  SummaryTileGroup,
  ValueRow,
} from '@app/components';
import { selectCatalog } from '@app/features/inventory/selectors';
import type { ScreenProps } from '@app/navigation/routes';
import { useAppSelector, useFocusedSelector } from '@app/redux/hooks';

import { formatSignedValue, getDifferenceColor } from '../describeDifferences';
import { selectItemLocations } from '../selectors';

export function ItemLocationsScreen({
  navigation,
  route,
}: ScreenProps<'ItemLocations'>): ReactElement {
  const itemLocations = useFocusedSelector(state =>
    selectItemLocations(state, route.params.itemCode),
  );
  return (
    <ScreenLayout hasList title="Where counted" onBack={navigation.goBack}>
      {itemLocations ? (
        <RecordList
          getRows={limit => itemLocations.locations.slice(0, limit)}
          getKey={getLocationKey}
          renderRow={({ entryCount, countedQuantity, ...location }) => (
            <RecordRow
              title={formatLocation(location)}
              detail={formatEntryCount(entryCount)}
              figure={formatNumber(countedQuantity)}
              onPress={() => navigation.navigate('Section', location)}
            />
          )}
          header={<ItemSummary row={itemLocations.total} />}
          emptyState={
            <EmptyState message="This item has not been counted in any section." />
          }
        />
      ) : (
        <EmptyState message="The item master has no book quantity for this item." />
      )}
    </ScreenLayout>
  );
}

function ItemSummary({ row }: { row: VarianceRow }): ReactElement {
  const { item, countedQuantity, quantityDifference } = row;
  const costDifference = calculateCostDifference(
    useAppSelector(selectCatalog),
    row,
  );
  return (
    <>
      <SummaryTileGroup>
        <SummaryTile label="Counted" value={formatNumber(countedQuantity)} />
        <SummaryTile label="Book" value={formatNumber(item.onHandQuantity)} />
        <SummaryTile
          label="Difference"
          value={formatSignedValue(quantityDifference, formatNumber)}
          valueColor={getDifferenceColor(quantityDifference)}
        />
      </SummaryTileGroup>
      <RowGroup>
        <RecordRow
          title={item.description || item.code}
          code={item.code}
          detail={item.department}
          figure={formatPrice(item.unitPrice ?? null)}
          figureDetail="each"
        />
        <ValueRow
          label="Difference at retail"
          value={formatSignedValue(row.retailDifference, formatAmount)}
        />
        {costDifference !== null && (
          <ValueRow
            label="Difference at cost"
            value={formatSignedValue(costDifference, formatAmount)}
          />
        )}
      </RowGroup>
      {row.entryCount > 0 && <GroupHeader title="Counted in" />}
    </>
  );
}
