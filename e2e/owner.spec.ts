import { expect } from '@playwright/test';

import { createCsvFile, test } from './deviceFixtures';
import { downloadCsvRows, downloadText } from './downloads';
import { MILK, OATS } from './sampleMaster';

test('an owner compares a recount with the reference figures', async ({
  openDevice,
}) => {
  const device = await openDevice(2);
  await device.importMaster();
  await device.setLocation('A1', 'S1');
  await device.sendLines(OATS, '*19');

  await device.openTab('Totals');
  await device.pressButton(/^A1\/S1/);
  await device.pressButton(/^Outside company's count/);
  await device.submitText('Outside quantity', '20');
  await device.submitText('Outside amount', '38.00');
  await device.pressButton('Back');
  await device.pressButton('Back');

  await expect(device.getText('-1 (-5%)')).toBeVisible();
  await expect(device.getText('+9.50 (+25%)')).toBeVisible();
});

test('an owner compares one department with its on-hand quantities', async ({
  openDevice,
}) => {
  const device = await openDevice(3);
  await device.importMaster();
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

test('an owner fills in the Square export that is the item master', async ({
  openDevice,
}) => {
  const header =
    '\uFEFFToken,Item Name,Variation Name,SKU,Categories,GTIN,Price,New Quantity Market,New Quantity Harbour';
  const rows = [
    'T1,"Honey, raw",Regular,H100,Pantry,012345678905,9.50,,',
    'T2,Fig Jam,Regular,J200,Pantry,,6.00,,',
    'T3,Sea Salt,Regular,S300,Pantry,,4.25,,',
    'T4,Tote Bag,Regular,B400,Gifts,,15.00,,',
  ];
  const catalogFile = createCsvFile(
    'catalog.csv',
    [header, ...rows].join('\n'),
  );
  const device = await openDevice(6);
  await device.importMaster(catalogFile);
  await device.setLocation('SHOP', '1');
  await device.sendLines('012345678905', '*12', 'J200', '*5', 'H100', 'X999');

  await device.openTab('Import/Export');
  await device.pressButton('Export');
  await device.getControl('radio', 'Its own export, filled in').click();
  await device.pressButton('Next');
  await device.pickFile('Choose the exported file', catalogFile);
  await device.getControl('radio', 'Harbour').click();
  await device.pressButton(/^Uncounted items/);
  await device.getControl('checkbox', 'Pantry').click();
  await device.pressButton('Done');

  await expect(device.getText('Sea Salt')).toBeVisible();
  await expect(device.getText('X999')).toBeVisible();
  expect(await downloadText(device.getControl('button', 'Export'))).toBe(
    `${header}\n${rows[0]}13\n${rows[1]}5\n${rows[2]}0\n`,
  );
});
