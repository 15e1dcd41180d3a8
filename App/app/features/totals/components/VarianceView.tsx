import type { ReactElement, ReactNode } from 'react';
import { useNavigation } from '@react-navigation/native';

import {
  formatItemCount,
  formatUnitCount,
} from '@shelftally/data/format/counts';
import { formatAmount, formatNumber } from '@shelftally/data/format/numbers';
import type { VarianceRow } from '@shelftally/data/reconciliation/variance';
import { takeLargestDifferences } from '@shelftally/data/reconciliation/varianceOrder';

import { EmptyState, RecordList, RecordRow, RowGroup } from '@app/components';
import { useFocusedSelector } from '@app/redux/hooks';

import { formatSignedValue, getDifferenceColor } from '../describeDifferences';
import { describeOmittedEntries } from '../describeTotals';
import { selectVarianceReport } from '../selectors';
import { GrandTotalBar } from './TotalsTable';

interface Props {
  /** The departments whose uncounted items are included. */
  departments: readonly string[];
  /** The row that changes `departments`. */
  scopeControl: ReactNode;
}

export function VarianceView({
  departments,
  scopeControl,
}: Props): ReactElement {
  const { rows, totals, unknownEntryCount, noOnHandEntryCount } =
    useFocusedSelector(state => selectVarianceReport(state, departments));
  const { quantityDifference, shortageAmount, overageAmount } = totals;
  return (
    <>
      <RecordList
        getRows={limit => takeLargestDifferences(rows, limit)}
        getKey={row => row.item.code}
        renderRow={row => <ItemRow row={row} />}
        header={
          <RowGroup
            footer={describeOmittedEntries(
              unknownEntryCount,
              noOnHandEntryCount,
            )}
          >
            {scopeControl}
          </RowGroup>
        }
        emptyState={
          <EmptyState message="Count an item that has a book quantity to see its difference here." />
        }
      />
      <GrandTotalBar
        title="Net difference"
        detail={`${formatItemCount(rows.length)} at retail: ${formatAmount(-shortageAmount)} short, ${formatAmount(overageAmount)} over`}
        columnLabels={['Quantity', 'At retail']}
        figures={[
          formatSignedValue(quantityDifference, formatUnitCount),
          formatSignedValue(shortageAmount + overageAmount, formatAmount),
        ]}
      />
    </>
  );
}

function ItemRow({ row }: { row: VarianceRow }): ReactElement {
  const navigation = useNavigation();
  const { code, description, onHandQuantity } = row.item;
  const countText =
    row.entryCount === 0
      ? 'Not counted'
      : `Counted ${formatNumber(row.countedQuantity)}`;
  return (
    <RecordRow
      title={description || code}
      code={code}
      detail={`${countText}, book ${formatNumber(onHandQuantity)}`}
      figure={formatSignedValue(row.retailDifference, formatAmount)}
      figureColor={getDifferenceColor(row.quantityDifference)}
      figureDetail={formatSignedValue(row.quantityDifference, formatUnitCount)}
      onPress={() => navigation.navigate('ItemLocations', { itemCode: code })}
    />
  );
}
