import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Message } from '@shelftally/data/i18n/message';

export interface Notice {
  level: 'info' | 'attention' | 'error';
  messages: Message[];
}

interface NoticesState {
  latestNotice: Notice | null;
  isToastHidden: boolean;
}

const initialState: NoticesState = { latestNotice: null, isToastHidden: false };

export const noticesSlice = createSlice({
  name: 'notices',
  initialState,
  reducers: {
    showNotice: (state, action: PayloadAction<Notice>) => {
      state.latestNotice = action.payload;
    },

    dismissNotice: state => {
      state.latestNotice = null;
    },

    dismissErrorNotice: state => {
      if (state.latestNotice?.level === 'error') state.latestNotice = null;
    },

    setToastHidden: (state, action: PayloadAction<boolean>) => {
      state.isToastHidden = action.payload;
    },
  },
});

export const { dismissErrorNotice, dismissNotice, setToastHidden, showNotice } =
  noticesSlice.actions;
