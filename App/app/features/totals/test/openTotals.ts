import { createEntry, createItem } from '@shelftally/data/test/factories';

import { renderApp } from '../../../../test/renderApp';
import {
  openTab,
  pressButton,
  pressRadio,
} from '../../../../test/screenHelpers';

const ENTRIES = [
  createEntry({ quantity: 4 }),
  createEntry({ section: 'S2', quantity: 2 }),
  createEntry({ section: 'S2', code: '999' }),
  createEntry({ section: 'S3', code: '998' }),
];
export const ON_HAND_ITEMS = [
  createItem({ department: 'Grocery', unitCost: 16_000, onHandQuantity: 10 }),
  createItem({
    code: '4011',
    description: 'Bananas',
    department: 'Produce',
    onHandQuantity: 50,
  }),
];

export async function openTotals(dataset = {}) {
  const app = await renderApp({
    items: [createItem()],
    entries: ENTRIES,
    ...dataset,
  });
  await openTab('Totals');
  return app;
}

export async function openSection(name = /A1\/S1/) {
  const app = await openTotals();
  await pressButton(name);
  return app;
}

export async function openView(name, dataset = {}) {
  const app = await openTotals({ items: ON_HAND_ITEMS, ...dataset });
  await pressRadio(name);
  return app;
}
