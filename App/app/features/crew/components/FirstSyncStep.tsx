import { type ReactElement, useEffect } from 'react';

import type { CrewFailure } from '@shelftally/data/pairing/CrewError';

import {
  ModalLayout,
  NoticeBanner,
  ProgressRow,
  RowGroup,
  ValueRow,
} from '@app/components';
import { selectItemCount } from '@app/features/item-master/selectors';
import { selectMembership } from '@app/features/pairing/selectors';
import { useWakeLock } from '@app/hooks/useWakeLock';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useJob } from '@app/jobs/useJob';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';

import { syncWithCombiner } from '../sync/syncWithCombiner';

/** Shows the sync that follows pairing. Closing it does not stop the sync. */
export function FirstSyncStep({
  onDone,
}: {
  onDone: () => void;
}): ReactElement {
  const { t } = useLocalizer();
  const dispatch = useAppDispatch();
  const membership = useAppSelector(selectMembership);
  const itemCount = useAppSelector(selectItemCount);
  const { progress, result: failure, startJob } = useJob<CrewFailure | null>();
  useWakeLock();
  useEffect(
    () =>
      startJob(({ onProgress }) =>
        dispatch(syncWithCombiner({ uploadPolicy: 'ifChanged', onProgress })),
      ),
    [dispatch, startJob],
  );

  const title = t('crew.join.joined', {
    visitName: membership?.visitName ?? '',
  });
  const hasSetup = Boolean(membership?.setupVersion);
  return (
    <ModalLayout
      title={t('crew.join.title')}
      confirmAction={{
        label: t('common.done'),
        isDisabled: !hasSetup && !failure,
        onPress: onDone,
      }}
    >
      {hasSetup && (
        <NoticeBanner
          level="success"
          title={title}
          message={t('crew.join.joinedDetail')}
        />
      )}
      {!hasSetup && failure && (
        <NoticeBanner
          level="attention"
          title={title}
          message={t('crew.join.setupPending')}
        />
      )}
      <RowGroup>
        {hasSetup ? (
          <ValueRow
            label={t('itemMaster.title')}
            value={t('common.itemCount', { count: itemCount })}
          />
        ) : (
          <ProgressRow label={t('crew.join.joining')} progress={progress} />
        )}
      </RowGroup>
    </ModalLayout>
  );
}
