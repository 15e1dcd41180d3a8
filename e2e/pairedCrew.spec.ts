import { expect } from '@playwright/test';

import { decodeBars } from '../packages/combiner/test/decodeBarcode';
import { openScreen, openUnlockedDevice, test } from './crewFixtures';
import { MILK, OATS, OTHER_OATS, SAMPLE_MASTER_PATH } from './sampleMaster';

const LIGHTER = '070330600010';
const OUT_OF_RANGE = "Out of the combiner's range";

/** The expected entries, as [price in cents, quantity]. */
const EXPECTED_ENTRIES = [
  [250, 4],
  [459, 9],
  [379, 12],
  [199, 30],
  [250, 7],
];

async function submitDialog(page, textsByLabel) {
  const dialog = page.getByRole('dialog');
  for (const [label, text] of Object.entries(textsByLabel)) {
    await dialog.getByLabel(label, { exact: true }).fill(text);
  }
  await dialog.getByRole('button', { name: 'Save' }).click();
  await expect(dialog).toBeHidden();
}

/** Resolves with the text of the pairing code. */
async function prepareVisit(page) {
  await openScreen(page, 'Plan');
  await page.getByText('Add sections…').click();
  await submitDialog(page, {
    Area: 'A1',
    'First section': 'S1',
    'Last section': 'S5',
  });
  await openScreen(page, 'Item master');
  await page
    .getByLabel('Import item master…')
    .setInputFiles(SAMPLE_MASTER_PATH);
  await page.getByRole('button', { name: 'Import', exact: true }).click();
  await expect(page.getByText(/16 items loaded/)).toBeVisible();
  await openScreen(page, 'Phones');
  const barcode = page.getByRole('img', { name: 'Join code' });
  return decodeBars(
    await barcode.getAttribute('viewBox'),
    await barcode.locator('path').getAttribute('d'),
  );
}

async function openPairedDevice(openDevice, deviceNumber, name, pairingCode) {
  const device = await openUnlockedDevice(openDevice, deviceNumber);
  await device.openTab('Inventory');
  await device.sendLines(pairingCode);
  await device.submitText('Your name', name);
  await device.pressButton('Join');
  await expect(device.getText('16 items')).toBeVisible();
  // Done replaces Join, so an immediate click would be a double tap.
  await expect(device.page.getByTestId('doubleTapOverlay')).toHaveCount(0);
  await device.pressButton('Done');
  return device;
}

test('three joined devices count a planned store with nobody tapping Send', async ({
  combiner,
  openDevice,
  page,
}) => {
  test.slow();
  const getTile = name => page.getByRole('link', { name });
  const pairingCode = await prepareVisit(page);
  expect(pairingCode).toContain(String(combiner.uploadAddress.port));
  const ana = await openPairedDevice(openDevice, 11, 'Ana', pairingCode);
  const ben = await openPairedDevice(openDevice, 12, 'Ben', pairingCode);
  const cy = await openPairedDevice(openDevice, 13, 'Cy', pairingCode);

  await test.step('count, with one device out of range', async () => {
    await cy.page.getByLabel(OUT_OF_RANGE).check();
    await ana.sendLines('/A1/S2', OATS, '*4011');
    await ben.sendLines('/A1/S3', MILK, '*9');
    await cy.sendLines('/A1/S4', OTHER_OATS, '*12');
    await cy.sendLines('/', LIGHTER, '*30', '**1.99');
    await expect(cy.getText('2 entries waiting')).toBeVisible();
    await openScreen(page, 'Board');
    await expect(page.getByText('40% done')).toBeVisible();
    await cy.page.getByLabel(OUT_OF_RANGE).uncheck();
    await expect(cy.getText('Sent')).toBeVisible();
    await expect(page.getByText('80% done')).toBeVisible();
  });

  await test.step('find and count the skipped section', async () => {
    await expect(getTile('S1 Not started')).toBeVisible();
    await ben.sendLines('/A1/S11');
    await expect(ben.getText('A1/S11 is not in the plan')).toBeVisible();
    await ben.sendLines('/A1/S1', OATS, '*7', '/');
    await expect(page.getByText('100% done')).toBeVisible();
  });

  await test.step('correct a quantity', async () => {
    await getTile('S2 Counted').click();
    // The first send can precede `*4011`, which then arrives after the pause.
    await expect(
      page.getByRole('cell', { name: '4,011' }).first(),
    ).toBeVisible();
    await page.getByRole('button', { name: /^Correct/ }).click();
    await submitDialog(page, { Quantity: '4', Reason: 'Mis-keyed' });
  });

  await test.step('print the report', async () => {
    const totalCents = EXPECTED_ENTRIES.reduce(
      (sum, [priceCents, quantity]) => sum + priceCents * quantity,
      0,
    );
    await openScreen(page, 'Export');
    await expect(page.getByText('This phone has not finished')).toHaveCount(3);
    await page.getByLabel('Export anyway').check();
    const report = page.frameLocator('iframe').locator('body');
    await expect(report).toContainText((totalCents / 100).toFixed(2));
    await report.evaluate(body => {
      body.ownerDocument.defaultView.print = () =>
        body.setAttribute('data-printed', '');
    });
    await page.getByRole('button', { name: /^Print/ }).click();
    await expect(report).toHaveAttribute('data-printed');
  });
});
