import type { ReactElement } from 'react';

import { formatText } from '@shelftally/data/format/numbers';
import { sumTotals } from '@shelftally/data/totals/totals';
import { describeDepartment } from '@shelftally/data/valuation/describeProduct';

import { RecordList } from '@app/components';
import { selectItemMaster } from '@app/features/item-master/selectors';
import { useAppSelector, useFocusedSelector } from '@app/redux/hooks';

import { describeCostedTotals, describeTotals } from '../describeTotals';
import { selectDepartmentTotals } from '../selectors';
import { NoEntriesState } from './NoEntriesState';
import { GrandTotalBar, TotalsHeader, TotalsRow } from './TotalsTable';

export function DepartmentsView(): ReactElement {
  const rows = useFocusedSelector(selectDepartmentTotals);
  const hasCosts = useAppSelector(selectItemMaster).metadata?.hasCosts;
  if (rows.length === 0) return <NoEntriesState />;

  const columnLabels = hasCosts
    ? (['At retail', 'At cost'] as const)
    : (['Quantity', 'At retail'] as const);
  const describeRow = hasCosts ? describeCostedTotals : describeTotals;
  return (
    <>
      <RecordList
        getRows={limit => rows.slice(0, limit)}
        getKey={row => JSON.stringify(row.department)}
        renderRow={row => (
          <TotalsRow
            title={formatText(describeDepartment(row.department))}
            columnLabels={columnLabels}
            {...describeRow(row)}
          />
        )}
        header={<TotalsHeader title="Department" columnLabels={columnLabels} />}
      />
      <GrandTotalBar
        title="Grand total"
        columnLabels={columnLabels}
        {...describeRow(sumTotals(rows))}
      />
    </>
  );
}
