import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { RecordList, type RecordListHandle } from '@app/components';
import { NotSavedBanner } from '@app/features/notices/components/NotSavedBanner';
import { useAppStore, useFocusedSelector } from '@app/redux/hooks';
import type { RootState } from '@app/redux/store';
import { ROW_MIN_HEIGHT } from '@app/theme/metrics';

import {
  selectNewestEntriesGetter,
  selectNewestEntry,
  selectRejectedScans,
} from '../selectors';
import { DismissedScansBanner } from './DismissedScansBanner';
import { renderEntryRow } from './EntryRow';
import { NewestEntryRows } from './NewestEntryRows';
import { RejectedScansSummary } from './RejectedScansSummary';
import { RestoreBanner } from './RestoreBanner';

/** A lower bound of the height of Inventory's controls, above the list. */
const MIN_CONTROLS_HEIGHT = 300;
const MIN_NEWEST_ROW_COUNT = 4;

const HEADER = (
  <>
    <NotSavedBanner />
    <RestoreBanner />
    <DismissedScansBanner />
    <RejectedScansSummary />
  </>
);

/** Changes with the newest entry and the newest rejected scan. */
function selectTopKey(state: RootState): string {
  return `${selectNewestEntry(state)?.id} ${selectRejectedScans(state)[0]?.id}`;
}

/**
 * The entries, newest first. For a new first row FlashList renders twice and
 * moves every cell, so it gets only the older entries, and only from a scroll
 * until the next scan. The newest rows overflow the viewport, so that it scrolls.
 */
export function EntryList(): ReactElement {
  const store = useAppStore();
  const listRef = useRef<RecordListHandle>(null);
  const maxListHeight = useWindowDimensions().height - MIN_CONTROLS_HEIGHT;
  const newestRowCount = Math.max(
    MIN_NEWEST_ROW_COUNT,
    Math.ceil(maxListHeight / ROW_MIN_HEIGHT),
  );
  const [topKeyAtScroll, setTopKeyAtScroll] = useState<string | null>(null);
  const getNewestEntries = useFocusedSelector(state =>
    topKeyAtScroll !== null && selectTopKey(state) === topKeyAtScroll
      ? selectNewestEntriesGetter(state)
      : null,
  );

  const isScrolled = getNewestEntries !== null;
  useEffect(() => {
    if (isScrolled) return;
    listRef.current?.scrollToTop();
    setTopKeyAtScroll(null);
  }, [isScrolled]);

  return (
    <RecordList
      ref={listRef}
      getRows={limit =>
        getNewestEntries?.(newestRowCount + limit).slice(newestRowCount) ?? []
      }
      getKey={entry => entry.id}
      renderRow={renderEntryRow}
      header={HEADER}
      leadingCells={<NewestEntryRows rowCount={newestRowCount} />}
      onScroll={offset => {
        if (offset > 0) setTopKeyAtScroll(selectTopKey(store.getState()));
      }}
    />
  );
}
