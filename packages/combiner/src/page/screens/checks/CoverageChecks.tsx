import type { ReactNode } from 'react';

import { formatNumber } from '@shelftally/data/format/numbers';

import type { SectionGap } from '../../../review/findSectionGaps';
import { DEVICE_COLUMN, QUANTITY_COLUMN } from '../../components/columns';
import { PagedTable } from '../../components/PagedTable';
import { RowGroup } from '../../components/RowGroup';
import { formatSectionName, formatTime } from '../../format';

/** The signs that a part of the store is missing from the total. */
export function CoverageChecks(): ReactNode {
  return (
    <>
      <RowGroup title="Uploads to check">
        <PagedTable
          name="warnings"
          limit={10}
          emptyText="No upload looks incomplete."
          columns={[
            DEVICE_COLUMN,
            { header: 'Upload', renderCell: row => formatTime(row.exportedAt) },
            { header: 'Why', renderCell: row => row.message },
          ]}
        />
      </RowGroup>
      <RowGroup
        title="Gaps in the section numbers"
        footer="A missing number may be a shelf that nobody counted."
      >
        <PagedTable
          name="gaps"
          limit={10}
          emptyText="No gaps."
          columns={[
            { header: 'Area', renderCell: row => row.area },
            { header: 'Not counted', renderCell: formatGap },
            {
              header: 'Sections',
              kind: 'number',
              renderCell: row => formatNumber(row.sectionCount),
            },
          ]}
        />
      </RowGroup>
      <RowGroup
        title="Dropped sections"
        footer="A phone sent these earlier, and its later upload no longer has them. Ask whether they were deleted or renamed on purpose."
      >
        <PagedTable
          name="dropped-sections"
          limit={10}
          emptyText="No sections were dropped."
          columns={[
            { header: 'Section', renderCell: formatSectionName },
            DEVICE_COLUMN,
            {
              header: 'Last sent',
              renderCell: row => formatTime(row.exportedAt),
            },
            QUANTITY_COLUMN,
          ]}
        />
      </RowGroup>
    </>
  );
}

function formatGap({
  firstSection,
  lastSection,
  sectionCount,
}: SectionGap): string {
  return sectionCount === 1
    ? firstSection
    : `${firstSection} to ${lastSection}`;
}
