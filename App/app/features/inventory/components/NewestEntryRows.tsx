import type { ReactNode } from 'react';
import { createSelector } from '@reduxjs/toolkit';

import { takeLastRows } from '@shelftally/data/pages';

import { EmptyState, RecordCell } from '@app/components';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useFocusedSelector } from '@app/redux/hooks';

import { selectEntryCount, selectEntryPages } from '../selectors';
import { renderEntryRow } from './EntryRow';

const selectPagesAndCount = createSelector(
  [selectEntryPages, selectEntryCount],
  (pages, entryCount) => ({ pages, entryCount }),
);

/** The first `rowCount` rows of `EntryList`. */
export function NewestEntryRows({ rowCount }: { rowCount: number }): ReactNode {
  const { t } = useLocalizer();
  const { pages, entryCount } = useFocusedSelector(selectPagesAndCount);
  if (entryCount === 0) {
    return <EmptyState message={t('inventory.screen.emptyList')} />;
  }
  return takeLastRows(pages, rowCount).map((entry, index) => (
    <RecordCell
      // A new entry gets the key, and so the views, of the row that it pushes out.
      key={(entryCount - index) % rowCount}
      row={entry}
      renderRow={renderEntryRow}
      isFirst={index === 0}
      isLast={index === entryCount - 1}
    />
  ));
}
