import { type ReactNode, useState } from 'react';

import type { DeviceRow } from '../../../review/devices';
import { useLocalizer } from '../../LocalizerContext';
import { DeviceNameForm } from './DeviceNameForm';
import { ExclusionButton } from './ExclusionButton';
import { UploadItem } from './UploadItem';

export function DeviceItem({ device }: { device: DeviceRow }): ReactNode {
  const { t } = useLocalizer();
  const [isRenaming, setIsRenaming] = useState(false);
  const { deviceId, name, status, uploads } = device;
  const hasName = name !== deviceId;
  const title = {
    accepted: name,
    pending: t('combinerDevices.phones.newPhone'),
    excluded: hasName ? name : t('combinerDevices.phones.excludedPhone'),
  }[status];
  const exclusionButton = (
    <ExclusionButton
      kind="device"
      id={deviceId}
      name={name}
      isExcluded={status === 'excluded'}
    />
  );
  return (
    <article className="device" aria-label={name}>
      <div className="row">
        <div className="grow">
          <h3>{title}</h3>
          <div className="detail">
            {t('combinerDevices.phones.lastUpload', {
              deviceId,
              receivedAt: device.lastReceivedAt,
            })}
          </div>
        </div>
        {status === 'pending' && (
          <DeviceNameForm
            deviceId={deviceId}
            initialName={hasName ? name : ''}
            submitLabel={t('combinerDevices.phones.accept')}
          >
            {exclusionButton}
          </DeviceNameForm>
        )}
        {status === 'accepted' && !isRenaming && (
          <button
            aria-label={t('combinerDevices.phones.renameLabel', { name })}
            onClick={() => setIsRenaming(true)}
          >
            {t('combinerDevices.phones.rename')}
          </button>
        )}
        {status !== 'pending' && !isRenaming && exclusionButton}
        {isRenaming && (
          <DeviceNameForm
            deviceId={deviceId}
            initialName={name}
            submitLabel={t('common.save')}
            autoFocus
            onSaved={() => setIsRenaming(false)}
          >
            <button type="button" onClick={() => setIsRenaming(false)}>
              {t('common.cancel')}
            </button>
          </DeviceNameForm>
        )}
      </div>
      {uploads.map((upload, index) => (
        <UploadItem
          key={upload.countId + upload.mode}
          upload={upload}
          canExclude={
            status === 'accepted' &&
            upload.countId !== uploads[index - 1]?.countId
          }
        />
      ))}
    </article>
  );
}
