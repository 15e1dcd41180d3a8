import type { ReactNode } from 'react';

import type { Location } from '@shelftally/data/schema';

import { ENTRY_COLUMNS } from '../../components/columns';
import { PagedTable } from '../../components/PagedTable';
import { RowGroup } from '../../components/RowGroup';
import { formatSectionName, formatTimeOfDay } from '../../format';

// The link that opened the section is now hidden. Focus also scrolls to the top.
function focusElement(element: HTMLElement | null): void {
  element?.focus();
}

export function SectionEntries({
  location,
}: {
  location: Location;
}): ReactNode {
  return (
    <>
      <a className="back-link" href="#totals" ref={focusElement}>
        ‹ All sections
      </a>
      <RowGroup title={`Entries: ${formatSectionName(location)}`}>
        <PagedTable
          name="entries"
          filter={location}
          limit={100}
          emptyText="The total has no entries in this section."
          columns={[
            {
              header: 'Time',
              kind: 'time',
              renderCell: row => formatTimeOfDay(row.createdAt),
            },
            ...ENTRY_COLUMNS,
          ]}
        />
      </RowGroup>
    </>
  );
}
