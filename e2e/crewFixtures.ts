import { expect, test as baseTest } from '@playwright/test';

import { startCombiner } from '../packages/combiner/src/server/startCombiner';
import { openDevice } from './openDevice';

export const test = baseTest.extend({
  /** Starts a combiner, and opens its page in `page`. */
  combiner: async ({ page }, runTest, testInfo) => {
    const combiner = await startCombiner({
      directory: testInfo.outputPath('Main Street'),
      uploadHost: '127.0.0.1',
      uploadPort: 0,
      pagePort: 0,
      pageDirectory: process.env.PAGE_DIRECTORY,
    });
    await page.goto(combiner.pageUrl);
    await runTest(combiner);
    await combiner.stop();
  },
});

export async function openUnlockedDevice(context, deviceNumber) {
  const device = await openDevice(context, deviceNumber);
  await device.downloadToken('crew@shelftally.test');
  await expect(device.getText('This phone is unlocked')).toBeVisible();
  await device.pressButton('Back');
  return device;
}

export function openScreen(page, name) {
  return page.getByRole('navigation').getByRole('link', { name }).click();
}
