import { useState } from 'react';

import type { Message } from '@shelftally/data/i18n/message';
import { decodeSchemaMessage } from '@shelftally/data/i18n/schemaMessages';
import {
  type ReportSettings,
  reportSettingsSchema,
} from '@shelftally/data/reports/reportSettings';

import { useAppDispatch, useAppSelector } from '@app/redux/hooks';

import { selectReportSettings } from '../selectors';
import { saveReportSettings } from '../thunks';

export interface ReportForm {
  values: ReportSettings;
  changeValue<Name extends keyof ReportSettings>(
    name: Name,
    value: ReportSettings[Name],
  ): void;
  /** Null until `validateForm` has failed. */
  getError(name: keyof ReportSettings): Message | null;
  validateForm(): boolean;
}

/** Saves each valid value as it is typed, so that leaving the step loses nothing. */
export function useReportForm(): ReportForm {
  const dispatch = useAppDispatch();
  const savedValues = useAppSelector(selectReportSettings);
  const [values, setValues] = useState(savedValues);
  const [areErrorsShown, setAreErrorsShown] = useState(false);
  const { shape } = reportSettingsSchema;

  return {
    values,
    changeValue(name, value) {
      setValues({ ...values, [name]: value });
      const { success, data } = shape[name].safeParse(value);
      if (success) {
        dispatch(saveReportSettings({ ...savedValues, [name]: data }));
      }
    },
    getError(name) {
      const { error } = shape[name].safeParse(values[name]);
      return error && areErrorsShown ? decodeSchemaMessage(error) : null;
    },
    validateForm() {
      const { success } = reportSettingsSchema.safeParse(values);
      setAreErrorsShown(!success);
      return success;
    },
  };
}
