import { type ReactNode, useState } from 'react';

import { formatCount } from '@shelftally/data/format/counts';

import type { DeviceRow } from '../../../review/devices';
import { formatTime } from '../../format';
import { DeviceNameForm } from './DeviceNameForm';
import { ExclusionButton } from './ExclusionButton';
import { UploadItem } from './UploadItem';

export function DeviceItem({ device }: { device: DeviceRow }): ReactNode {
  const [isRenaming, setIsRenaming] = useState(false);
  const { deviceId, name, status, uploads } = device;
  const title = {
    accepted: name,
    pending: 'New phone',
    ignored: 'Excluded phone',
  }[status];
  const currentUploads = uploads.filter(row => row.status !== 'replaced');
  const replacedUploads = uploads.filter(row => row.status === 'replaced');
  return (
    <article className="device" aria-label={name}>
      <div className="row">
        <div className="grow">
          <h3>{title}</h3>
          <div className="detail">
            {deviceId} · last upload {formatTime(device.lastExportedAt)}
          </div>
        </div>
        {status === 'pending' && (
          <DeviceNameForm
            deviceId={deviceId}
            initialName=""
            submitLabel="Accept"
          >
            <ExclusionButton
              ids={uploads.map(upload => upload.id)}
              isExcluded={false}
              subject={`phone ${deviceId}`}
            />
          </DeviceNameForm>
        )}
        {status === 'accepted' && !isRenaming && (
          <button
            aria-label={`Rename ${name}`}
            onClick={() => setIsRenaming(true)}
          >
            Rename
          </button>
        )}
        {isRenaming && (
          <DeviceNameForm
            deviceId={deviceId}
            initialName={name}
            submitLabel="Save"
            onSaved={() => setIsRenaming(false)}
          >
            <button type="button" onClick={() => setIsRenaming(false)}>
              Cancel
            </button>
          </DeviceNameForm>
        )}
      </div>
      {currentUploads.map(upload => (
        <UploadItem key={upload.id} upload={upload} />
      ))}
      {replacedUploads.length > 0 && (
        <details>
          <summary>
            {formatCount(replacedUploads.length, 'earlier upload')}
          </summary>
          {replacedUploads.map(upload => (
            <UploadItem key={upload.id} upload={upload} />
          ))}
        </details>
      )}
    </article>
  );
}
