import { z } from 'zod';

import { createMessage, type Message } from '../i18n/message';
import { locationSchema } from '../schema';
import { getExamplePrice } from '../valuation/money';
import { PRICE_ERROR_CAUSES } from './keyedPrice';
import { describeQuantityError, quantityErrorSchema } from './quantity';

/** Why an input is missing from the count. */
const reasonSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.enum([
      'codesDoNotMatch',
      'interrupted',
      'joinedPriceLine',
      'lengthNotAllowed',
      'missingEnter',
      'newCountUnanswered',
      'noEnterSuffix',
      'noLastItem',
      'noLocation',
      'noPriceDepartment',
      'noQuantity',
      'notConfirmed',
      'otherScreen',
      'quantityExpected',
      'quantityOrCodeUnanswered',
      'scanningPaused',
      'strayQuantity',
      'unlikelyCode',
    ]),
  }),
  z.object({ kind: z.literal('invalidQuantity'), error: quantityErrorSchema }),
  z.object({
    kind: z.literal('invalidPrice'),
    cause: z.enum(PRICE_ERROR_CAUSES),
    currencyDecimals: z.int(),
  }),
  z.object({
    kind: z.enum(['locationChanged', 'productInLocationField']),
    field: locationSchema.keyof(),
  }),
]);
export type RejectionReason = z.infer<typeof reasonSchema>;

/** What the count lacks because of a rejected input. */
const subjectSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('item'), code: z.string() }),
  /** `code` is the item that the quantity followed, when that is known. */
  z.object({ kind: z.literal('quantity'), code: z.string().nullable() }),
  /** `unitPrice` is the `Price` that was probably meant. */
  z.object({ kind: z.literal('priceLine'), unitPrice: z.int().nullable() }),
]);
export type RejectionSubject = z.infer<typeof subjectSchema>;

/** A row of the Not counted list. */
export const rejectedScanSchema = locationSchema.extend({
  id: z.string(),
  /** The line as it arrived. */
  text: z.string(),
  subject: subjectSchema,
  reason: reasonSchema,
  createdAt: z.int(),
});
export type RejectedScan = z.infer<typeof rejectedScanSchema>;
export type RejectedInput = Pick<RejectedScan, 'text' | 'subject' | 'reason'>;

export function describeRejectionReason(reason: RejectionReason): Message {
  switch (reason.kind) {
    case 'invalidQuantity':
      return describeQuantityError(reason.error);
    case 'invalidPrice':
      return createMessage(`inventory.priceErrors.${reason.cause}`, {
        example: getExamplePrice(reason.currencyDecimals),
      });
    case 'locationChanged':
      return createMessage(`locations.${reason.field}.changedFirst`);
    case 'productInLocationField':
      return createMessage(`locations.${reason.field}.productScanned`);
    default:
      return createMessage(`inventory.rejections.${reason.kind}`);
  }
}
