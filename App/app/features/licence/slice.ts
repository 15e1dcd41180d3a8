import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { type Licence, licenceSchema } from '@shelftally/data/schema';

export const licenceFieldsSchema = z.object({
  record: licenceSchema.nullable().default(null),
});

export const licenceSlice = createSlice({
  name: 'licence',
  initialState: licenceFieldsSchema.parse({}),
  reducers: {
    setLicence: (state, action: PayloadAction<Licence>) => {
      state.record = action.payload;
    },
  },
});

export const { setLicence } = licenceSlice.actions;
