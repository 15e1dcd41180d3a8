import '@shopify/flash-list/jestSetup';

import { Text, View } from 'react-native';
import { screen } from '@testing-library/react-native';

import { createEntries, createItem } from '@shelftally/data/test/factories';

import { renderApp } from './renderApp';
import {
  advanceTime,
  fireFieldEvent,
  openTab,
  sendKeys,
  sendLines,
} from './screenHelpers';

const CODE = '012345678905';
const ITEMS = [createItem({ department: 'Grocery', onHandQuantity: 5 })];

/** Counts the renders of the two primitives that every component ends in. */
async function countRenders(runAction) {
  await advanceTime(1000);
  const spies = [Text, View].map(component =>
    jest.spyOn(component.prototype, 'render'),
  );
  await runAction();
  const [textCount, viewCount] = spies.map(spy => spy.mock.calls.length);
  spies.forEach(spy => spy.mockRestore());
  return { textCount, viewCount };
}

async function countScanRenders(entryCount, visitedTabs = []) {
  await renderApp({
    entries: createEntries(entryCount),
    items: ITEMS,
    isUnlocked: true,
  });
  for (const title of visitedTabs) await openTab(title);
  return countRenders(() => sendLines(CODE));
}

it("renders only the scan field's line for a keystroke", async () => {
  await renderApp({ entries: createEntries(20) });
  expect(await countRenders(() => sendKeys('0'))).toEqual({
    textCount: 1,
    viewCount: 0,
  });
});

it("renders no text or view for a scanner's keys", async () => {
  await renderApp({ entries: createEntries(20) });
  const field = screen.getByLabelText('Scan field');
  const renderCounts = await countRenders(async () => {
    for (let length = 1; length <= CODE.length; length++) {
      await fireFieldEvent(field, 'change', CODE.slice(0, length));
      await advanceTime(30);
    }
  });
  expect(renderCounts).toEqual({ textCount: 0, viewCount: 0 });
});

it('keeps the scan input, which renders at every key, next to the root view', async () => {
  await renderApp();
  expect(screen.getByLabelText('Scan field').parent).toBe(screen.container);
});

it('renders only the panel, the totals and the new row for a scan', async () => {
  const { textCount, viewCount } = await countScanRenders(50);
  expect(textCount).toBeLessThanOrEqual(8);
  expect(viewCount).toBeLessThanOrEqual(15);
});

it('renders as much for a scan with 20,000 entries as with 50', async () => {
  expect(await countScanRenders(20_000)).toEqual(await countScanRenders(50));
});

it('renders nothing in hidden tabs for a scan', async () => {
  const visitedTabs = [
    'Totals',
    'Item Master',
    'Import/Export',
    'Settings',
    'Inventory',
  ];
  expect(await countScanRenders(50, visitedTabs)).toEqual(
    await countScanRenders(50),
  );
});
