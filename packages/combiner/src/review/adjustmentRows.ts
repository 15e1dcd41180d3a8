import { getPricingKind } from '@shelftally/data/entry-editing/pricingForm';
import {
  createMessage,
  type DisplayText,
  type Message,
} from '@shelftally/data/i18n/message';
import { formatLocation } from '@shelftally/data/locations/locationKey';
import type { Location } from '@shelftally/data/schema';
import { describeProduct } from '@shelftally/data/valuation/describeProduct';
import { findProduct } from '@shelftally/data/valuation/findProduct';

import type {
  AdjustmentOutcome,
  DeviceEdit,
} from '../adjustments/adjustmentOutcome';
import { listCurrentAdjustments } from '../adjustments/applyAdjustments';
import { describeLocation } from '../labels';
import type { Adjustment } from '../visit/adjustmentSchema';
import { getDeviceName, type Review } from './review';

export interface AdjustmentLogRow extends Location {
  id: string;
  createdAt: number;
  status: AdjustmentOutcome['status'] | 'replaced' | 'undone';
  /** Empty for a price, as are the area and the section. */
  deviceName: string;
  /** Empty for a section. */
  code: string;
  description: DisplayText;
  change: Message;
  reason: string;
  /** What happened since, while the status is `questioned`. */
  question: Message | null;
}

/** Returns every adjustment, newest first. */
export function listAdjustmentLog(review: Review): AdjustmentLogRow[] {
  const currentAdjustments = new Set(
    listCurrentAdjustments(review.visit.adjustments),
  );
  return review.visit.adjustments.toReversed().map(adjustment => {
    const row = createRow(review, adjustment);
    if (currentAdjustments.has(adjustment)) return row;
    return { ...row, status: adjustment.isUndone ? 'undone' : 'replaced' };
  });
}

/** Returns the adjustments that make the total differ from the uploads, oldest first. */
export function listAdjustmentRows(review: Review): AdjustmentLogRow[] {
  return listAdjustmentLog(review)
    .filter(({ status }) => status === 'applied')
    .reverse();
}

export function listAdjustmentQuestions(review: Review): AdjustmentLogRow[] {
  return listAdjustmentLog(review).filter(
    ({ status }) => status === 'questioned',
  );
}

export function countAdjustmentQuestions({ count }: Review): number {
  return [...count.adjustmentOutcomes.values()].filter(
    ({ status }) => status === 'questioned',
  ).length;
}

function createRow(review: Review, adjustment: Adjustment): AdjustmentLogRow {
  const { id, createdAt, reason } = adjustment;
  const logFields = {
    id,
    createdAt,
    reason,
    change: describeChange(adjustment),
  };
  const describeCode = (code: string): DisplayText =>
    describeProduct(findProduct(review.catalog, code));

  if (adjustment.kind === 'price') {
    const { code } = adjustment.item;
    const hasMasterPrice = getPricingKind(review.catalog, code) === null;
    return {
      ...logFields,
      status: hasMasterPrice ? 'inactive' : 'applied',
      area: '',
      section: '',
      deviceName: '',
      code,
      description: describeCode(code),
      question: null,
    };
  }

  const { area, section, code, deviceId } = adjustment.target;
  const outcome = review.count.adjustmentOutcomes.get(adjustment);
  const deviceName = getDeviceName(review, deviceId);
  const isEntry = adjustment.kind === 'entry';
  return {
    ...logFields,
    status: outcome?.status ?? 'inactive',
    area,
    section,
    deviceName,
    code: isEntry ? code : '',
    description: isEntry ? describeCode(code) : '',
    question:
      outcome?.status === 'questioned'
        ? describeDeviceEdit(outcome.deviceEdit, deviceName)
        : null,
  };
}

function describeChange(adjustment: Adjustment): Message {
  switch (adjustment.kind) {
    case 'price':
      return createMessage('combinerReview.adjustments.changes.priced', {
        price: adjustment.item.unitPrice,
      });
    case 'section':
      return adjustment.newLocation
        ? createMessage('combinerReview.adjustments.changes.sectionRenamed', {
            section: formatLocation(adjustment.newLocation),
          })
        : createMessage('combinerReview.adjustments.changes.sectionRemoved');
    case 'entry':
      return describeQuantityChange(
        adjustment.target.quantity,
        adjustment.newQuantity,
      );
  }
}

function describeQuantityChange(
  quantity: number | null,
  newQuantity: number | null,
): Message {
  if (quantity === null) {
    return createMessage('combinerReview.adjustments.changes.entryRestored', {
      quantity: newQuantity ?? 0,
    });
  }
  return newQuantity === null
    ? createMessage('combinerReview.adjustments.changes.entryRemoved', {
        quantity,
      })
    : createMessage('combinerReview.adjustments.changes.quantityChanged', {
        quantity,
        newQuantity,
      });
}

function describeDeviceEdit(edit: DeviceEdit, phone: string): Message {
  switch (edit.kind) {
    case 'quantityChanged':
      return createMessage(
        'combinerReview.adjustments.questions.quantityChanged',
        { phone, quantity: edit.quantity },
      );
    case 'moved':
      return createMessage('combinerReview.adjustments.questions.moved', {
        phone,
        section: describeLocation(edit.location),
      });
    case 'newLocationCounted':
      return createMessage(
        'combinerReview.adjustments.questions.newLocationCounted',
      );
    default:
      return createMessage(
        `combinerReview.adjustments.questions.${edit.kind}`,
        { phone },
      );
  }
}
