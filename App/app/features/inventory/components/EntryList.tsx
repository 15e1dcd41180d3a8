import type { ReactElement } from 'react';

import { takeLastRows } from '@shelftally/data/pages';

import { EmptyState, RecordList } from '@app/components';
import { NotSavedBanner } from '@app/features/notices/components/NotSavedBanner';
import { useAppSelector, useFocusedSelector } from '@app/redux/hooks';

import {
  selectEntryPages,
  selectNewestEntry,
  selectNewestRejectedScan,
} from '../selectors';
import { EntryRow } from './EntryRow';
import { RejectedScansSummary } from './RejectedScansSummary';
import { RestoreBanner } from './RestoreBanner';

export function EntryList(): ReactElement {
  const pages = useFocusedSelector(selectEntryPages);
  const newestEntry = useFocusedSelector(selectNewestEntry);
  const newestRejectedScan = useAppSelector(selectNewestRejectedScan);
  return (
    <RecordList
      getRows={limit => takeLastRows(pages, limit)}
      getKey={entry => entry.id}
      renderRow={entry => <EntryRow entry={entry} />}
      scrollResetKey={`${newestEntry?.id} ${newestRejectedScan?.id}`}
      header={
        <>
          <NotSavedBanner />
          <RestoreBanner />
          <RejectedScansSummary />
        </>
      }
      emptyState={
        <EmptyState message="No items counted yet. Set an area and section, then scan." />
      }
    />
  );
}
