import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import {
  EXPORT_FORMATS,
  EXPORT_MODES,
} from '@shelftally/data/exports/exportOptions';
import { reportSettingsSchema } from '@shelftally/data/reports/reportSettings';

import type { SliceFormat } from '@app/redux/persistence/storageFormat';

const choicesSchema = z.object({
  output: z
    .enum([...EXPORT_FORMATS, 'workbook', 'report', 'filledExport', 'codeList'])
    .default('csv'),
  mode: z.enum(EXPORT_MODES).default('detailed'),
  /** Between the two columns of the code list. */
  separator: z.string().default(','),
});
export type ExportChoices = z.infer<typeof choicesSchema>;
export type ExportOutput = ExportChoices['output'];

const reportSchema = z.object({
  settings: reportSettingsSchema.prefault({}),
  /** Identifies the count that the store's name and the date were typed for. */
  oldestEntryId: z.string().nullable().default(null),
});

const fieldsSchema = z.object({
  choices: choicesSchema.prefault({}),
  report: reportSchema.prefault({}),
});

export const exportOptionsFormat: SliceFormat = { fieldsSchema };

export const exportOptionsSlice = createSlice({
  name: 'exportOptions',
  initialState: fieldsSchema.parse({}),
  reducers: {
    mergeExportChoices: (
      state,
      action: PayloadAction<Partial<ExportChoices>>,
    ) => {
      Object.assign(state.choices, action.payload);
    },
    setReport: (state, action: PayloadAction<z.infer<typeof reportSchema>>) => {
      state.report = action.payload;
    },
  },
});

export const { mergeExportChoices, setReport } = exportOptionsSlice.actions;
