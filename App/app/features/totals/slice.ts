import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import {
  type SectionReference,
  sectionReferenceSchema,
} from '@shelftally/data/schema';

export const referencesFieldsSchema = z.object({
  sections: z.array(sectionReferenceSchema).default([]),
});

export const referencesSlice = createSlice({
  name: 'references',
  initialState: referencesFieldsSchema.parse({}),
  reducers: {
    replaceReferences: (state, action: PayloadAction<SectionReference[]>) => {
      state.sections = action.payload;
    },
  },
});

export const { replaceReferences } = referencesSlice.actions;
