import { z } from 'zod';

import { cleanText } from '@shelftally/data/codes/cleanText';
import {
  describeQuantityError,
  parseQuantity,
} from '@shelftally/data/counting/quantity';
import { parsePricingForm } from '@shelftally/data/entry-editing/pricingForm';
import { createMessage } from '@shelftally/data/i18n/message';
import { InputError } from '@shelftally/data/InputError';
import { formatLocation } from '@shelftally/data/locations/locationKey';
import { validateLocationName } from '@shelftally/data/locations/locationName';
import {
  type Location,
  locationSchema,
  MAX_QUANTITY,
} from '@shelftally/data/schema';
import { createPriceError } from '@shelftally/data/valuation/parseTypedFigure';

import { listUndecidedConflicts } from '../combining/combineUploads';
import type { Review } from '../review/review';
import type {
  EntryAdjustment,
  PriceAdjustment,
  SectionAdjustment,
} from '../visit/adjustmentSchema';
import { FormError } from '../visit/FormError';
import { createLogFields, reasonSchema } from './adjustmentLog';
import {
  type AdjustedDeviceSection,
  findAppliedAdjustment,
  isApplied,
  listCurrentAdjustments,
} from './applyAdjustments';
import { digestRecords, isSameEntry, isSameSection } from './findTarget';
import { createSectionTarget } from './sectionAdjustment';

/** Identifies one device's count of a section, as `getDeviceSectionId` does. */
const requestSchema = z.object({
  deviceSectionId: z.string(),
  reason: reasonSchema,
});

export const entryRequestSchema = requestSchema.extend({
  /** The entry as the page shows it. */
  entry: z.object({
    code: z.string(),
    createdAt: z.int(),
    quantity: z.number(),
  }),
  /** Null removes the entry. */
  quantity: z.string().nullable(),
  groupingSeparator: z.string().default(','),
});

export const sectionRequestSchema = requestSchema.extend({
  /** The `digestRecords` of the entries that the page shows. */
  digest: z.string(),
  /** Null removes the entries. */
  newLocation: locationSchema.nullable(),
});

export const priceRequestSchema = z.object({
  code: z.string(),
  description: z.string(),
  price: z.string(),
  department: z.string(),
  decimalSeparator: z.string().default('.'),
  reason: reasonSchema,
});

/** Stays the same while the device adds entries to the section. */
export function getDeviceSectionId({
  original,
}: AdjustedDeviceSection): string {
  const { area, section, rows } = original;
  return JSON.stringify([original.deviceId, area, section, rows[0]?.createdAt]);
}

export function createEntryAdjustment(
  review: Review,
  request: z.infer<typeof entryRequestSchema>,
): EntryAdjustment {
  const { entry } = request;
  const deviceSection = findDeviceSection(review, request.deviceSectionId);
  const { original, rows, adjustments } = deviceSection;
  if (
    !rows.some(
      record =>
        isSameEntry(record, entry) && record.quantity === entry.quantity,
    )
  ) {
    throw createOutdatedError();
  }
  const newQuantity =
    request.quantity === null
      ? null
      : readQuantity(request.quantity, request.groupingSeparator);
  if (newQuantity === entry.quantity) {
    throw new FormError({
      quantity: createMessage('combinerReview.adjustments.errors.sameQuantity'),
    });
  }

  const appliedAdjustment = findAppliedAdjustment(
    review.count,
    deviceSection,
    entry,
  );
  const unappliedAdjustment = adjustments.find(
    adjustment =>
      adjustment.kind === 'entry' &&
      isSameEntry(adjustment.target, entry) &&
      !isApplied(review.count, adjustment),
  );
  const { area, section } = original;
  return {
    ...createLogFields(
      request.reason,
      appliedAdjustment ?? unappliedAdjustment,
    ),
    kind: 'entry',
    target: appliedAdjustment?.target ?? {
      ...entry,
      deviceId: original.deviceId,
      area,
      section,
    },
    newQuantity,
  };
}

export function createSectionAdjustment(
  review: Review,
  request: z.infer<typeof sectionRequestSchema>,
): SectionAdjustment {
  const deviceSection = findDeviceSection(review, request.deviceSectionId);
  if (
    !request.newLocation &&
    digestRecords(deviceSection.rows) !== request.digest
  ) {
    throw createOutdatedError();
  }
  // The discarded count would stay out of the total, although it may be the section's only one.
  const hasDiscardedSide = review.count.conflicts.some(
    ({ sides, keptSides }) =>
      keptSides.length < sides.length &&
      keptSides.some(side => side === deviceSection.original),
  );
  if (hasDiscardedSide) {
    throw new InputError(
      createMessage('combinerReview.adjustments.errors.otherCountLeftOut'),
    );
  }
  return {
    ...createLogFields(
      request.reason,
      deviceSection.adjustments.find(({ kind }) => kind === 'section'),
    ),
    kind: 'section',
    target: createSectionTarget(deviceSection.original),
    newLocation:
      request.newLocation &&
      readNewLocation(review, deviceSection, request.newLocation),
    isMerged: false,
  };
}

export function createPriceAdjustment(
  { visit, catalog }: Review,
  {
    code,
    decimalSeparator,
    reason,
    ...form
  }: z.infer<typeof priceRequestSchema>,
): PriceAdjustment {
  const format = {
    decimalSeparator,
    currencyDecimals: catalog.currencyDecimals,
    allowDecimalQuantities: true,
  };
  const { addedItem, errors } = parsePricingForm(form, code, catalog, format);
  if (!addedItem) throw new FormError(errors);
  const { unitPrice } = addedItem;
  if (unitPrice === undefined) {
    throw new FormError({ price: createPriceError(format) });
  }

  const replacedAdjustment = listCurrentAdjustments(visit.adjustments).find(
    adjustment =>
      adjustment.kind === 'price' && adjustment.item.code === addedItem.code,
  );
  return {
    ...createLogFields(reason, replacedAdjustment),
    kind: 'price',
    item: { ...addedItem, unitPrice },
  };
}

function findDeviceSection(
  { count }: Review,
  id: string,
): AdjustedDeviceSection {
  const match = count.deviceSections.find(
    deviceSection => getDeviceSectionId(deviceSection) === id,
  );
  if (!match) throw createOutdatedError();
  return match;
}

function createOutdatedError(): InputError {
  return new InputError(
    createMessage('combinerReview.adjustments.errors.outdated'),
  );
}

function readQuantity(text: string, groupingSeparator: string): number {
  const result = parseQuantity(text, {
    minQty: 0,
    maxQty: MAX_QUANTITY,
    allowDecimalQuantities: true,
    groupingSeparator,
  });
  if ('error' in result) {
    throw new FormError({ quantity: describeQuantityError(result.error) });
  }
  return result.quantity;
}

function readNewLocation(
  { count }: Review,
  renamedCount: AdjustedDeviceSection,
  typedLocation: Location,
): Location {
  const location = {
    area: cleanText(typedLocation.area),
    section: cleanText(typedLocation.section),
  };
  const errors = {
    area: validateLocationName('area', location.area),
    section: validateLocationName('section', location.section),
  };
  if (errors.area || errors.section) throw new FormError(errors);
  if (formatLocation(location) === formatLocation(renamedCount)) {
    throw new FormError({
      section: createMessage('combinerReview.adjustments.errors.sameName'),
    });
  }
  const isCounted = [
    ...count.deviceSections,
    ...listUndecidedConflicts(count),
  ].some(other => other !== renamedCount && isSameSection(other, location));
  if (isCounted) {
    throw new FormError({
      section: createMessage(
        'combinerReview.adjustments.errors.alreadyCounted',
        { section: formatLocation(location) },
      ),
    });
  }
  return location;
}
