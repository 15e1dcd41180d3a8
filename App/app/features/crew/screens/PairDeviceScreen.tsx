import { type ReactElement, useState } from 'react';

import type { CrewFailure } from '@shelftally/data/pairing/CrewError';

import {
  ActionRow,
  ModalLayout,
  NoticeBanner,
  ProgressRow,
  RowGroup,
  TextFieldRow,
} from '@app/components';
import { selectEntryCount } from '@app/features/inventory/selectors';
import { selectIsUnlocked } from '@app/features/licence/selectors';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useJob } from '@app/jobs/useJob';
import type { ScreenProps } from '@app/navigation/routes';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';

import { FirstSyncStep } from '../components/FirstSyncStep';
import { HeldCountGroup } from '../components/HeldCountGroup';
import { ReplacedSetupGroup } from '../components/ReplacedSetupGroup';
import { describeCrewFailure } from '../describeSendResult';
import { usePairingForm } from '../hooks/usePairingForm';
import { pairDevice } from '../membershipThunks';

export function PairDeviceScreen({
  navigation,
  route,
}: ScreenProps<'PairDevice'>): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const dispatch = useAppDispatch();
  const isUnlocked = useAppSelector(selectIsUnlocked);
  const hasEntries = useAppSelector(selectEntryCount) > 0;
  const { getFieldProps, validateForm } = usePairingForm(
    route.params?.pairingCode,
  );
  const [isCountAdded, setIsCountAdded] = useState(false);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [isPaired, setIsPaired] = useState(false);
  const { isRunning, result: failure, startJob } = useJob<CrewFailure | null>();
  const isCountUndecided = hasEntries && !isCountAdded;

  function submitForm(): void {
    setWasSubmitted(true);
    const input = validateForm();
    if (!input || isCountUndecided) return;
    startJob(async ({ signal }) => {
      const pairingFailure = await dispatch(pairDevice(input, signal));
      setIsPaired(pairingFailure === null);
      return pairingFailure;
    });
  }

  if (isPaired) return <FirstSyncStep onDone={navigation.goBack} />;
  if (!isUnlocked) {
    return (
      <ModalLayout title={t('crew.join.title')} onCancel={navigation.goBack}>
        <NoticeBanner level="attention" title={t('crew.join.needsUnlock')} />
        <RowGroup>
          <ActionRow
            label={t('crew.join.unlock')}
            onPress={() => navigation.navigate('Unlock')}
          />
        </RowGroup>
      </ModalLayout>
    );
  }
  return (
    <ModalLayout
      title={t('crew.join.title')}
      onCancel={navigation.goBack}
      confirmAction={{
        label: t('crew.join.confirm'),
        isDisabled: isRunning,
        isDestructive: true,
        onPress: submitForm,
      }}
    >
      {isRunning && (
        <RowGroup>
          <ProgressRow label={t('crew.join.joining')} />
        </RowGroup>
      )}
      {failure && !isRunning && (
        <NoticeBanner {...describeCrewFailure(failure, localizer)} />
      )}
      {wasSubmitted && isCountUndecided && (
        <NoticeBanner
          level="attention"
          title={t('crew.join.heldCount.unanswered')}
        />
      )}
      <RowGroup footer={t('crew.join.fieldsFooter')}>
        <TextFieldRow
          label={t('crew.join.name')}
          placeholder={t('inventory.screen.required')}
          autoCapitalize="words"
          {...getFieldProps('name')}
        />
        <TextFieldRow
          label={t('crew.join.host')}
          placeholder={t('settings.wifi.hostPlaceholder')}
          keyboardType="url"
          {...getFieldProps('address')}
        />
        <TextFieldRow
          label={t('crew.join.pin')}
          placeholder={t('inventory.screen.required')}
          keyboardType="number-pad"
          {...getFieldProps('pin')}
        />
      </RowGroup>
      <HeldCountGroup isCountAdded={isCountAdded} onChange={setIsCountAdded} />
      <ReplacedSetupGroup />
    </ModalLayout>
  );
}
