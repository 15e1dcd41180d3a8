import type { ReactNode } from 'react';

import { BlockersBanner } from '../../components/BlockersBanner';
import { PagedList } from '../../components/PagedList';
import { RowGroup } from '../../components/RowGroup';
import { StoreTotal } from '../../components/StoreTotal';
import { DamagedFilesGroup } from './DamagedFilesGroup';
import { DeviceItem } from './DeviceItem';
import { ReceiveGroup } from './ReceiveGroup';

export function DevicesScreen(): ReactNode {
  return (
    <>
      <BlockersBanner />
      <StoreTotal />
      <DamagedFilesGroup />
      <ReceiveGroup />
      <RowGroup title="Received">
        <PagedList
          name="devices"
          limit={50}
          emptyText="No counts yet. A phone appears here as soon as it sends."
        >
          {devices =>
            devices.map(device => (
              <DeviceItem key={device.deviceId} device={device} />
            ))
          }
        </PagedList>
      </RowGroup>
    </>
  );
}
