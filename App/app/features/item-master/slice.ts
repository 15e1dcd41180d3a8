import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import {
  EMPTY_ITEM_MASTER,
  type ItemMaster,
  masterMetadataSchema,
} from '@shelftally/data/schema';

export const itemMasterFieldsSchema = z.object({
  metadata: masterMetadataSchema.nullable().default(null),
});

export const itemMasterSlice = createSlice({
  name: 'itemMaster',
  initialState: EMPTY_ITEM_MASTER,
  reducers: {
    replaceItemMaster: (_state, action: PayloadAction<ItemMaster>) =>
      action.payload,
  },
});

export const { replaceItemMaster } = itemMasterSlice.actions;
