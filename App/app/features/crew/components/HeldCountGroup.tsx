import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';

import { ChoiceRow, RowGroup, ValueRow } from '@app/components';
import {
  selectEntryCount,
  selectNewestEntry,
  selectVisitId,
} from '@app/features/inventory/selectors';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useAppSelector } from '@app/redux/hooks';

interface Props {
  isCountAdded: boolean;
  onChange: (isCountAdded: boolean) => void;
}

/** Asks whether the entries that the device holds belong to the visit that it pairs with. */
export function HeldCountGroup({
  isCountAdded,
  onChange,
}: Props): ReactElement | null {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const count = useAppSelector(selectEntryCount);
  const newestEntry = useAppSelector(selectNewestEntry);
  const wasSent = useAppSelector(selectVisitId) !== null;
  if (!newestEntry) return null;
  return (
    <RowGroup
      header={t('crew.join.heldCount.header')}
      footer={
        wasSent
          ? t('crew.join.heldCount.sentFooter')
          : t('crew.join.heldCount.footer')
      }
    >
      <ValueRow
        label={t('common.entryCount', { count })}
        detail={t('crew.join.heldCount.lastEntry', {
          time: newestEntry.createdAt,
        })}
      />
      <ChoiceRow
        role="checkbox"
        label={t('crew.join.heldCount.keep')}
        isSelected={isCountAdded}
        onPress={() => onChange(!isCountAdded)}
      />
      <ValueRow
        label={t('crew.join.heldCount.delete')}
        labelColor="red"
        onPress={() => navigation.navigate('DeleteInventory')}
      />
    </RowGroup>
  );
}
