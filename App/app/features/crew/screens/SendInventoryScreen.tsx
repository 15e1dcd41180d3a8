import { type ReactElement, useCallback, useEffect } from 'react';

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
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useJob } from '@app/jobs/useJob';
import type { ScreenProps } from '@app/navigation/routes';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';

import { describeSendResult } from '../describeSendResult';
import { selectUploadTarget } from '../selectors';
import { sendInventory, type SendResult } from '../thunks';

export function SendInventoryScreen({
  navigation,
}: ScreenProps<'SendInventory'>): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const dispatch = useAppDispatch();
  const target = useAppSelector(selectUploadTarget);
  const entryCount = useAppSelector(selectEntryCount);
  const { isRunning, progress, result, startJob } = useJob<SendResult>();
  useWakeLock();

  const startUpload = useCallback(
    (approvedVisitId?: string) =>
      startJob(options => dispatch(sendInventory(options, approvedVisitId))),
    [dispatch, startJob],
  );
  useEffect(() => startUpload(), [startUpload]);

  const isFinished = !isRunning && result !== undefined;
  const isSettled = isFinished && result.status !== 'otherVisit';
  return (
    <ModalLayout
      title={t('crew.send.title')}
      onCancel={isSettled ? undefined : navigation.goBack}
      confirmAction={
        isSettled
          ? { label: t('common.done'), onPress: navigation.goBack }
          : undefined
      }
    >
      {isFinished && (
        <NoticeBanner {...describeSendResult(result, localizer)} />
      )}
      <RowGroup footer={t('crew.send.footer')}>
        {!isFinished && (
          <ProgressRow
            label={
              entryCount > 0 ? t('crew.send.sending') : t('crew.send.testing')
            }
            // Android counts each byte twice, so it reports 1 when half is sent.
            progress={
              progress !== undefined && progress < 1 ? progress : undefined
            }
          />
        )}
        <ValueRow
          label={t('crew.send.computer')}
          value={target?.address ?? t('crew.send.notSet')}
        />
        <ValueRow
          label={t('crew.send.count')}
          value={t('common.entryCount', { count: entryCount })}
        />
        {isFinished && result.status === 'otherVisit' && (
          <ActionRow
            label={t('crew.send.sendAnyway')}
            isDestructive
            onPress={() => startUpload(result.visitId)}
          />
        )}
        {isSettled && result.status !== 'delivered' && (
          <ActionRow
            label={t('common.tryAgain')}
            onPress={() => startUpload()}
          />
        )}
      </RowGroup>
    </ModalLayout>
  );
}
