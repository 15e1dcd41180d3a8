import { expect } from '@playwright/test';

import { startCombinerWorker } from '../packages/combiner/src/server/startCombinerWorker';
import { test as deviceTest } from './deviceFixtures';

export const test = deviceTest.extend({
  /** Starts a combiner, and opens its page in `page`. */
  combiner: async ({ page }, runTest, testInfo) => {
    const combiner = await startCombinerWorker(
      process.env.COMBINER_BUILD_DIRECTORY,
      {
        directory: testInfo.outputPath('Main Street'),
        uploadHost: '127.0.0.1',
        uploadPort: 0,
        pagePort: 0,
      },
    );
    await page.goto(combiner.pageUrl);
    await runTest(combiner);
    await combiner.stop();
  },
});

export async function openUnlockedDevice(openDevice, deviceNumber) {
  const device = await openDevice(deviceNumber);
  await device.downloadToken('crew@shelftally.test');
  await expect(device.getText('This phone is unlocked')).toBeVisible();
  await device.pressButton('Back');
  return device;
}

export function openScreen(page, name) {
  return page.getByRole('navigation').getByRole('link', { name }).click();
}
