import { type ReactNode, useState } from 'react';

import { useOverview } from '../../api/queries';
import { CHANGE_COLUMNS } from '../../components/changeColumns';
import {
  AMOUNT_COLUMN,
  DESCRIPTION_COLUMN,
  QUANTITY_COLUMN,
  SECTION_COLUMN,
} from '../../components/columns';
import { EmptyState } from '../../components/EmptyState';
import { PagedTable } from '../../components/PagedTable';
import { RowGroup } from '../../components/RowGroup';
import { TextFieldRow } from '../../components/TextFieldRow';
import { useLocalizer } from '../../LocalizerContext';
import { useRoute } from '../../useRoute';
import { EntryTable } from '../adjustments/EntryTable';

export function VerifyScreen(): ReactNode {
  const { t } = useLocalizer();
  const { previousVisitName } = useOverview();
  const [search, setSearch] = useState(
    useRoute().parameters.get('search') ?? '',
  );
  return (
    <>
      <RowGroup title={t('combinerReview.verify.search')}>
        <TextFieldRow
          label={t('combinerReview.verify.searchLabel')}
          value={search}
          autoFocus
          onChange={setSearch}
        />
        {search.trim() ? (
          <EntryTable
            name="matching-entries"
            filter={{ search }}
            limit={20}
            emptyText={t('combinerReview.verify.noMatch')}
          />
        ) : (
          <EmptyState>{t('combinerReview.verify.searchHint')}</EmptyState>
        )}
      </RowGroup>
      <RowGroup
        title={t('combinerReview.verify.byValue')}
        footer={t('combinerReview.verify.help')}
      >
        <PagedTable
          name="suggestions-by-value"
          limit={5}
          emptyText={t('combinerReview.verify.nothingToCheck')}
          columns={[
            SECTION_COLUMN,
            DESCRIPTION_COLUMN,
            QUANTITY_COLUMN,
            AMOUNT_COLUMN,
          ]}
        />
      </RowGroup>
      {previousVisitName && (
        <RowGroup
          title={t('combinerReview.verify.byDifference', {
            name: previousVisitName,
          })}
        >
          <PagedTable
            name="suggestions-by-difference"
            limit={5}
            emptyText={t('combinerReview.verify.nothingToCheck')}
            columns={[SECTION_COLUMN, ...CHANGE_COLUMNS]}
          />
        </RowGroup>
      )}
    </>
  );
}
