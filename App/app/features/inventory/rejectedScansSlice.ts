import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import {
  appendRow,
  ENTRIES_PER_PAGE,
  type Pages,
} from '@shelftally/data/pages';
import type { RejectedScan } from '@shelftally/data/schema';

import type { SliceFormat } from '@app/redux/persistence/storageFormat';

export const rejectedScansFormat: SliceFormat = { fieldsSchema: z.object({}) };

interface RejectedScansState {
  /** Oldest first. */
  pages: Pages<RejectedScan>;
}

const initialState: RejectedScansState = { pages: [] };

export const rejectedScansSlice = createSlice({
  name: 'rejectedScans',
  initialState,
  reducers: {
    addRejectedScan: (state, action: PayloadAction<RejectedScan>) => ({
      pages: appendRow(original(state).pages, action.payload, ENTRIES_PER_PAGE),
    }),
    clearRejectedScans: () => initialState,
  },
});

export const { addRejectedScan, clearRejectedScans } =
  rejectedScansSlice.actions;
