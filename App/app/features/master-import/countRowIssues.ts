import type { RowReport } from '@shelftally/data/item-master/import/readItems';

export function countRowIssues(report: RowReport): number {
  return report.rejectedCount + report.skippedCount + report.ignoredValueCount;
}
