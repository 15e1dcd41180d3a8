import type { ReactElement } from 'react';

import type { Entry } from '@shelftally/data/schema';

import { EmptyState, RecordList } from '@app/components';
import { NotSavedBanner } from '@app/features/notices/components/NotSavedBanner';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useAppSelector, useFocusedSelector } from '@app/redux/hooks';

import { selectNewestEntriesGetter, selectRejectedScans } from '../selectors';
import { DismissedScansBanner } from './DismissedScansBanner';
import { EntryRow } from './EntryRow';
import { RejectedScansSummary } from './RejectedScansSummary';
import { RestoreBanner } from './RestoreBanner';

// A scan renders the list. Stable props keep that render out of the header and the other rows.
const HEADER = (
  <>
    <NotSavedBanner />
    <RestoreBanner />
    <DismissedScansBanner />
    <RejectedScansSummary />
  </>
);

function renderEntryRow(entry: Entry): ReactElement {
  return <EntryRow entry={entry} />;
}

export function EntryList(): ReactElement {
  const { t } = useLocalizer();
  const getNewestEntries = useFocusedSelector(selectNewestEntriesGetter);
  const [newestEntry] = getNewestEntries(1);
  const [newestRejectedScan] = useAppSelector(selectRejectedScans);
  return (
    <RecordList
      getRows={getNewestEntries}
      getKey={entry => entry.id}
      renderRow={renderEntryRow}
      scrollResetKey={`${newestEntry?.id} ${newestRejectedScan?.id}`}
      header={HEADER}
      emptyState={<EmptyState message={t('inventory.screen.emptyList')} />}
    />
  );
}
