import { expect, test } from '@playwright/test';

import { downloadCsvRows } from './downloadCsvRows';
import { openDevice } from './openDevice';
import { MILK, OATS } from './sampleMaster';

test('an owner compares a recount with the reference figures', async ({
  context,
}) => {
  const device = await openDevice(context, 2);
  await device.importSampleMaster();
  await device.setLocation('A1', 'S1');
  await device.sendLines(OATS, '*19');

  await device.openTab('Totals');
  await device.pressButton(/^A1\/S1/);
  await device.submitText('Outside quantity', '20');
  await device.submitText('Outside amount', '38.00');
  await device.pressButton('Back');

  await expect(device.getText('-1 (-5%)')).toBeVisible();
  await expect(device.getText('+9.50 (+25%)')).toBeVisible();
});

test('an owner compares one department with its on-hand quantities', async ({
  context,
}) => {
  const device = await openDevice(context, 3);
  await device.importSampleMaster();
  await device.setLocation('COOLER', '1');
  await device.sendLines(MILK, '*12', '/', MILK, '*6');

  await device.openTab('Totals');
  await device.getControl('radio', 'Variance').click();
  await device.pressButton(/^Uncounted items/);
  await device.getControl('checkbox', 'Dairy').click();
  await device.pressButton('Done');

  expect(
    await downloadCsvRows(device.getControl('button', 'Export CSV')),
  ).toMatchObject([
    { description: 'Salted Butter 1 lb', difference: '-22' },
    { description: 'Greek Yogurt Plain 32 oz', difference: '-16' },
    { description: 'Whole Milk 1 gal', difference: '-2' },
  ]);
});
