import { createMessage, type Message } from '../../i18n/message';
import type { RowPosition } from '../../tables/row';

/**
 * A `rejected` row is an item that cannot load. A `skipped` row is no item: a
 * title, a total or a header. An `ignored` value belongs to an item that loads.
 */
export const ROW_ISSUE_KINDS = ['rejected', 'skipped', 'ignored'] as const;
export type RowIssueKind = (typeof ROW_ISSUE_KINDS)[number];

export interface RowIssue {
  /** See `RowPosition.line`. */
  line: number;
  reason: Message;
}

/** `issues` holds the first MAX_LISTED_ISSUES of `count`. */
export type RowReport = Record<
  RowIssueKind,
  { count: number; issues: RowIssue[] }
>;

const MAX_LISTED_ISSUES = 1000;

export function createRowReport(): RowReport {
  return {
    rejected: { count: 0, issues: [] },
    skipped: { count: 0, issues: [] },
    ignored: { count: 0, issues: [] },
  };
}

export function addRowIssue(
  report: RowReport,
  kind: RowIssueKind,
  { line, sheetName }: RowPosition,
  reason: Message,
): void {
  if (++report[kind].count > MAX_LISTED_ISSUES) return;
  report[kind].issues.push({
    line,
    reason: sheetName
      ? createMessage('masterImport.report.sheetReason', { sheetName, reason })
      : reason,
  });
}

export function countRowIssues(report: RowReport): number {
  return ROW_ISSUE_KINDS.reduce((sum, kind) => sum + report[kind].count, 0);
}
