import type { ReactElement } from 'react';

import {
  type CostedTotals,
  getKnownCost,
  sumDepartmentTotals,
} from '@shelftally/data/reconciliation/departmentCosts';
import { getDepartmentName } from '@shelftally/data/totals/departmentTotals';
import { getPricedAmount } from '@shelftally/data/totals/totals';

import { RecordList } from '@app/components';
import { formatAmount, formatNumber } from '@app/format/numbers';
import { useFocusedSelector } from '@app/redux/hooks';

import { describeEntryCount, formatUnits } from '../describeTotals';
import { selectDepartmentTotals } from '../selectors';
import { NoEntriesState } from './NoEntriesState';
import {
  GrandTotalBar,
  TotalsHeader,
  TotalsRow,
  type TotalsRowContent,
} from './TotalsRow';

const COLUMN_LABELS = ['At retail', 'At cost'] as const;

export function DepartmentsView(): ReactElement {
  const rows = useFocusedSelector(selectDepartmentTotals);
  if (rows.length === 0) return <NoEntriesState />;
  return (
    <>
      <RecordList
        getRows={limit => rows.slice(0, limit)}
        getKey={row => JSON.stringify(row.department)}
        renderRow={row => (
          <TotalsRow
            columnLabels={COLUMN_LABELS}
            {...createRowContent(getDepartmentName(row), row)}
          />
        )}
        header={
          <TotalsHeader title="Department" columnLabels={COLUMN_LABELS} />
        }
      />
      <GrandTotalBar
        columnLabels={COLUMN_LABELS}
        {...createRowContent('Grand total', sumDepartmentTotals(rows))}
      />
    </>
  );
}

function createRowContent(
  title: string,
  totals: CostedTotals,
): TotalsRowContent {
  const costCents = getKnownCost(totals);
  const costNote =
    costCents !== null && totals.uncostedEntryCount > 0
      ? `, ${formatNumber(totals.uncostedEntryCount)} with no cost`
      : '';
  return {
    title,
    detail: `${formatUnits(totals.quantity)} in ${describeEntryCount(totals)}${costNote}`,
    figures: [formatAmount(getPricedAmount(totals)), formatAmount(costCents)],
  };
}
