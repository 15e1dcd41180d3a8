import type { ReactNode } from 'react';

import { useOverview } from '../../api/queries';
import { RowGroup } from '../../components/RowGroup';
import { ValueRow } from '../../components/ValueRow';
import { formatTime } from '../../format';
import { AddFilesRow } from './AddFilesRow';

export function ReceiveGroup(): ReactNode {
  const { uploadAddress, lastConnectionTest } = useOverview();
  const { hosts, port } = uploadAddress;
  return (
    <RowGroup
      title="Receive counts"
      footer="Enter the host and port in each phone's Settings, then tap Send over Wi-Fi. Sending again never doubles a count."
    >
      <ValueRow label="Host">
        {hosts.length > 0 ? (
          <span className="address">{hosts.join(' or ')}</span>
        ) : (
          <span className="warning">Join the same Wi-Fi as the phones</span>
        )}
      </ValueRow>
      <ValueRow label="Port">
        <span className="address">{port}</span>
      </ValueRow>
      {lastConnectionTest && (
        <ValueRow label="Last connection test">
          <span className="secondary">
            {lastConnectionTest.deviceId} ·{' '}
            {formatTime(lastConnectionTest.receivedAt)}
          </span>
        </ValueRow>
      )}
      <AddFilesRow />
    </RowGroup>
  );
}
