import { selectIsSliceSaved } from '@app/redux/commitStatusSlice';
import type { RootState } from '@app/redux/store';

export function selectDeviceId(state: RootState): string {
  return state.deviceId;
}

/** False for a licence whose `deviceId` is another device's. */
export function selectIsUnlocked(state: RootState): boolean {
  const { record } = state.licence;
  return record?.state === 'unlocked' && record.deviceId === state.deviceId;
}

export function selectUnlockedAt(state: RootState): number | undefined {
  return selectIsUnlocked(state) ? state.licence.record?.unlockedAt : undefined;
}

export function selectIsLicenceSaved(state: RootState): boolean {
  return selectIsSliceSaved(state, 'licence');
}
