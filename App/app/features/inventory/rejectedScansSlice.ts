import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { migrateRejectedScan } from '@shelftally/data/counting/migrateRejectedScan';
import {
  type RejectedScan,
  rejectedScanSchema,
} from '@shelftally/data/counting/rejectedScan';
import {
  appendRow,
  ENTRIES_PER_PAGE,
  freezePages,
  type Pages,
  splitIntoPages,
} from '@shelftally/data/pages';

import type { SliceFormat } from '@app/redux/persistence/storageFormat';

import { addEntry } from './slice';

const fieldsSchema = z.object({
  /** The rows are hidden, and can be brought back until the next entry or rejected scan. */
  isDismissed: z.boolean().default(false),
});

export const rejectedScansFormat: SliceFormat = {
  fieldsSchema,
  migrateRow: migrateRejectedScan,
  isValidRow: row => rejectedScanSchema.safeParse(row).success,
};

interface RejectedScansState extends z.infer<typeof fieldsSchema> {
  /** Oldest first. */
  pages: Pages<RejectedScan>;
}

const initialState: RejectedScansState = { isDismissed: false, pages: [] };

export const rejectedScansSlice = createSlice({
  name: 'rejectedScans',
  initialState,
  reducers: {
    addRejectedScan: (state, action: PayloadAction<RejectedScan>) => ({
      isDismissed: false,
      pages: appendRow(
        state.isDismissed ? [] : original(state).pages,
        action.payload,
        ENTRIES_PER_PAGE,
      ),
    }),

    removeRejectedScans: (state, { payload: ids }: PayloadAction<string[]>) => {
      const removedIds = new Set(ids);
      const isKept = (scan: RejectedScan): boolean => !removedIds.has(scan.id);
      const pages = original(state).pages.map(page =>
        page.every(isKept) ? page : page.filter(isKept),
      );
      return { isDismissed: state.isDismissed, pages: freezePages(pages) };
    },

    replaceRejectedScans: (_state, action: PayloadAction<RejectedScan[]>) => ({
      isDismissed: false,
      pages: splitIntoPages(action.payload, ENTRIES_PER_PAGE),
    }),

    setRejectedScansDismissed: (state, action: PayloadAction<boolean>) => {
      state.isDismissed = action.payload;
    },
  },
  extraReducers: builder => {
    builder.addCase(addEntry, state =>
      state.isDismissed ? initialState : undefined,
    );
  },
});

export const {
  addRejectedScan,
  removeRejectedScans,
  replaceRejectedScans,
  setRejectedScansDismissed,
} = rejectedScansSlice.actions;
