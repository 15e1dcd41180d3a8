import type { ReactElement } from 'react';

import { createMessage } from '@shelftally/data/i18n/message';

import { CodeRow, TextButton } from '@app/components';
import { announceNotice } from '@app/features/notices/thunks';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';
import { useServices } from '@app/services/ServicesContext';

import { selectDeviceId } from '../selectors';

export function DeviceIdRow(): ReactElement {
  const { t } = useLocalizer();
  const dispatch = useAppDispatch();
  const { clipboardWriter } = useServices();
  const deviceId = useAppSelector(selectDeviceId);

  function copyDeviceId(): void {
    clipboardWriter.copyText(deviceId);
    dispatch(
      announceNotice({
        level: 'info',
        messages: [createMessage('licence.deviceId.copied')],
      }),
    );
  }

  return (
    <CodeRow
      label={t('licence.deviceId.label')}
      code={deviceId}
      button={
        <TextButton label={t('licence.deviceId.copy')} onPress={copyDeviceId} />
      }
    />
  );
}
