import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import {
  DEFAULT_SETTINGS,
  type Settings,
  settingsSchema,
} from '@shelftally/data/schema';

import type { SliceFormat } from '@app/redux/persistence/storageFormat';

// redux-persist adds a field to the slice's root object, and copies that object.
// One level down, `values` keeps its reference until a setting changes.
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
