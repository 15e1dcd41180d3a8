import { expect, test as baseTest } from '@playwright/test';

import { MAX_SCANNER_INTERVAL_MS } from '@shelftally/data/counting/keyTiming';

import { downloadCsvRows } from './downloads';
import { SAMPLE_MASTER_PATH } from './sampleMaster';

const TYPING_INTERVAL_MS = MAX_SCANNER_INTERVAL_MS + 5;
/** A line of the ten-key pad's keys that is shorter than a UPC-A. */
const TYPED_LINE = /^[\d*+/.,-]{1,11}$/;

export const test = baseTest.extend({
  /**
   * Opens a previewed device, whose ID derives from `deviceNumber`. Each has its
   * own window, because a background tab draws one frame a second.
   */
  openDevice: async ({ browser }, runTest) => {
    const pages = [];
    await runTest(async deviceNumber => {
      const page = await browser.newPage();
      pages.push(page);
      await page.goto(`${process.env.PREVIEW_URL}?phone=${deviceNumber}`);
      return createDeviceDriver(page);
    });
    await Promise.all(pages.map(page => page.close()));
  },
});

export function createCsvFile(name, text) {
  return { name, mimeType: 'text/csv', buffer: Buffer.from(text) };
}

function createDeviceDriver(page) {
  const app = page.getByRole('main');

  const getControl = (role, name) => app.getByRole(role, { name, exact: true });
  const getText = text =>
    app.getByText(text, { exact: true }).filter({ visible: true }).first();
  const pressButton = name => getControl('button', name).click();
  const openTab = name => getControl('tab', name).click();

  async function submitText(label, text) {
    await getControl('textbox', label).fill(text);
    // An immediate Enter marks the text as a scan.
    await page.waitForTimeout(300);
    await page.keyboard.press('Enter');
  }

  /**
   * The app tells scans from typing by key timing, and a busy machine can pause
   * between any two keys. So a scan is one input event, and typing is never as
   * fast as a scanner.
   */
  async function sendLinesToFocusedField(...lines) {
    for (const line of lines) {
      if (TYPED_LINE.test(line)) {
        await page.keyboard.type(line, { delay: TYPING_INTERVAL_MS });
      } else {
        await page.keyboard.insertText(line);
      }
      await page.keyboard.press('Enter');
    }
  }

  async function sendLines(...lines) {
    await expect(getControl('textbox', 'Scan field')).toBeFocused();
    await sendLinesToFocusedField(...lines);
  }

  async function setLocation(area, section) {
    await openTab('Inventory');
    await submitText('Area', area);
    await submitText('Section', section);
  }

  /** `file` is a path, or the result of `createCsvFile`. */
  async function pickFile(buttonName, file) {
    const fileChooser = page.waitForEvent('filechooser');
    await pressButton(buttonName);
    await (await fileChooser).setFiles(file);
  }

  async function importMaster(file = SAMPLE_MASTER_PATH) {
    await openTab('Import/Export');
    await pickFile('Import item master', file);
    await pressButton('Import');
    await pressButton('Done');
  }

  async function downloadToken(email) {
    await openTab('Import/Export');
    await pressButton(/^Unlock/);
    await getControl('textbox', 'E-mail').fill(email);
    await pressButton('Download token');
  }

  async function exportCsvRows(modeLabel) {
    await openTab('Import/Export');
    await pressButton('Export');
    await getControl('radio', modeLabel).click();
    return downloadCsvRows(getControl('button', 'Export'));
  }

  return {
    page,
    getControl,
    getText,
    pressButton,
    openTab,
    submitText,
    sendLinesToFocusedField,
    sendLines,
    setLocation,
    pickFile,
    importMaster,
    downloadToken,
    exportCsvRows,
  };
}
