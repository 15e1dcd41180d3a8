import { sortNaturally } from '@shelftally/data/locations/sortNaturally';

import { getLastReceivedAt } from '../combining/deviceCounts';
import { getDeviceName, getReview } from '../review/review';
import type { CountStore } from '../storage/CountStore';
import type { PairedDevice } from './crewSchema';

export interface PairedDeviceRow {
  deviceId: string;
  name: string;
  /** `unsent` is a counting device that last reported unsent changes. */
  status: PairedDevice['status'] | 'unsent';
  lastHeardAt: number;
}

export function listPairedDeviceRows({
  state,
  heartbeats,
}: CountStore): PairedDeviceRow[] {
  const rows = state.manifest.crew.pairedDevices.map(
    ({ deviceId, status, lastHeardAt }): PairedDeviceRow => {
      const heartbeat = heartbeats.get(deviceId);
      return {
        deviceId,
        name: getDeviceName(getReview(state), deviceId),
        status:
          status === 'counting' && heartbeat?.progress === 'unsent'
            ? 'unsent'
            : status,
        lastHeardAt:
          heartbeat?.receivedAt ??
          Math.max(lastHeardAt, getLastReceivedAt(state.counts, deviceId)),
      };
    },
  );
  return sortNaturally(rows, row => row.name);
}
