import { z } from 'zod';

import { languageChoiceSchema } from '../i18n/languages';
import { encodeSchemaMessage } from '../i18n/schemaMessages';

export const PAPER_SIZES = ['a4', 'letter'] as const;
export type PaperSize = (typeof PAPER_SIZES)[number];

/** What the report's full list is valued at. With `none` there is no list. */
export const LIST_BASES = ['none', 'cost', 'retail'] as const;

export const REPORT_TEXT_FIELDS = [
  'storeName',
  'companyName',
  'valuationDate',
] as const;

const MAX_NAME_LENGTH = 200;

// The regions for which Unicode CLDR specifies US-Letter.
const LETTER_REGION_TAG = /-(BZ|CA|CL|CO|CR|GT|MX|NI|PA|PH|PR|SV|US|VE)\b/;

const nameSchema = z
  .string()
  .trim()
  .max(MAX_NAME_LENGTH, {
    error: encodeSchemaMessage('report.settings.nameTooLong', {
      limit: MAX_NAME_LENGTH,
    }),
  });

export const reportSettingsSchema = z.object({
  storeName: nameSchema.default(''),
  companyName: nameSchema.default(''),
  /** YYYY-MM-DD, or empty for the day of the newest entry. */
  valuationDate: z
    .string()
    .trim()
    .refine(text => text === '' || z.iso.date().safeParse(text).success, {
      error: encodeSchemaMessage('report.settings.invalidDate'),
    })
    .default(''),
  /** Null until the user chooses one; see `getPaperSize`. */
  paperSize: z.enum(PAPER_SIZES).nullable().default(null),
  listBasis: z.enum(LIST_BASES).default('none'),
  /** Null for the language of the screen. */
  language: languageChoiceSchema,
});
export type ReportSettings = z.infer<typeof reportSettingsSchema>;

/** Returns the chosen size, else that of the BCP 47 `regionTag`, such as `en-US`. */
export function getPaperSize(
  { paperSize }: ReportSettings,
  regionTag: string,
): PaperSize {
  return paperSize ?? (LETTER_REGION_TAG.test(regionTag) ? 'letter' : 'a4');
}
