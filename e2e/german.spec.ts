import { expect } from '@playwright/test';

import { createLocalizer } from '@shelftally/data/i18n/localizer';
import translations from '@shelftally/data/i18n/translations/de';

import { createCsvFile, test } from './deviceFixtures';

const LANGUAGE = 'de';
const MASTER = [
  'Artikelnummer;Bezeichnung;Einheit;Verkaufspreis;Einkaufspreis',
  'K-100;Bergkäse;kg;24,90;15,50',
  'M-200;Kaffeemaschine;Stk;1.299,00;850,00',
].join('\r\n');

test.use({ locale: 'de-DE' });

test('a German shop counts its year end, from the master to the list to sign', async ({
  openDevice,
}) => {
  const { t } = createLocalizer({ language: LANGUAGE, translations });
  const device = await openDevice(9);
  const { page } = device;

  await device.openTab(t('navigation.settings'));
  await device.pressButton(t('settings.moreRules.title'));
  await device
    .getControl('switch', t('settings.switches.allowDecimalQuantities'))
    .click();
  await device.pressButton(t('common.back'));

  await device.openTab(t('navigation.importExport'));
  await device.pickFile(
    t('exporting.tab.import'),
    createCsvFile('artikel.csv', MASTER),
  );
  await device.pressButton(t('masterImport.form.import'));
  await device.pressButton(t('common.done'));

  await device.openTab(t('navigation.inventory'));
  await device.submitText(t('common.area'), 'Laden');
  await device.submitText(t('common.section'), '1');
  await expect(
    device.getControl('textbox', t('inventory.scanField.label')),
  ).toBeFocused();
  await device.sendLinesToFocusedField('K-100', '*4,2', 'M-200', '*2');

  await device.openTab(t('navigation.totals'));
  await expect(device.getText('2.702,58')).toBeVisible();

  await device.openTab(t('navigation.importExport'));
  await device.pressButton(t('exporting.export'));
  await device.getControl('radio', t('exporting.outputs.report.label')).click();
  await device.pressButton(t('exporting.next'));
  await device.submitText(t('report.details.storeName'), 'Feinkost am Markt');
  await device.submitText(t('report.details.valuationDate'), '2026-12-31');
  await device.getControl('radio', t('report.settings.listBases.cost')).click();
  const printRequest = page.waitForRequest('**/print-pdf');
  const download = page.waitForEvent('download');
  await device.pressButton(t('exporting.export'));

  expect((await download).suggestedFilename()).toMatch(/\.pdf$/);
  const { html, paperSize } = (await printRequest).postDataJSON();
  expect(paperSize).toBe('a4');
  await page.setContent(html);
  await expect(page.locator('html')).toHaveAttribute('lang', LANGUAGE);
  await expect(page.getByRole('row', { name: /Bergkäse/ })).toHaveText(
    /4,2.*15,50.*65,10/s,
  );
  await expect(page.locator('body')).toContainText('1.765,10');
  await expect(page.locator('body')).toContainText(
    t('report.summary.signature'),
  );
});
