import { type ReactElement, useMemo } from 'react';
import { useNavigation } from '@react-navigation/native';
import { weakMapMemoize } from '@reduxjs/toolkit';

import type { VarianceRow } from '@shelftally/data/reconciliation/variance';
import { takeLargestDifferences } from '@shelftally/data/reconciliation/varianceOrder';

import { EmptyState, RecordList, RecordRow, RowGroup } from '@app/components';
import { CountedDepartmentsRow } from '@app/features/departments/components/CountedDepartmentsRow';
import { formatQuantity } from '@app/features/inventory/describeEntry';
import { NoMatchState } from '@app/features/item-master/components/NoMatchState';
import { SearchBar } from '@app/features/item-master/components/SearchBar';
import { useItemSearch } from '@app/features/item-master/hooks/useItemSearch';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useFocusedSelector } from '@app/redux/hooks';

import { formatSignedValue, getDifferenceColor } from '../describeDifferences';
import { describeOmittedEntries } from '../describeTotals';
import { selectVarianceReport } from '../selectors';
import { GrandTotalBar } from './TotalsTable';

export function VarianceView(): ReactElement {
  const localizer = useLocalizer();
  const { t, formatAmount } = localizer;
  const { rows, totals, omitted } = useFocusedSelector(selectVarianceReport);
  const { quantityDifference, shortageAmount, overageAmount } = totals;
  const search = useItemSearch();
  const matches = search.result?.matches;

  // Every key in the search field renders this view, and must not sort again.
  const getRows = useMemo(() => {
    const codes = new Set(
      matches?.map(item => item.pack?.baseCode ?? item.code),
    );
    const shownRows = matches
      ? rows.filter(row => codes.has(row.item.code))
      : rows;
    return weakMapMemoize((limit: number) =>
      takeLargestDifferences(shownRows, limit),
    );
  }, [rows, matches]);

  const header = (
    <>
      <SearchBar search={search} />
      <RowGroup footer={describeOmittedEntries(omitted, localizer)}>
        <CountedDepartmentsRow />
      </RowGroup>
    </>
  );
  return (
    <>
      <RecordList
        getRows={getRows}
        getKey={row => row.item.code}
        renderRow={row => <ItemRow row={row} />}
        scrollResetKey={search.result?.query}
        header={header}
        emptyState={
          matches ? (
            <NoMatchState
              search={search}
              describeNoMatch={query => t('totals.variance.noMatch', { query })}
            />
          ) : (
            <EmptyState message={t('totals.variance.empty')} />
          )
        }
      />
      <GrandTotalBar
        title={t('totals.variance.netDifference')}
        detail={t('totals.variance.summary', {
          count: rows.length,
          shortage: -shortageAmount,
          overage: overageAmount,
        })}
        columnLabels={[t('common.quantity'), t('common.atRetail')]}
        figures={[
          formatSignedValue(quantityDifference, count =>
            t('common.unitCount', { count }),
          ),
          formatSignedValue(shortageAmount + overageAmount, formatAmount),
        ]}
      />
    </>
  );
}

function ItemRow({ row }: { row: VarianceRow }): ReactElement {
  const localizer = useLocalizer();
  const { t, formatAmount } = localizer;
  const navigation = useNavigation();
  const { code, description, onHandQuantity: book, unit } = row.item;
  return (
    <RecordRow
      title={description || code}
      code={code}
      detail={
        row.entryCount === 0
          ? t('totals.variance.notCounted', { book })
          : t('totals.variance.counted', { counted: row.countedQuantity, book })
      }
      figure={formatSignedValue(row.retailDifference, formatAmount)}
      figureColor={getDifferenceColor(row.quantityDifference)}
      figureDetail={formatSignedValue(row.quantityDifference, quantity =>
        unit
          ? formatQuantity(quantity, unit, localizer)
          : t('common.unitCount', { count: quantity }),
      )}
      onPress={() => navigation.navigate('Item', { itemCode: code })}
    />
  );
}
