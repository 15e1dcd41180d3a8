import { type ReactElement, useState } from 'react';

import { createMessage } from '@shelftally/data/i18n/message';

import {
  ActionRow,
  NoticeBanner,
  RowGroup,
  ScreenLayout,
  TextFieldRow,
  ValueRow,
} from '@app/components';
import { DeletionChoiceGroup } from '@app/features/crew/components/DeletionChoiceGroup';
import { queueFinalUpload } from '@app/features/crew/sync/sendChanges';
import {
  selectEntryCount,
  selectExportStatus,
} from '@app/features/inventory/selectors';
import { deleteInventory } from '@app/features/inventory/thunks';
import { announceNotice } from '@app/features/notices/thunks';
import { selectIsPaired } from '@app/features/pairing/selectors';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import type { ScreenProps } from '@app/navigation/routes';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';

const CONFIRMATION_WORD = 'DELETE';

export function DeleteInventoryScreen({
  navigation,
}: ScreenProps<'DeleteInventory'>): ReactElement {
  const { t } = useLocalizer();
  const dispatch = useAppDispatch();
  const entryCount = useAppSelector(selectEntryCount);
  const exportStatus = useAppSelector(selectExportStatus);
  const [confirmation, setConfirmation] = useState('');
  const isPaired = useAppSelector(selectIsPaired);
  const [isKept, setIsKept] = useState<boolean | null>(null);
  const needsChoice = isPaired && entryCount > 0;
  const isExported = exportStatus === 'current';

  async function confirmDeletion(): Promise<void> {
    if (isPaired && !(await dispatch(queueFinalUpload(isKept ?? true)))) return;
    navigation.goBack();
    if (await dispatch(deleteInventory())) {
      dispatch(
        announceNotice({
          level: 'info',
          messages: [
            createMessage('exporting.delete.deleted', { count: entryCount }),
          ],
        }),
      );
    }
  }

  return (
    <ScreenLayout title={t('common.delete')} onBack={navigation.goBack}>
      {entryCount > 0 && (
        <NoticeBanner
          level={isExported ? 'success' : 'attention'}
          title={t(`exporting.delete.exportStatuses.${exportStatus}`)}
          message={
            isExported ? undefined : t('exporting.delete.completeExports')
          }
        />
      )}
      {needsChoice && (
        <DeletionChoiceGroup isKept={isKept} onChange={setIsKept} />
      )}
      <RowGroup footer={t('exporting.delete.help')}>
        <ValueRow
          label={t('exporting.delete.currentInventory')}
          value={t('common.entryCount', { count: entryCount })}
        />
        <TextFieldRow
          label={t('exporting.delete.confirmation', {
            word: CONFIRMATION_WORD,
          })}
          placeholder={t('exporting.delete.confirmationHint')}
          autoCapitalize="characters"
          value={confirmation}
          onChangeText={setConfirmation}
        />
        <ActionRow
          isDestructive
          label={t('exporting.delete.confirm')}
          isDisabled={
            confirmation.trim() !== CONFIRMATION_WORD ||
            (needsChoice && isKept === null)
          }
          onPress={confirmDeletion}
        />
      </RowGroup>
    </ScreenLayout>
  );
}
