import type { ReactNode } from 'react';

import { formatNumber } from '@shelftally/data/format/numbers';
import type {
  RowIssue,
  RowReport,
} from '@shelftally/data/item-master/import/readItems';

import { type Column, DataTable } from '../../components/DataTable';
import { RowGroup } from '../../components/RowGroup';

const ISSUE_COLUMNS: Column<RowIssue>[] = [
  { header: 'Line', renderCell: issue => issue.line },
  { header: 'Reason', renderCell: issue => issue.reason },
];

export function RowIssueGroups({ report }: { report: RowReport }): ReactNode {
  const groups = [
    {
      title: 'Rejected rows',
      issues: report.rejectedRows,
      rowCount: report.rejectedCount,
    },
    {
      title: 'Skipped rows',
      issues: report.skippedRows,
      rowCount: report.skippedCount,
    },
    {
      title: 'Ignored values',
      issues: report.ignoredValues,
      rowCount: report.ignoredValueCount,
    },
  ].filter(({ rowCount }) => rowCount > 0);
  return groups.map(({ title, issues, rowCount }) => (
    <RowGroup
      key={title}
      title={title}
      footer={
        issues.length < rowCount
          ? `The first ${formatNumber(issues.length)} of ${formatNumber(rowCount)}.`
          : undefined
      }
    >
      <div className="scroll-area">
        <DataTable columns={ISSUE_COLUMNS} rows={issues} />
      </div>
    </RowGroup>
  ));
}
