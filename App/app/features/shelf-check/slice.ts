import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import {
  INITIAL_SHELF_CHECK_STATE,
  type ShelfCheckState,
} from '@shelftally/data/shelf-check/handleShelfCheckLine';

/** Not persisted: the results last until the app closes. */
export const shelfCheckSlice = createSlice({
  name: 'shelfCheck',
  initialState: INITIAL_SHELF_CHECK_STATE,
  reducers: {
    setShelfCheckState: (_state, action: PayloadAction<ShelfCheckState>) =>
      action.payload,
    clearPendingProduct: state => {
      state.pendingProductCode = null;
    },
  },
});

export const { clearPendingProduct, setShelfCheckState } =
  shelfCheckSlice.actions;
