import { formatText } from '@shelftally/data/format/numbers';
import { sumTotals, type Totals } from '@shelftally/data/totals/totals';
import { describeDepartment } from '@shelftally/data/valuation/describeProduct';

import { getAreaName } from '../labels';
import { listGaps, listUnknownCodes } from './checks';
import { listDepartments } from './departments';
import { listDamagedFiles } from './devices';
import type { Review } from './review';
import { listAreas } from './totals';
import { listDroppedSections } from './uploadChecks';

// Two tables of this length fit side by side on A4 and on Letter.
const MAX_TABLE_ROWS = 22;

export interface ReportRow extends Totals {
  name: string;
}

/** The content of the printed report. Its size is bounded for any count. */
export interface Report {
  firstCountedAt: number;
  lastCountedAt: number;
  areas: ReportRow[];
  departments: ReportRow[];
  gapCount: number;
  droppedSectionCount: number;
  unknownCodeCount: number;
  excludedUploadCount: number;
}

export function createReport(review: Review): Report {
  const areas = listAreas(review).map(row => ({
    ...row,
    name: getAreaName(row),
  }));
  const departments = listDepartments(review).map(row => ({
    ...row,
    name: formatText(describeDepartment(row.department)),
  }));
  return {
    ...findCountingPeriod(review),
    areas: mergeSmallestRows(areas),
    departments: mergeSmallestRows(departments),
    gapCount: listGaps(review).length,
    droppedSectionCount: listDroppedSections(review).length,
    unknownCodeCount: listUnknownCodes(review).length,
    excludedUploadCount:
      review.count.uploads.filter(({ status }) => status === 'excluded')
        .length +
      listDamagedFiles(review).filter(file => file.isExcluded).length,
  };
}

function findCountingPeriod({
  count,
}: Review): Pick<Report, 'firstCountedAt' | 'lastCountedAt'> {
  let firstCountedAt = Infinity;
  let lastCountedAt = -Infinity;
  for (const page of count.pages) {
    for (const { createdAt } of page) {
      firstCountedAt = Math.min(firstCountedAt, createdAt);
      lastCountedAt = Math.max(lastCountedAt, createdAt);
    }
  }
  return { firstCountedAt, lastCountedAt };
}

/** Limits a table to MAX_TABLE_ROWS rows without changing its sum or order. */
function mergeSmallestRows(rows: ReportRow[]): ReportRow[] {
  if (rows.length <= MAX_TABLE_ROWS) return rows;
  const sortedRows = rows.toSorted(
    (first, second) =>
      Number(second.retailAmount - first.retailAmount) ||
      second.quantity - first.quantity,
  );
  const largestRows = sortedRows.slice(0, MAX_TABLE_ROWS - 1);
  const smallestRows = sortedRows.slice(MAX_TABLE_ROWS - 1);
  return [
    ...rows.filter(row => largestRows.includes(row)),
    { name: `${smallestRows.length} others`, ...sumTotals(smallestRows) },
  ];
}
