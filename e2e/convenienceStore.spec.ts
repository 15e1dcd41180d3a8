import { expect } from '@playwright/test';

import { createCsvFile, test } from './deviceFixtures';
import { downloadCsvRows } from './downloads';

// Prices are in cents, so the expected amounts are sums of integers.
const CIGARETTES = [
  { code: '012345005015', cents: 949, keys: '*10*8+3', quantity: 83 },
  { code: '012345005022', cents: 1025, keys: '*47', quantity: 47 },
];
const CANDY = [
  { cents: 249, keys: '2.49*24', quantity: 24 },
  { cents: 99, keys: '.99*12*3+4', quantity: 40 },
  { cents: 175, keys: '1,75*18', quantity: 18 },
];
const DRINKS = [
  { cents: 329, keys: '3.29*6*9', quantity: 54 },
  { cents: 1299, keys: '12.99*7', quantity: 7 },
];
const UNKNOWN_ITEM = { code: '012345009990', cents: 599, quantity: 6 };

function formatCents(cents) {
  return (cents / 100).toFixed(2);
}

function calculateTotals(lines) {
  const sumValues = getValue =>
    lines.reduce((sum, line) => sum + getValue(line), 0);
  return {
    quantity: String(sumValues(line => line.quantity)),
    retail: formatCents(sumValues(line => line.cents * line.quantity)),
  };
}

function createCigaretteMaster() {
  const rows = CIGARETTES.map(
    ({ code, cents }, index) =>
      `${code},Cigarettes ${index + 1},${formatCents(cents)},Tobacco\n`,
  );
  return createCsvFile(
    'cigarettes.csv',
    `code,description,price,department\n${rows.join('')}`,
  );
}

test('an auditor counts a convenience store by keys alone', async ({
  openDevice,
}) => {
  const device = await openDevice(9);
  await device.importMaster(createCigaretteMaster());
  await device.openTab('Inventory');

  await device.sendLines(
    '/1/1',
    ...CIGARETTES.flatMap(({ code, keys }) => [code, keys]),
  );
  await device.sendLines('/', '//5', '249*24', ...CANDY.map(line => line.keys));
  await device.sendLines(UNKNOWN_ITEM.code, '**5.99', '*6');
  await device.sendLines(
    '/2/1',
    '//7',
    '3.92*6',
    '--',
    ...DRINKS.map(line => line.keys),
    '//',
  );
  await expect(device.getText('Not counted')).toBeHidden();

  await device.openTab('Totals');
  await device.getControl('radio', 'Departments').click();
  const rows = await downloadCsvRows(device.getControl('button', 'Export CSV'));
  expect(
    Object.fromEntries(
      rows.map(({ department, quantity, retail }) => [
        department,
        { quantity, retail },
      ]),
    ),
  ).toEqual({
    Tobacco: calculateTotals(CIGARETTES),
    'Department 5': calculateTotals(CANDY),
    'Department 7': calculateTotals(DRINKS),
    'No department': calculateTotals([UNKNOWN_ITEM]),
  });
});
