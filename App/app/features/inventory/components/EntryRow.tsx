import { memo, type ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';

import { formatLocation } from '@shelftally/data/locations/locationKey';
import type { Entry } from '@shelftally/data/schema';
import { valueEntry } from '@shelftally/data/valuation/valueEntry';

import { RecordRow } from '@app/components';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useAppSelector } from '@app/redux/hooks';

import { describeEntry, formatQuantity } from '../describeEntry';
import { selectCatalog } from '../selectors';

interface Props {
  entry: Entry;
  /** Shows the price and amount in place of the location and time. */
  isPriced?: boolean;
}

/** An entry in a list. Tapping it opens Edit. */
export const EntryRow = memo(function EntryRow({
  entry,
  isPriced,
}: Props): ReactElement {
  const navigation = useNavigation();
  const catalog = useAppSelector(selectCatalog);
  const localizer = useLocalizer();
  const { t, formatAmount, formatTime } = localizer;
  const { name, isUnknown, unit, unitPrice } = describeEntry(
    entry,
    catalog,
    localizer,
  );
  const [detail, figureDetail] = isPriced
    ? [
        unitPrice === null
          ? undefined
          : t('inventory.entry.unitPrice', { price: unitPrice }),
        formatAmount(valueEntry(catalog, entry).retailAmount),
      ]
    : [formatLocation(entry), formatTime(entry.createdAt)];
  return (
    <RecordRow
      title={name ?? entry.code}
      titleColor={isUnknown ? 'amber' : 'text'}
      isTitleCode={name === null}
      code={name === null ? undefined : entry.code}
      detail={detail}
      figure={formatQuantity(entry.quantity, unit, localizer)}
      figureDetail={figureDetail}
      onPress={() => navigation.navigate('EditEntry', { entry })}
    />
  );
});

export function renderEntryRow(entry: Entry): ReactElement {
  return <EntryRow entry={entry} />;
}
