import type { ReactElement, ReactNode } from 'react';

import {
  countRowIssues,
  ROW_ISSUE_KINDS,
  type RowReport,
} from '@shelftally/data/item-master/import/rowReport';

import { EmptyState, RecordList, ValueRow } from '@app/components';
import { useLocalizer } from '@app/i18n/LocalizerContext';

interface Props {
  report: RowReport;
  header?: ReactNode;
}

/** The rows of a file that need checking, each with its line and reason. */
export function RowIssueList({ report, header }: Props): ReactElement {
  const { t, formatText } = useLocalizer();
  const issues = ROW_ISSUE_KINDS.flatMap(kind =>
    report[kind].issues.map((issue, index) => ({ ...issue, kind, index })),
  );
  const unlistedCount = countRowIssues(report) - issues.length;
  return (
    <RecordList
      getRows={limit => issues.slice(0, limit)}
      getKey={({ kind, index }) => `${kind} ${index}`}
      renderRow={({ line, reason, kind }) => (
        <ValueRow
          label={t('masterImport.report.line', { line })}
          detail={formatText(reason)}
          value={t(`masterImport.issueKinds.${kind}`)}
        />
      )}
      header={header}
      footer={
        unlistedCount > 0 && (
          <EmptyState
            message={t('masterImport.screen.unlistedRows', {
              count: unlistedCount,
            })}
          />
        )
      }
    />
  );
}
