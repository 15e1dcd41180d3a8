import type { ReactNode } from 'react';

import { useOverview } from '../../api/queries';
import {
  CODE_COLUMN,
  ENTRY_COLUMNS,
  ENTRY_COUNT_COLUMN,
  QUANTITY_COLUMN,
  SECTION_COLUMN,
} from '../../components/columns';
import { PagedTable } from '../../components/PagedTable';
import { RowGroup } from '../../components/RowGroup';

const NO_MASTER_TEXT = 'Load an item master to check this.';

/** The entries that are most likely to be wrong. */
export function EntryChecks(): ReactNode {
  const { master } = useOverview();
  return (
    <>
      <RowGroup
        title="Unknown codes"
        footer="These are not in the item master, so they add nothing to the amount."
      >
        <PagedTable
          name="unknown-codes"
          limit={10}
          emptyText={master ? 'No unknown codes.' : NO_MASTER_TEXT}
          columns={[
            CODE_COLUMN,
            { ...SECTION_COLUMN, header: 'Find one in' },
            ENTRY_COUNT_COLUMN,
            QUANTITY_COLUMN,
          ]}
        />
      </RowGroup>
      <RowGroup
        title="Largest quantities"
        footer="A slip on the keypad usually shows here."
      >
        <PagedTable
          name="largest-quantities"
          limit={10}
          emptyText="Nothing counted yet."
          columns={[SECTION_COLUMN, ...ENTRY_COLUMNS]}
        />
      </RowGroup>
      <RowGroup title="Largest amounts">
        <PagedTable
          name="largest-amounts"
          limit={10}
          emptyText={master ? 'No entry has a price yet.' : NO_MASTER_TEXT}
          columns={[SECTION_COLUMN, ...ENTRY_COLUMNS]}
        />
      </RowGroup>
    </>
  );
}
