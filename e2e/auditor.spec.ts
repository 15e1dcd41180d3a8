import { expect } from '@playwright/test';

import { test } from './deviceFixtures';
import { CHEESE_LABEL, MILK, OATS, OTHER_OATS } from './sampleMaster';

test('an auditor counts two sections by keystrokes alone and exports them', async ({
  openDevice,
}) => {
  const device = await openDevice(1);
  await device.importMaster();
  await device.openTab('Settings');
  await device.getControl('switch', 'Default quantity of 1').click();
  await device.getControl('switch', 'Validate against item master').click();
  await device.pressButton(/^More rules/);
  await device.pressButton(/^Scale labels/);
  await device.getText('United States and Canada, price').click();
  await device.pressButton('Back');
  await device.pressButton('Back');
  await device.setLocation('A1', 'S9');

  await device.sendLines(
    OATS,
    '12*8+3',
    '+5',
    MILK,
    '2',
    '*24',
    OTHER_OATS,
    '-',
  );
  await device.sendLines(
    '/',
    OTHER_OATS,
    '7',
    '--',
    CHEESE_LABEL,
    '1',
    '999',
    '999',
    '3',
  );

  expect(await device.exportCsvRows('Detailed')).toMatchObject([
    { section: 'S9', code: OATS, quantity: '99', amount: '247.50' },
    { section: 'S9', code: OATS, quantity: '5', amount: '12.50' },
    { section: 'S9', code: MILK, quantity: '24', amount: '110.16' },
    { section: 'S10', code: CHEESE_LABEL, quantity: '1', amount: '6.49' },
    { section: 'S10', code: '999', quantity: '3', amount: '' },
  ]);
});
