import { z } from 'zod';

import { hasScannedCode } from './classifyLine';
import type { RejectionReason } from './rejectedScan';

/** Storage version 1 held the reason as an English sentence, and no subject. */
const version1ScanSchema = z.looseObject({
  text: z.string(),
  reason: z.string(),
});

const REASONS_BY_SENTENCE: Record<string, RejectionReason> = {
  'A key was pressed without Enter before the scan': { kind: 'missingEnter' },
  'A product was scanned into Area': {
    kind: 'productInLocationField',
    field: 'area',
  },
  'A product was scanned into Section': {
    kind: 'productInLocationField',
    field: 'section',
  },
  'Codes do not match': { kind: 'codesDoNotMatch' },
  'Item length not allowed': { kind: 'lengthNotAllowed' },
  'No previous item. Scan the item first.': { kind: 'noLastItem' },
  'No quantity was entered': { kind: 'noQuantity' },
  'Scan an item first. To change an earlier entry, tap it.': {
    kind: 'noLastItem',
  },
  'Set an area and section first': { kind: 'noLocation' },
  'The area changed first': { kind: 'locationChanged', field: 'area' },
  'The scan was interrupted': { kind: 'interrupted' },
  'The section changed first': { kind: 'locationChanged', field: 'section' },
};
const QUANTITY_RULE_SENTENCE = /^Quantity must be between (\d+) and (\d+)$/;
const QUANTITY_REASON_KINDS: RejectionReason['kind'][] = [
  'invalidQuantity',
  'noLastItem',
  'strayQuantity',
];

/** Converts a row of storage version 1, and returns any other row unchanged. */
export function migrateRejectedScan(row: unknown): unknown {
  const scan = version1ScanSchema.safeParse(row).data;
  if (!scan) return row;
  const reason = parseReasonSentence(scan.reason);
  const isQuantity =
    QUANTITY_REASON_KINDS.includes(reason.kind) && !hasScannedCode(scan.text);
  return {
    ...scan,
    reason,
    subject: isQuantity
      ? { kind: 'quantity', code: null }
      : { kind: 'item', code: scan.text },
  };
}

function parseReasonSentence(sentence: string): RejectionReason {
  const limits = QUANTITY_RULE_SENTENCE.exec(sentence);
  if (limits) {
    return {
      kind: 'invalidQuantity',
      error: {
        cause: 'outOfRange',
        minQty: Number(limits[1]),
        maxQty: Number(limits[2]),
      },
    };
  }
  // The one remaining sentence, "No item is waiting for a quantity…", varies with the quantity.
  return REASONS_BY_SENTENCE[sentence] ?? { kind: 'strayQuantity' };
}
