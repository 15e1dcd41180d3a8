import { type ReactNode, useState } from 'react';

import type { PairedDeviceRow } from '../../../pairing/pairedDeviceRows';
import { putChange, useOverview } from '../../api/queries';
import { EmptyState } from '../../components/EmptyState';
import { FormDialog } from '../../components/FormDialog';
import { RowGroup } from '../../components/RowGroup';
import { useForm } from '../../components/useForm';
import { useLocalizer } from '../../LocalizerContext';

export function PairedDevicesGroup(): ReactNode {
  const { t } = useLocalizer();
  const { pairedDevices } = useOverview();
  const [removedDevice, setRemovedDevice] = useState<PairedDeviceRow | null>(
    null,
  );
  return (
    <RowGroup
      title={t('combinerDevices.pairedPhones.title')}
      footer={t('combinerDevices.pairedPhones.footer')}
    >
      {pairedDevices.length === 0 && (
        <EmptyState>{t('combinerDevices.pairedPhones.empty')}</EmptyState>
      )}
      {pairedDevices.map(device => (
        <div
          key={device.deviceId}
          className="row"
          role="group"
          aria-label={device.name}
        >
          <div className="grow">
            <h3>{device.name}</h3>
            <div className="detail">
              {t('combinerDevices.pairedPhones.lastHeard', {
                time: device.lastHeardAt,
              })}
            </div>
          </div>
          <span className="secondary">
            {t(`combinerDevices.pairedPhones.states.${device.status}`)}
          </span>
          {device.status !== 'left' && device.status !== 'removed' && (
            <button
              className="error"
              aria-label={t('combinerDevices.pairedPhones.removeLabel', {
                name: device.name,
              })}
              onClick={() => setRemovedDevice(device)}
            >
              {t('common.remove')}
            </button>
          )}
        </div>
      ))}
      {removedDevice && (
        <RemovalDialog
          device={removedDevice}
          onClose={() => setRemovedDevice(null)}
        />
      )}
    </RowGroup>
  );
}

function RemovalDialog({
  device: { deviceId, name },
  onClose,
}: {
  device: PairedDeviceRow;
  onClose: () => void;
}): ReactNode {
  const { t } = useLocalizer();
  const form = useForm({}, onClose);
  return (
    <FormDialog
      title={t('combinerDevices.pairedPhones.removeTitle', { name })}
      form={form}
      destructiveAction={{
        label: t('combinerDevices.pairedPhones.removeConfirm'),
        sendRequest: () => putChange('device-removals', { deviceId }),
      }}
    >
      <div className="row">
        {t('combinerDevices.pairedPhones.removeDetail')}
      </div>
    </FormDialog>
  );
}
