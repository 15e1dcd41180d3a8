import { expect } from '@playwright/test';

import { test } from './deviceFixtures';
import { OATS } from './sampleMaster';

test('a purchase lifts the export limit on one device only', async ({
  openDevice,
}) => {
  const firstDevice = await openDevice(4);
  await firstDevice.setLocation('A1', 'S1');
  await firstDevice.sendLines(...Array(30).fill(OATS));
  await firstDevice.downloadToken('owner@shelftally.test');
  await expect(firstDevice.getText('This phone is unlocked')).toBeVisible();

  const secondDevice = await openDevice(5);
  await secondDevice.downloadToken('owner@shelftally.test');
  await expect(
    secondDevice.getText('Token is bound to another device'),
  ).toBeVisible();

  await firstDevice.page.reload();
  expect(await firstDevice.exportCsvRows('Detailed')).toHaveLength(30);
});
