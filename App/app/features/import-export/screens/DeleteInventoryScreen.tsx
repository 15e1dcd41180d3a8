import { type ReactElement, useState } from 'react';

import { formatEntryCount } from '@shelftally/data/format/counts';

import {
  ActionRow,
  NoticeBanner,
  RowGroup,
  ScreenLayout,
  TextFieldRow,
  ValueRow,
} from '@app/components';
import {
  type ExportStatus,
  selectEntryCount,
  selectExportStatus,
} from '@app/features/inventory/selectors';
import { deleteInventory } from '@app/features/inventory/thunks';
import { announceNotice } from '@app/features/notices/thunks';
import type { ScreenProps } from '@app/navigation/routes';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';

const CONFIRMATION_WORD = 'DELETE';

const EXPORT_STATUS_TITLES: Record<ExportStatus, string> = {
  never: 'This count has not been exported or sent in full',
  outdated: 'The count has changed since it was last exported or sent in full',
  current: 'This count has been exported or sent in full',
};

export function DeleteInventoryScreen({
  navigation,
}: ScreenProps<'DeleteInventory'>): ReactElement {
  const dispatch = useAppDispatch();
  const entryCount = useAppSelector(selectEntryCount);
  const exportStatus = useAppSelector(selectExportStatus);
  const [confirmation, setConfirmation] = useState('');

  async function confirmDeletion(): Promise<void> {
    navigation.goBack();
    if (await dispatch(deleteInventory())) {
      dispatch(
        announceNotice({
          level: 'info',
          messages: [`Deleted ${formatEntryCount(entryCount)}`],
        }),
      );
    }
  }

  return (
    <ScreenLayout title="Delete" onBack={navigation.goBack}>
      {entryCount > 0 && (
        <NoticeBanner
          level={exportStatus === 'current' ? 'success' : 'attention'}
          title={EXPORT_STATUS_TITLES[exportStatus]}
        />
      )}
      <RowGroup footer="Deleting cannot be undone. It also clears the Not counted list and the outside company's figures. The item master and settings are kept.">
        <ValueRow
          label="Current inventory"
          value={formatEntryCount(entryCount)}
        />
        <TextFieldRow
          label={`Type ${CONFIRMATION_WORD}`}
          placeholder="to confirm"
          autoCapitalize="characters"
          value={confirmation}
          onChangeText={setConfirmation}
        />
        <ActionRow
          isDestructive
          label="Delete all entries"
          isDisabled={confirmation.trim() !== CONFIRMATION_WORD}
          onPress={confirmDeletion}
        />
      </RowGroup>
    </ScreenLayout>
  );
}
