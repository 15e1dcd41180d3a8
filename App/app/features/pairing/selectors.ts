import type { RootState } from '@app/redux/store';

import {
  type InventoryUpload,
  listFinalUploads,
  type Membership,
} from './slice';

/** Null unless the device is paired with a combiner's visit. */
export function selectMembership(state: RootState): Membership | null {
  return state.pairing.membership;
}

export function selectIsPaired(state: RootState): boolean {
  return state.pairing.membership !== null;
}

export function selectDeviceName(state: RootState): string {
  return state.pairing.deviceName;
}

/** The final uploads that the paired visit has not confirmed, oldest first. */
export function selectFinalUploads({ pairing }: RootState): InventoryUpload[] {
  return listFinalUploads(pairing).filter(
    upload => upload.visitId === pairing.membership?.visitId,
  );
}
