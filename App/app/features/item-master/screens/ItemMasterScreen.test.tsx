import { screen } from '@testing-library/react-native';

import { createItem } from '@shelftally/data/test/factories';

import { renderApp } from '../../../../test/renderApp';
import {
  advanceTime,
  openTab,
  scanIntoField,
  scanOnScreen,
  typeText,
} from '../../../../test/screenHelpers';
import { SEARCH_DEBOUNCE_MS } from '../hooks/useItemSearch';

const ITEMS = [
  createItem({ department: 'Cereal' }),
  createItem({ code: '4011', description: 'Bananas', unitPrice: 5900 }),
  createItem({ code: '94011', description: 'Plantains', unitPrice: 7900 }),
];

async function openItemMaster(items = ITEMS) {
  await renderApp({ items });
  await openTab('Item Master');
}

it('says when no master is loaded', async () => {
  await openItemMaster([]);
  expect(screen.getByText('No item master loaded.')).toBeVisible();
});

it('shows the items with their count, import date and file name', async () => {
  await openItemMaster();
  for (const text of [
    'Rolled Oats',
    '012345678905',
    '2.50',
    'Cereal',
    '3 items',
    /^Imported Jan 15, 2027, 9:30\sAM$/,
    'items.csv',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('searches only after a burst of keys has ended', async () => {
  await openItemMaster();
  for (const text of ['b', 'ba', 'ban']) {
    await typeText('Search', text);
    await advanceTime(SEARCH_DEBOUNCE_MS - 1);
  }
  expect(screen.getByText('3 items')).toBeOnTheScreen();
  await advanceTime(1);
  expect(screen.getByText('1 of 3 items')).toBeOnTheScreen();
});

it('shows only the item of the latest scan', async () => {
  await openItemMaster();
  await scanOnScreen('0012345678905');
  await scanOnScreen('4011');
  expect(screen.getByText('Bananas')).toBeOnTheScreen();
  expect(screen.getByText('1 of 3 items')).toBeOnTheScreen();
});

it.each([
  ['012345678905', 'Rolled Oats'],
  ['4011', 'Bananas'],
])(
  'replaces typed text with a scan of %s',
  async (code, expectedDescription) => {
    await openItemMaster();
    await typeText('Search', 'plan');
    await advanceTime(SEARCH_DEBOUNCE_MS);
    await scanIntoField('Search', code);
    expect(screen.getByLabelText('Search')).toHaveDisplayValue(code);
    expect(screen.getByText(expectedDescription)).toBeOnTheScreen();
  },
);

it('finds by a typed UPC-E the item that its expanded scan counts', async () => {
  const items = [
    createItem({ code: '042100005264', description: 'Soap' }),
    createItem({ code: '0042100005264', description: 'Discontinued' }),
  ];
  await renderApp({ items, settings: { expandUpcE: true } });
  await openTab('Item Master');
  await typeText('Search', '04252614');
  await advanceTime(SEARCH_DEBOUNCE_MS);
  expect(screen.getByText('Soap')).toBeOnTheScreen();
});

it('says when a scan matches no item', async () => {
  await openItemMaster();
  await scanOnScreen('999');
  expect(screen.getByText('No item matches "999".')).toBeOnTheScreen();
});
