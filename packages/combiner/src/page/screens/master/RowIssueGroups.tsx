import type { ReactNode } from 'react';

import { createMessage } from '@shelftally/data/i18n/message';
import {
  ROW_ISSUE_KINDS,
  type RowIssue,
  type RowReport,
} from '@shelftally/data/item-master/import/rowReport';

import { type Column, DataTable } from '../../components/DataTable';
import { RowGroup } from '../../components/RowGroup';
import { useLocalizer } from '../../LocalizerContext';

const ISSUE_COLUMNS: Column<RowIssue>[] = [
  {
    header: createMessage('combinerMaster.line'),
    renderCell: issue => issue.line,
  },
  {
    header: createMessage('combinerMaster.reason'),
    renderCell: (issue, { formatText }) => formatText(issue.reason),
  },
];

export function RowIssueGroups({ report }: { report: RowReport }): ReactNode {
  const { t } = useLocalizer();
  return ROW_ISSUE_KINDS.map(kind => {
    const { count, issues } = report[kind];
    return (
      count > 0 && (
        <RowGroup
          key={kind}
          title={t(`masterImport.issueGroups.${kind}`)}
          footer={
            issues.length < count
              ? t('combinerMaster.firstIssues', {
                  listedCount: issues.length,
                  totalCount: count,
                })
              : undefined
          }
        >
          <div className="scroll-area">
            <DataTable columns={ISSUE_COLUMNS} rows={issues} />
          </div>
        </RowGroup>
      )
    );
  });
}
