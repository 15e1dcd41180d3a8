import type { ReactNode } from 'react';
import { createSelector } from '@reduxjs/toolkit';

import { EmptyState, RecordCell } from '@app/components';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useFocusedSelector } from '@app/redux/hooks';

import { selectEntryCount, selectNewestEntriesGetter } from '../selectors';
import { renderEntryRow } from './EntryRow';

// One subscription, because React walks to the root for each one that changes.
const selectGetterAndCount = createSelector(
  [selectNewestEntriesGetter, selectEntryCount],
  (getNewestEntries, entryCount) => ({ getNewestEntries, entryCount }),
);

/** The first `rowCount` rows of `EntryList`. */
export function NewestEntryRows({ rowCount }: { rowCount: number }): ReactNode {
  const { t } = useLocalizer();
  const { getNewestEntries, entryCount } =
    useFocusedSelector(selectGetterAndCount);
  if (entryCount === 0) {
    return <EmptyState message={t('inventory.screen.emptyList')} />;
  }
  return getNewestEntries(rowCount).map((entry, index) => (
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
