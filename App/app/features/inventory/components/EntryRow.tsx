import { memo, type ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';

import { formatNumber } from '@shelftally/data/format/numbers';
import { formatLocation } from '@shelftally/data/locations/locationKey';
import type { Entry } from '@shelftally/data/schema';

import { RecordRow } from '@app/components';
import { formatTime } from '@app/format/dates';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useAppSelector } from '@app/redux/hooks';

import { describeEntry } from '../describeEntry';
import { selectCatalog } from '../selectors';

/** An entry in a list. Tapping it opens Edit. */
export const EntryRow = memo(function EntryRow({
  entry,
}: {
  entry: Entry;
}): ReactElement {
  const navigation = useNavigation();
  const { name, isUnknown } = describeEntry(
    entry,
    useAppSelector(selectCatalog),
    useLocalizer(),
  );
  return (
    <RecordRow
      title={name ?? entry.code}
      titleColor={isUnknown ? 'amber' : 'text'}
      isTitleCode={name === null}
      code={name === null ? undefined : entry.code}
      detail={formatLocation(entry)}
      figure={formatNumber(entry.quantity)}
      figureDetail={formatTime(entry.createdAt)}
      onPress={() => navigation.navigate('EditEntry', { entry })}
    />
  );
});
