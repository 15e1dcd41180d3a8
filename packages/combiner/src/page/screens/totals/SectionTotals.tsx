import { type ReactNode, useState } from 'react';

import { SECTION_COLUMN, TOTALS_COLUMNS } from '../../components/columns';
import { PagedTable } from '../../components/PagedTable';
import { RowGroup } from '../../components/RowGroup';
import { TextField } from '../../components/TextField';

export function SectionTotals(): ReactNode {
  const [search, setSearch] = useState('');
  return (
    <RowGroup title="Sections">
      <div className="row">
        <TextField
          label="Find an area or section"
          value={search}
          onChange={setSearch}
        />
      </div>
      <PagedTable
        name="sections"
        filter={{ search }}
        limit={50}
        emptyText={search ? 'No section matches.' : 'No sections counted yet.'}
        columns={[SECTION_COLUMN, ...TOTALS_COLUMNS]}
      />
    </RowGroup>
  );
}
