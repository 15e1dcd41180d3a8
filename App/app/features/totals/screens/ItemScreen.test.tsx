import { screen } from '@testing-library/react-native';

import { createEntry, createItem } from '@shelftally/data/test/factories';

import { renderApp } from '../../../../test/renderApp';
import {
  getButton,
  openTab,
  pressButton,
  sendLines,
} from '../../../../test/screenHelpers';
import { listEntries } from '../../../../test/storeHelpers';

const ITEMS = [
  createItem({ code: '16', alternateCodes: ['OATS-1'], onHandQuantity: 10 }),
  createItem({ code: 'CUP', description: 'Small cup' }),
  createItem({
    code: 'CUP-L',
    description: 'Large cup',
    alternateCodes: ['CUP'],
  }),
];

async function openItem(name, entries = []) {
  const app = await renderApp({ items: ITEMS, entries });
  await openTab('Item Master');
  await pressButton(name);
  return app;
}

it('shows the codes, the price, the book quantity and where the item was counted', async () => {
  await openItem(/Rolled Oats/, [createEntry({ code: 'oats-1', quantity: 4 })]);
  for (const text of ['16', 'OATS-1', '2.50']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(screen.getByLabelText('Book: 10')).toBeOnTheScreen();
  expect(getButton(/A1\/S1/)).toHaveTextContent(/1 entry4/);
});

it('counts the item with the quantity keyed next', async () => {
  const { store } = await openItem(/Rolled Oats/);
  await pressButton('Count this item');
  await sendLines('7');
  expect(listEntries(store)).toMatchObject([{ code: '16', quantity: 7 }]);
});

it('does not count an item whose only code another item shares', async () => {
  await openItem(/Small cup/);
  expect(getButton('Count this item')).toBeDisabled();
});
