import type { ReactNode } from 'react';

import { BlockersBanner } from '../../components/BlockersBanner';
import { PagedList } from '../../components/PagedList';
import { RowGroup } from '../../components/RowGroup';
import { stopRepeatedClick } from '../../components/stopRepeatedClick';
import { StoreTotal } from '../../components/StoreTotal';
import { useLocalizer } from '../../LocalizerContext';
import { useRoute } from '../../useRoute';
import { DamagedFilesGroup } from './DamagedFilesGroup';
import { DeviceItem } from './DeviceItem';
import { FailedSavesGroup } from './FailedSavesGroup';
import { PairedDevicesGroup } from './PairedDevicesGroup';
import { PairingGroup, PairingPrintout } from './PairingGroup';
import { QuestionsGroup } from './QuestionsGroup';
import { ReceiveGroup } from './ReceiveGroup';

export function DevicesScreen(): ReactNode {
  const { t } = useLocalizer();
  if (useRoute().parameters.has('print')) return <PairingPrintout />;
  return (
    <div onClickCapture={stopRepeatedClick}>
      <BlockersBanner />
      <StoreTotal />
      <FailedSavesGroup />
      <QuestionsGroup />
      <DamagedFilesGroup />
      <PairingGroup />
      <PairedDevicesGroup />
      <ReceiveGroup />
      <RowGroup title={t('combinerDevices.phones.title')}>
        <PagedList
          name="devices"
          limit={50}
          emptyText={t('combinerDevices.phones.empty')}
        >
          {devices =>
            devices.map(device => (
              <DeviceItem key={device.deviceId} device={device} />
            ))
          }
        </PagedList>
      </RowGroup>
    </div>
  );
}
