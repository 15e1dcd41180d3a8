import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import {
  addColumnLayout,
  type ColumnLayout,
  columnLayoutSchema,
} from '@shelftally/data/item-master/import/columnLayouts';

import type { SliceFormat } from '@app/redux/persistence/storageFormat';

const columnLayoutsStateSchema = z.object({
  layouts: z.array(columnLayoutSchema).default([]),
});

export const columnLayoutsFormat: SliceFormat = {
  fieldsSchema: columnLayoutsStateSchema,
};

/** The columns chosen in earlier imports. They outlive the master and the count. */
export const columnLayoutsSlice = createSlice({
  name: 'columnLayouts',
  initialState: columnLayoutsStateSchema.parse({}),
  reducers: {
    rememberColumnLayout: (state, action: PayloadAction<ColumnLayout>) => {
      state.layouts = addColumnLayout(state.layouts, action.payload);
    },
  },
});

export const { rememberColumnLayout } = columnLayoutsSlice.actions;
