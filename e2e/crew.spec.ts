import { expect } from '@playwright/test';

import { openScreen, openUnlockedDevice, test } from './crewFixtures';
import { downloadCsvRows } from './downloads';
import { MILK, OATS, OTHER_OATS } from './sampleMaster';

async function openCrewDevice(openDevice, combiner, deviceNumber) {
  const device = await openUnlockedDevice(openDevice, deviceNumber);
  await device.openTab('Settings');
  await device.submitText(
    'Wi-Fi host',
    `http://127.0.0.1:${combiner.uploadAddress.port}`,
  );
  return device;
}

async function sendCount(device) {
  await device.openTab('Import/Export');
  await device.pressButton('Send over Wi-Fi');
  await expect(
    device.getText('The computer has received the count.'),
  ).toBeVisible();
  await device.pressButton('Done');
}

test("a crew leader combines two devices' counts without doubling", async ({
  combiner,
  openDevice,
  page,
}) => {
  const firstDevice = await openCrewDevice(openDevice, combiner, 6);
  await firstDevice.setLocation('A1', 'S1');
  await firstDevice.sendLines(OATS, '*4');
  await sendCount(firstDevice);
  await firstDevice.openTab('Inventory');
  await firstDevice.sendLines('/', MILK, '*9');
  await sendCount(firstDevice);

  const secondDevice = await openCrewDevice(openDevice, combiner, 7);
  await secondDevice.setLocation('A1', 'S2');
  await secondDevice.sendLines(MILK, '*10', '/', OTHER_OATS, '*2');
  await sendCount(secondDevice);

  await openScreen(page, 'Phones');
  for (const [deviceId, name] of [
    ['preview-phone-6', 'First count'],
    ['preview-phone-7', 'Recount'],
  ]) {
    const deviceItem = page.getByRole('article').filter({ hasText: deviceId });
    await deviceItem.getByLabel('Name').fill(name);
    await deviceItem.getByRole('button', { name: 'Accept' }).click();
  }
  await openScreen(page, 'Conflicts');
  await page
    .getByRole('group', { name: 'Recount' })
    .getByRole('button', { name: 'Keep only this count' })
    .click();
  await openScreen(page, 'Export');

  expect(
    await downloadCsvRows(page.getByRole('button', { name: /Detailed CSV/ })),
  ).toMatchObject([
    { section: 'S1', code: OATS, quantity: '4' },
    { section: 'S2', code: MILK, quantity: '10' },
    { section: 'S3', code: OTHER_OATS, quantity: '2' },
  ]);
});
