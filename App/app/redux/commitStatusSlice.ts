import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RootState } from './store';

interface CommitStatusState {
  /** The slices whose last write failed. */
  unsavedSliceNames: string[];
}

const initialState: CommitStatusState = { unsavedSliceNames: [] };

export const commitStatusSlice = createSlice({
  name: 'commitStatus',
  initialState,
  reducers: {
    setSliceSaved: (
      state,
      action: PayloadAction<{ sliceName: string; isSaved: boolean }>,
    ) => {
      const { sliceName, isSaved } = action.payload;
      const otherNames = state.unsavedSliceNames.filter(
        name => name !== sliceName,
      );
      state.unsavedSliceNames = isSaved
        ? otherNames
        : [...otherNames, sliceName];
    },
  },
});

export const { setSliceSaved } = commitStatusSlice.actions;

/** False when the slice's last write failed. */
export function selectIsSliceSaved(
  state: RootState,
  sliceName: string,
): boolean {
  return !state.commitStatus.unsavedSliceNames.includes(sliceName);
}

export function selectHasUnsavedSlices(state: RootState): boolean {
  return state.commitStatus.unsavedSliceNames.length > 0;
}
