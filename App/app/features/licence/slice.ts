import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { type Licence, licenceSchema } from '@shelftally/data/schema';

import type { SliceFormat } from '@app/redux/persistence/storageFormat';

const fieldsSchema = z.object({
  record: licenceSchema.nullable().default(null),
});

export const licenceFormat: SliceFormat = { fieldsSchema };

export const licenceSlice = createSlice({
  name: 'licence',
  initialState: fieldsSchema.parse({}),
  reducers: {
    setLicence: (state, action: PayloadAction<Licence>) => {
      state.record = action.payload;
    },
  },
});

export const { setLicence } = licenceSlice.actions;
