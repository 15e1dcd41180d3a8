import { OATS } from '../../test/countLines';
import { englishLocalizer } from '../i18n/englishLocalizer';
import { migrateRejectedScan } from './migrateRejectedScan';
import { describeRejectionReason, rejectedScanSchema } from './rejectedScan';

function migrateRow(text, reason) {
  const row = {
    id: 'scan-1',
    text,
    reason,
    area: 'A1',
    section: 'S1',
    createdAt: 0,
  };
  return rejectedScanSchema.parse(migrateRejectedScan(row));
}

it.each([
  'A key was pressed without Enter before the scan',
  'A product was scanned into Area',
  'A product was scanned into Section',
  'Codes do not match',
  'Item length not allowed',
  'No previous item. Scan the item first.',
  'No quantity was entered',
  'Quantity must be between 0 and 50',
  'Set an area and section first',
  'The area changed first',
  'The scan was interrupted',
  'The section changed first',
])('keeps the meaning of "%s"', sentence => {
  const { reason } = migrateRow(OATS, sentence);
  expect(
    englishLocalizer.formatText(describeRejectionReason(reason)),
  ).toContain(sentence);
});

it.each([
  ['Scan an item first. To change an earlier entry, tap it.', 'noLastItem'],
  [
    'No item is waiting for a quantity. Key *16 to change the last entry, or turn on Previous item to add to it.',
    'strayQuantity',
  ],
])('makes "%s" a quantity with the reason %s', (sentence, kind) => {
  expect(migrateRow('16', sentence)).toMatchObject({
    reason: { kind },
    subject: { kind: 'quantity' },
  });
});

it('makes a barcode that was given as a quantity an item', () => {
  expect(migrateRow(OATS, 'Quantity must be between 1 and 50').subject).toEqual(
    { kind: 'item', code: OATS },
  );
});

it('leaves a current row unchanged', () => {
  const scan = migrateRow(OATS, 'Codes do not match');
  expect(migrateRejectedScan(scan)).toBe(scan);
});
