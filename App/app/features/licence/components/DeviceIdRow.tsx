import type { ReactElement } from 'react';

import { CodeRow, TextButton } from '@app/components';
import { announceNotice } from '@app/features/notices/thunks';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';
import { useServices } from '@app/services/ServicesContext';

import { selectDeviceId } from '../selectors';

export function DeviceIdRow(): ReactElement {
  const dispatch = useAppDispatch();
  const { clipboardWriter } = useServices();
  const deviceId = useAppSelector(selectDeviceId);

  function copyDeviceId(): void {
    clipboardWriter.copyText(deviceId);
    dispatch(announceNotice({ level: 'info', messages: ['Device ID copied'] }));
  }

  return (
    <CodeRow
      label="Device ID"
      code={deviceId}
      button={<TextButton label="Copy" onPress={copyDeviceId} />}
    />
  );
}
