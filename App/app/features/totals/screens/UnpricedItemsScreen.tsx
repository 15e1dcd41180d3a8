import type { ReactElement } from 'react';

import {
  EmptyState,
  NoticeBanner,
  RecordList,
  ScreenLayout,
} from '@app/components';
import { NotSavedBanner } from '@app/features/notices/components/NotSavedBanner';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import type { ScreenProps } from '@app/navigation/routes';
import { useFocusedSelector } from '@app/redux/hooks';

import { UnpricedItemRow } from '../components/UnpricedItemRow';
import { selectUnpricedItems } from '../selectors';

export function UnpricedItemsScreen({
  navigation,
}: ScreenProps<'UnpricedItems'>): ReactElement {
  const { t } = useLocalizer();
  const rows = useFocusedSelector(selectUnpricedItems);
  return (
    <ScreenLayout
      hasList
      title={t('totals.unpriced.title')}
      onBack={navigation.goBack}
    >
      <RecordList
        getRows={limit => rows.slice(0, limit)}
        getKey={row => row.firstEntry.id}
        renderRow={row => <UnpricedItemRow row={row} />}
        header={
          <>
            <NotSavedBanner />
            {rows.length > 0 && (
              <NoticeBanner level="info" title={t('totals.unpriced.help')} />
            )}
          </>
        }
        emptyState={<EmptyState message={t('totals.unpriced.empty')} />}
      />
    </ScreenLayout>
  );
}
