import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import {
  DEFAULT_SETTINGS,
  type Settings,
  settingsSchema,
} from '@shelftally/data/schema';

import type { SliceFormat } from '@app/redux/persistence/storageFormat';

// redux-persist copies each slice's root object on every flush. One level
// down, `values` keeps its reference, so a scan does not invalidate selectors.
const fieldsSchema = z.object({
  values: settingsSchema.default(DEFAULT_SETTINGS),
});

export const settingsFormat: SliceFormat = { fieldsSchema };

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: fieldsSchema.parse({}),
  reducers: {
    mergeSettings: (state, action: PayloadAction<Partial<Settings>>) => {
      Object.assign(state.values, action.payload);
    },
  },
});

export const { mergeSettings } = settingsSlice.actions;
