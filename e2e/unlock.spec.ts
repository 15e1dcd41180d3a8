import { expect, test } from '@playwright/test';

import { openDevice } from './openDevice';
import { OATS } from './sampleMaster';

test('a purchase lifts the export limit on one device only', async ({
  context,
}) => {
  const firstDevice = await openDevice(context, 4);
  await firstDevice.setLocation('A1', 'S1');
  await firstDevice.sendLines(...Array(30).fill(OATS));
  await firstDevice.downloadToken('owner@shelftally.test');
  await expect(firstDevice.getText('This phone is unlocked')).toBeVisible();

  const secondDevice = await openDevice(context, 5);
  await secondDevice.downloadToken('owner@shelftally.test');
  await expect(
    secondDevice.getText('Token is bound to another device'),
  ).toBeVisible();

  await firstDevice.page.reload();
  expect(await firstDevice.exportCsvRows('Detailed')).toHaveLength(30);
});
