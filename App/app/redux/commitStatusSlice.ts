import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface StorageState {
  /** The slices whose last write failed. */
  unsavedSliceNames: string[];
}

const initialState: StorageState = { unsavedSliceNames: [] };

export const storageSlice = createSlice({
  name: 'storage',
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

export const { setSliceSaved } = storageSlice.actions;
