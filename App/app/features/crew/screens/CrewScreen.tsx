import type { ReactElement } from 'react';

import type { CrewFailure } from '@shelftally/data/pairing/CrewError';

import {
  ActionRow,
  DestructiveActionRow,
  EmptyState,
  NoticeBanner,
  ProgressRow,
  RowGroup,
  ScreenLayout,
  ValueRow,
} from '@app/components';
import {
  selectDeviceName,
  selectMembership,
} from '@app/features/pairing/selectors';
import type { Membership } from '@app/features/pairing/slice';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useJob } from '@app/jobs/useJob';
import type { ScreenProps } from '@app/navigation/routes';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';

import { JoinCrewGroup } from '../components/JoinCrewGroup';
import { describeCrewFailure } from '../describeSendResult';
import { useSyncStatus } from '../hooks/useSyncStatus';
import {
  finishCounting,
  leaveCrew,
  leaveCrewOffline,
} from '../membershipThunks';
import { selectProgress } from '../selectors';

export function CrewScreen({ navigation }: ScreenProps<'Crew'>): ReactElement {
  const { t } = useLocalizer();
  const membership = useAppSelector(selectMembership);
  return (
    <ScreenLayout title={t('crew.membership.title')} onBack={navigation.goBack}>
      {membership ? (
        <MembershipGroups membership={membership} />
      ) : (
        <EmptyState message={t('crew.membership.notJoined')} />
      )}
    </ScreenLayout>
  );
}

function MembershipGroups({
  membership: { visitName, lastFailure },
}: {
  membership: Membership;
}): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const dispatch = useAppDispatch();
  const deviceName = useAppSelector(selectDeviceName);
  const progress = useAppSelector(selectProgress);
  const status = useSyncStatus();
  const {
    isRunning: isLeaving,
    result: leaveFailure,
    startJob,
  } = useJob<CrewFailure | null>();
  const failure = leaveFailure ?? lastFailure;
  const isRemoved = lastFailure === 'removed';
  return (
    <>
      {failure && <NoticeBanner {...describeCrewFailure(failure, localizer)} />}
      <RowGroup
        footer={isRemoved ? undefined : t('crew.membership.statusFooter')}
      >
        <ValueRow label={t('crew.membership.visit')} value={visitName} />
        <ValueRow label={t('crew.join.name')} value={deviceName} />
        <ValueRow
          label={t('crew.membership.status')}
          value={status.text}
          valueColor={status.color}
        />
      </RowGroup>
      {isRemoved ? (
        <JoinCrewGroup />
      ) : (
        <RowGroup footer={t('crew.membership.finishFooter')}>
          <ActionRow
            label={t('crew.membership.finish')}
            isDisabled={progress === 'finished'}
            onPress={() => dispatch(finishCounting())}
          />
        </RowGroup>
      )}
      <RowGroup footer={t('crew.membership.leaveFooter')}>
        {isLeaving ? (
          <ProgressRow label={t('crew.send.sending')} />
        ) : (
          <DestructiveActionRow
            label={t('crew.membership.leave')}
            question={t('crew.membership.leaveQuestion', { visitName })}
            confirmLabel={t('crew.membership.leaveConfirm')}
            onConfirm={() => startJob(() => dispatch(leaveCrew()))}
          />
        )}
        {leaveFailure && !isLeaving && (
          <ActionRow
            isDestructive
            label={
              progress === 'unsent'
                ? t('crew.membership.leaveUnsent')
                : t('crew.membership.leaveAnyway')
            }
            onPress={() => startJob(() => dispatch(leaveCrewOffline()))}
          />
        )}
      </RowGroup>
    </>
  );
}
