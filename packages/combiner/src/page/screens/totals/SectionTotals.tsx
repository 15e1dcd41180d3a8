import { type ReactNode, useState } from 'react';

import { SECTION_COLUMN, TOTALS_COLUMNS } from '../../components/columns';
import { PagedTable } from '../../components/PagedTable';
import { RowGroup } from '../../components/RowGroup';
import { TextFieldRow } from '../../components/TextFieldRow';
import { useLocalizer } from '../../LocalizerContext';

export function SectionTotals(): ReactNode {
  const { t } = useLocalizer();
  const [search, setSearch] = useState('');
  return (
    <RowGroup title={t('combinerPage.sections')}>
      <TextFieldRow
        label={t('combinerReview.totals.findSection')}
        value={search}
        onChange={setSearch}
      />
      <PagedTable
        name="sections"
        filter={{ search }}
        limit={50}
        emptyText={t(
          search
            ? 'combinerReview.totals.noSectionMatch'
            : 'combinerReview.totals.noSections',
        )}
        columns={[SECTION_COLUMN, ...TOTALS_COLUMNS]}
      />
    </RowGroup>
  );
}
