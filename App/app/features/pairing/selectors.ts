import type { PairingGrant } from '@shelftally/data/pairing/pairingApi';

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

/** That of the membership, or of one whose end the combiner does not know. */
export function selectGrant({ pairing }: RootState): PairingGrant | null {
  return pairing.membership ?? pairing.unrevokedGrant;
}

/** The final uploads that the grant's visit has not confirmed, oldest first. */
export function selectFinalUploads(state: RootState): InventoryUpload[] {
  return listFinalUploads(state.pairing).filter(
    upload => upload.visitId === selectGrant(state)?.visitId,
  );
}
