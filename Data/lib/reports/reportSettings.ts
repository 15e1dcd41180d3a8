import { z } from 'zod';

import { languageChoiceSchema } from '../i18n/languages';
import { findRegionCode } from '../i18n/regionCode';
import { encodeSchemaMessage } from '../i18n/schemaMessages';

export const PAPER_SIZES = ['a4', 'letter'] as const;
export type PaperSize = (typeof PAPER_SIZES)[number];

/** In points. */
export const PAPER_DIMENSIONS = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
};

/** The valuation basis of the report's full list. With `none` there is no list. */
export const LIST_BASES = ['none', 'cost', 'retail'] as const;

export const REPORT_TEXT_FIELDS = [
  'storeName',
  'companyName',
  'valuationDate',
] as const;

const MAX_NAME_LENGTH = 200;

// The regions for which Unicode CLDR specifies US-Letter.
const LETTER_REGION_CODE = /BZ|CA|CL|CO|CR|GT|MX|NI|PA|PH|PR|SV|US|VE/;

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
  const regionCode = findRegionCode(regionTag) ?? '';
  return paperSize ?? (LETTER_REGION_CODE.test(regionCode) ? 'letter' : 'a4');
}
