import { type ReactElement, useCallback, useEffect } from 'react';

import { formatEntryCount } from '@shelftally/data/format/counts';

import {
  ActionRow,
  ModalLayout,
  NoticeBanner,
  ProgressRow,
  RowGroup,
  ValueRow,
} from '@app/components';
import { selectEntryCount } from '@app/features/inventory/selectors';
import { useWakeLock } from '@app/hooks/useWakeLock';
import { useJob } from '@app/jobs/useJob';
import type { ScreenProps } from '@app/navigation/routes';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';

import { describeSendResult } from '../describeSendResult';
import { selectUploadTarget } from '../selectors';
import { sendInventory, type SendResult } from '../thunks';

export function SendInventoryScreen({
  navigation,
}: ScreenProps<'SendInventory'>): ReactElement {
  const dispatch = useAppDispatch();
  const target = useAppSelector(selectUploadTarget);
  const entryCount = useAppSelector(selectEntryCount);
  const { isRunning, progress, result, startJob } = useJob<SendResult>();
  useWakeLock();

  const startUpload = useCallback(
    () => startJob(options => dispatch(sendInventory(options))),
    [dispatch, startJob],
  );
  useEffect(startUpload, [startUpload]);

  const isFinished = !isRunning && result !== undefined;
  return (
    <ModalLayout
      title="Send over Wi-Fi"
      onCancel={isFinished ? undefined : navigation.goBack}
      confirmAction={
        isFinished ? { label: 'Done', onPress: navigation.goBack } : undefined
      }
    >
      {isFinished && <NoticeBanner {...describeSendResult(result)} />}
      <RowGroup footer="The entries stay on this phone.">
        {!isFinished && (
          <ProgressRow
            label={entryCount > 0 ? 'Sending…' : 'Testing the connection…'}
            progress={progress}
          />
        )}
        <ValueRow label="Computer" value={target?.address ?? 'Not set'} />
        <ValueRow label="Count" value={formatEntryCount(entryCount)} />
        {isFinished && result.status !== 'delivered' && (
          <ActionRow label="Try again" onPress={startUpload} />
        )}
      </RowGroup>
    </ModalLayout>
  );
}
