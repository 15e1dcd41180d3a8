import type { ReactElement } from 'react';

import {
  formatLocation,
  getLocationKey,
} from '@shelftally/data/locations/locationKey';

import {
  EmptyState,
  GroupHeader,
  RecordList,
  RecordRow,
  ScreenLayout,
} from '@app/components';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import type { ScreenProps } from '@app/navigation/routes';
import { useFocusedSelector } from '@app/redux/hooks';

import { ItemCountSummary } from '../components/ItemCountSummary';
import { ItemDetails } from '../components/ItemDetails';
import { selectItemLocations } from '../selectors';

export function ItemScreen({
  navigation,
  route,
}: ScreenProps<'Item'>): ReactElement {
  const { t, formatNumber } = useLocalizer();
  const itemLocations = useFocusedSelector(state =>
    selectItemLocations(state, route.params.itemCode),
  );
  return (
    <ScreenLayout
      hasList
      title={t('totals.item.title')}
      onBack={navigation.goBack}
    >
      {itemLocations ? (
        <RecordList
          getRows={limit => itemLocations.locations.slice(0, limit)}
          getKey={getLocationKey}
          renderRow={({ entryCount, countedQuantity, ...location }) => (
            <RecordRow
              title={formatLocation(location)}
              detail={t('common.entryCount', { count: entryCount })}
              figure={formatNumber(countedQuantity)}
              figureDetail={itemLocations.item.unit}
              onPress={() => navigation.navigate('Section', location)}
            />
          )}
          header={
            <>
              <ItemDetails item={itemLocations.item} />
              <ItemCountSummary itemLocations={itemLocations} />
              {itemLocations.entryCount > 0 && (
                <GroupHeader title={t('totals.item.countedIn')} />
              )}
            </>
          }
          emptyState={<EmptyState message={t('totals.item.notCounted')} />}
        />
      ) : (
        <EmptyState message={t('totals.item.missing')} />
      )}
    </ScreenLayout>
  );
}
