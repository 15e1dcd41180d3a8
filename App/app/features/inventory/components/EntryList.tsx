import type { ReactElement } from 'react';

import { EmptyState, RecordList } from '@app/components';
import { NotSavedBanner } from '@app/features/notices/components/NotSavedBanner';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useAppSelector, useFocusedSelector } from '@app/redux/hooks';

import { selectNewestEntriesGetter, selectRejectedScans } from '../selectors';
import { DismissedScansBanner } from './DismissedScansBanner';
import { EntryRow } from './EntryRow';
import { RejectedScansSummary } from './RejectedScansSummary';
import { RestoreBanner } from './RestoreBanner';

export function EntryList(): ReactElement {
  const { t } = useLocalizer();
  const getNewestEntries = useFocusedSelector(selectNewestEntriesGetter);
  const [newestEntry] = getNewestEntries(1);
  const [newestRejectedScan] = useAppSelector(selectRejectedScans);
  return (
    <RecordList
      getRows={getNewestEntries}
      getKey={entry => entry.id}
      renderRow={entry => <EntryRow entry={entry} />}
      scrollResetKey={`${newestEntry?.id} ${newestRejectedScan?.id}`}
      header={
        <>
          <NotSavedBanner />
          <RestoreBanner />
          <DismissedScansBanner />
          <RejectedScansSummary />
        </>
      }
      emptyState={<EmptyState message={t('inventory.screen.emptyList')} />}
    />
  );
}
