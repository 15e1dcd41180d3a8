import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { migrateMasterItem } from '@shelftally/data/item-master/migrateMasterItem';
import {
  EMPTY_ITEM_MASTER,
  type ItemMaster,
  masterMetadataSchema,
} from '@shelftally/data/schema';

import { isMasterItem } from '@app/redux/persistence/rowPredicates';
import type { SliceFormat } from '@app/redux/persistence/storageFormat';

export const itemMasterFormat: SliceFormat = {
  fieldsSchema: z.object({
    metadata: masterMetadataSchema.nullable().default(null),
  }),
  migrateRow: migrateMasterItem,
  isValidRow: isMasterItem,
  isReplaceable: true,
};

export const itemMasterSlice = createSlice({
  name: 'itemMaster',
  initialState: EMPTY_ITEM_MASTER,
  reducers: {
    replaceItemMaster: (_state, action: PayloadAction<ItemMaster>) =>
      action.payload,
  },
});

export const { replaceItemMaster } = itemMasterSlice.actions;
