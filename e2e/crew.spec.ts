import { expect, test } from '@playwright/test';

import { buildPage } from '../packages/combiner/src/buildPage';
import { startCombiner } from '../packages/combiner/src/server/startCombiner';
import { downloadCsvRows } from './downloadCsvRows';
import { openDevice } from './openDevice';
import { MILK, OATS, OTHER_OATS } from './sampleMaster';

let combiner;

test.beforeEach(async () => {
  combiner = await startCombiner({
    directory: test.info().outputPath('count'),
    uploadHost: '127.0.0.1',
    uploadPort: 0,
    pagePort: 0,
    pageDirectory: await buildPage(test.info().outputPath('page')),
  });
});

test.afterEach(() => combiner.stop());

async function openCrewDevice(context, deviceNumber) {
  const device = await openDevice(context, deviceNumber);
  await device.downloadToken('crew@shelftally.test');
  await expect(device.getText('This phone is unlocked')).toBeVisible();
  await device.pressButton('Back');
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
  context,
  page,
}) => {
  const firstDevice = await openCrewDevice(context, 6);
  await firstDevice.setLocation('A1', 'S1');
  await firstDevice.sendLines(OATS, '*4');
  await sendCount(firstDevice);
  await firstDevice.openTab('Inventory');
  await firstDevice.sendLines('/', MILK, '*9');
  await sendCount(firstDevice);

  const secondDevice = await openCrewDevice(context, 7);
  await secondDevice.setLocation('A1', 'S2');
  await secondDevice.sendLines(MILK, '*10', '/', OTHER_OATS, '*2');
  await sendCount(secondDevice);

  await page.goto(`${combiner.pageUrl}/#phones`);
  for (const [deviceId, name] of [
    ['preview-phone-6', 'First count'],
    ['preview-phone-7', 'Recount'],
  ]) {
    const deviceItem = page.getByRole('article').filter({ hasText: deviceId });
    await deviceItem.getByLabel('Name').fill(name);
    await deviceItem.getByRole('button', { name: 'Accept' }).click();
  }
  await page
    .getByRole('navigation')
    .getByRole('link', { name: 'Conflicts' })
    .click();
  await page
    .getByRole('group', { name: 'Recount' })
    .getByRole('button', { name: 'Keep only this count' })
    .click();
  await page
    .getByRole('navigation')
    .getByRole('link', { name: 'Export' })
    .click();

  expect(
    await downloadCsvRows(page.getByRole('button', { name: /Detailed CSV/ })),
  ).toMatchObject([
    { section: 'S1', code: OATS, quantity: '4' },
    { section: 'S2', code: MILK, quantity: '10' },
    { section: 'S3', code: OTHER_OATS, quantity: '2' },
  ]);
});
