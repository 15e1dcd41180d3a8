import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';

import { formatLocation } from '@shelftally/data/locations/locationKey';
import type { Entry } from '@shelftally/data/schema';
import type { UnpricedItem } from '@shelftally/data/totals/unpricedItems';

import { RecordRow } from '@app/components';
import { describeEntry } from '@app/features/inventory/describeEntry';
import { selectCatalog } from '@app/features/inventory/selectors';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useAppSelector } from '@app/redux/hooks';

export function UnpricedItemRow({
  row,
}: {
  row: UnpricedItem<Entry>;
}): ReactElement {
  const localizer = useLocalizer();
  const { t, formatNumber } = localizer;
  const navigation = useNavigation();
  const { firstEntry: entry, locationKeys, previousItem, nextItem } = row;
  const { name, isUnknown } = describeEntry(
    entry,
    useAppSelector(selectCatalog),
    localizer,
  );
  const location = formatLocation(entry);
  const lines = [
    locationKeys.size > 1
      ? t('totals.unpriced.moreSections', {
          location,
          count: locationKeys.size - 1,
        })
      : location,
    previousItem &&
      t('totals.unpriced.previousItem', {
        description: previousItem.description,
      }),
    nextItem &&
      t('totals.unpriced.nextItem', { description: nextItem.description }),
  ];
  return (
    <RecordRow
      title={name ?? entry.code}
      titleColor={isUnknown ? 'amber' : 'text'}
      isTitleCode={name === null}
      code={name === null ? undefined : entry.code}
      detail={lines.filter(Boolean).join('\n')}
      figure={formatNumber(row.quantity)}
      onPress={() =>
        navigation.navigate('EditEntry', { entry, isPricing: true })
      }
    />
  );
}
