import { z } from 'zod';

import { createMessage, type DisplayText } from '../i18n/message';
import type { RowUpdate } from './planStockUpdate';

const questionNameSchema = z.enum([
  'encoding',
  'sheet',
  'codeColumn',
  'quantityColumn',
  'location',
  'storeColumn',
  'store',
  'currentPrices',
  'separator',
  'decimalSeparator',
]);
export type PosQuestionName = z.infer<typeof questionNameSchema>;

export const posSelectionsSchema = z.partialRecord(
  questionNameSchema,
  z.string(),
);
export type PosSelections = z.infer<typeof posSelectionsSchema>;

export interface PosOption {
  value: string;
  label: DisplayText;
  /** An excerpt of the file that shows what the option means. */
  sample?: string;
}

export interface PosQuestion {
  name: PosQuestionName;
  options: PosOption[];
  /** The `value` of the chosen option; null while the question is open. */
  selectedValue: string | null;
}

/** Collects the questions that a file raises, each with the user's selection so far. */
export interface Questionnaire {
  questions: PosQuestion[];
  /** Returns the selected value, or null when it is none of `options`. */
  addQuestion(name: PosQuestionName, options: PosOption[]): string | null;
}

export function createQuestionnaire(selections: PosSelections): Questionnaire {
  const questions: PosQuestion[] = [];
  return {
    questions,
    addQuestion(name, options) {
      const selectedValue =
        options.find(option => option.value === selections[name])?.value ??
        null;
      questions.push({ name, options, selectedValue });
      return selectedValue;
    },
  };
}

/** Asks only when a quantity has a fraction: a POS that expects `12,5` can read `12.5` as 125. */
export function askDecimalSeparator(
  questionnaire: Questionnaire,
  rowUpdates: RowUpdate<unknown>[],
): string | null {
  if (rowUpdates.every(({ quantity }) => Number.isInteger(quantity))) {
    return '.';
  }
  return questionnaire.addQuestion('decimalSeparator', [
    { value: '.', label: createMessage('posFile.decimalSeparators.point') },
    { value: ',', label: createMessage('posFile.decimalSeparators.comma') },
  ]);
}
