import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';

import { getKnownCost, sumTotals } from '@shelftally/data/totals/totals';
import { describeDepartment } from '@shelftally/data/valuation/describeProduct';

import { RecordList, RowGroup, ValueRow } from '@app/components';
import { selectDepartmentList } from '@app/features/departments/selectors';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useFocusedSelector } from '@app/redux/hooks';

import { describeCostedTotals, describeTotals } from '../describeTotals';
import { selectDepartmentTotals } from '../selectors';
import { NoEntriesState } from './NoEntriesState';
import { GrandTotalBar, TotalsHeader, TotalsRow } from './TotalsTable';

export function DepartmentsView(): ReactElement {
  const localizer = useLocalizer();
  const { t, formatText } = localizer;
  const navigation = useNavigation();
  const rows = useFocusedSelector(selectDepartmentTotals);
  const { usedNumbers } = useFocusedSelector(selectDepartmentList);
  if (rows.length === 0) return <NoEntriesState />;

  const grandTotal = sumTotals(rows);
  const hasCostColumn =
    getKnownCost(grandTotal) !== null || usedNumbers.size > 0;
  const columnLabels = hasCostColumn
    ? ([t('common.atRetail'), t('common.atCost')] as const)
    : ([t('common.quantity'), t('common.atRetail')] as const);
  const describeRow = hasCostColumn ? describeCostedTotals : describeTotals;
  const footer = (
    <RowGroup>
      <ValueRow
        label={t('totals.departments.edit')}
        onPress={() => navigation.navigate('Departments')}
      />
    </RowGroup>
  );
  return (
    <>
      <RecordList
        getRows={limit => rows.slice(0, limit)}
        getKey={row => JSON.stringify(row.department)}
        renderRow={row => (
          <TotalsRow
            title={formatText(describeDepartment(row.department))}
            columnLabels={columnLabels}
            {...describeRow(row, localizer)}
          />
        )}
        header={
          <TotalsHeader
            title={t('common.department')}
            columnLabels={columnLabels}
          />
        }
        footer={footer}
      />
      <GrandTotalBar
        title={t('totals.grandTotal')}
        columnLabels={columnLabels}
        {...describeRow(grandTotal, localizer)}
      />
    </>
  );
}
