import { z } from 'zod';

import { EXPORT_MODES } from '@shelftally/data/exports/exportOptions';
import { encodeSchemaMessage } from '@shelftally/data/i18n/schemaMessages';
import { MAX_QUANTITY } from '@shelftally/data/schema';
import {
  QUANTITY_DECIMALS,
  roundQuantity,
} from '@shelftally/data/valuation/money';

import { parseIsoTime } from './parseIsoTime';

const MAX_TEXT_LENGTH = 1000;
// The largest power of ten whose thousandths are a safe integer.
const MAX_SUMMARIZED_QUANTITY = 1e12;

const textSchema = z
  .string(encodeSchemaMessage('combinerDevices.rules.text'))
  .trim()
  .min(1, encodeSchemaMessage('combinerDevices.rules.notEmpty'))
  .max(
    MAX_TEXT_LENGTH,
    encodeSchemaMessage('combinerDevices.rules.maxLength', {
      limit: MAX_TEXT_LENGTH,
    }),
  );

// `getLocationKey` separates the area from the section with a line break.
const nameSchema = textSchema.regex(
  /^\P{Cc}*$/u,
  encodeSchemaMessage('combinerDevices.rules.noControlCharacters'),
);

const timestampSchema = z.iso
  .datetime({
    offset: true,
    error: encodeSchemaMessage('combinerDevices.rules.time'),
  })
  .transform(parseIsoTime);

function createQuantitySchema(limit: number): z.ZodNumber {
  return z
    .number(encodeSchemaMessage('combinerDevices.rules.number'))
    .min(0, encodeSchemaMessage('combinerDevices.rules.notNegative'))
    .max(
      limit,
      encodeSchemaMessage('combinerDevices.rules.maxValue', { limit }),
    )
    .refine(
      quantity => roundQuantity(quantity) === quantity,
      encodeSchemaMessage('combinerDevices.rules.maxDecimals', {
        limit: QUANTITY_DECIMALS,
      }),
    );
}

const RECORD_RULE = encodeSchemaMessage('combinerDevices.rules.entryFields');

// Without compilation, validation takes three times as long as JSON.parse.
export const RECORD_SCHEMAS = {
  detailed: z.compile(
    z.object(
      {
        area: nameSchema,
        section: nameSchema,
        code: textSchema,
        quantity: createQuantitySchema(MAX_QUANTITY),
        createdAt: timestampSchema,
      },
      RECORD_RULE,
    ),
  ),
  summarized: z.compile(
    z.object(
      {
        code: textSchema,
        quantity: createQuantitySchema(MAX_SUMMARIZED_QUANTITY),
        createdAt: timestampSchema,
      },
      RECORD_RULE,
    ),
  ),
};

export const exportSchema = z.object(
  {
    deviceId: nameSchema,
    exportedAt: timestampSchema,
    mode: z.enum(
      EXPORT_MODES,
      encodeSchemaMessage('combinerDevices.rules.mode'),
    ),
    entries: z.array(
      z.unknown(),
      encodeSchemaMessage('combinerDevices.rules.list'),
    ),
  },
  encodeSchemaMessage('combinerDevices.rules.exportFields'),
);
