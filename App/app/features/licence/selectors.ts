import type { RootState } from '@app/redux/store';

export function selectDeviceId(state: RootState): string {
  return state.deviceId;
}

/** A licence that was copied from another device does not count. */
export function selectIsUnlocked(state: RootState): boolean {
  const { record } = state.licence;
  return record?.state === 'unlocked' && record.deviceId === state.deviceId;
}
