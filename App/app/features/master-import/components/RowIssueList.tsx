import type { ReactElement, ReactNode } from 'react';

import { formatNumber } from '@shelftally/data/format/numbers';
import type { RowReport } from '@shelftally/data/item-master/import/readItems';

import { EmptyState, RecordList, ValueRow } from '@app/components';

import { countRowIssues } from '../countRowIssues';

interface Props {
  report: RowReport;
  header?: ReactNode;
}

/** The rows of a file that need checking, each with its line and reason. */
export function RowIssueList({ report, header }: Props): ReactElement {
  const issues = [
    ...report.rejectedRows.map(issue => ({ ...issue, kind: 'Rejected' })),
    ...report.skippedRows.map(issue => ({ ...issue, kind: 'Skipped' })),
    ...report.ignoredValues.map(issue => ({ ...issue, kind: 'Loaded' })),
  ];
  const unlistedCount = countRowIssues(report) - issues.length;
  return (
    <RecordList
      getRows={limit => issues.slice(0, limit)}
      getKey={({ line, reason }) => `${line} ${reason}`}
      renderRow={({ line, reason, kind }) => (
        <ValueRow label={`Line ${line}`} detail={reason} value={kind} />
      )}
      header={header}
      footer={
        unlistedCount > 0 && (
          <EmptyState message={`And ${formatNumber(unlistedCount)} more`} />
        )
      }
    />
  );
}
