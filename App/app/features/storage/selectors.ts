import type { RootState } from '@app/redux/store';

/** False when the slice's last write failed. */
export function selectIsSliceSaved(
  state: RootState,
  sliceName: string,
): boolean {
  return !state.storage.unsavedSliceNames.includes(sliceName);
}

export function selectHasUnsavedSlices(state: RootState): boolean {
  return state.storage.unsavedSliceNames.length > 0;
}
