import type { ReactNode } from 'react';

import { useOverview } from '../../api/queries';
import { RowGroup } from '../../components/RowGroup';
import { ValueRow } from '../../components/ValueRow';
import { useLocalizer } from '../../LocalizerContext';
import { AddFilesRow } from './AddFilesRow';

export function ReceiveGroup(): ReactNode {
  const { t } = useLocalizer();
  const { uploadAddress, lastConnectionTest } = useOverview();
  const { hosts, port } = uploadAddress;
  return (
    <RowGroup
      title={t('combinerDevices.receive.title')}
      footer={t('combinerDevices.receive.footer')}
    >
      <ValueRow label={t('combinerDevices.receive.host')}>
        {hosts.length > 0 ? (
          <div className="address number">
            {hosts.map(host => (
              <div key={host}>{host}</div>
            ))}
          </div>
        ) : (
          <span className="warning">
            {t('combinerDevices.receive.noNetwork')}
          </span>
        )}
      </ValueRow>
      <ValueRow label={t('combinerDevices.receive.port')}>
        <span className="address">{port}</span>
      </ValueRow>
      {lastConnectionTest && (
        <ValueRow label={t('combinerDevices.receive.lastConnectionTest')}>
          <span className="secondary">
            {t('combinerDevices.receive.connectionTest', lastConnectionTest)}
          </span>
        </ValueRow>
      )}
      <AddFilesRow />
    </RowGroup>
  );
}
