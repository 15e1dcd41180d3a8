import { screen } from '@testing-library/react-native';

import { createEntry, START_TIME } from '@shelftally/data/test/factories';

import { listEntries } from '../../../../test/createTestStore';
import {
  pressButton,
  renderApp,
  submitText,
  typeText,
} from '../../../../test/renderApp';

const ENTRY = createEntry();

async function openEditScreen() {
  const { store } = await renderApp({
    entries: [ENTRY],
    settings: { maxQty: 100 },
  });
  await pressButton(/012345678905/);
  return store;
}

it('saves a new quantity, area and section', async () => {
  const store = await openEditScreen();
  await typeText('Quantity', '12*8+3');
  await typeText('Area', 'B2');
  await typeText('Section', 'S9');
  await pressButton('Save');
  expect(listEntries(store)).toMatchObject([
    {
      quantity: 99,
      area: 'B2',
      section: 'S9',
      createdAt: START_TIME,
      updatedAt: Date.now(),
    },
  ]);
});

it.each([
  ['Quantity', '101', 'Quantity must be between 1 and 100'],
  ['Area', ' ', 'Area is required'],
  ['Section', 'S1012345678905', 'A product was scanned into Section'],
])('rejects the %s "%s"', async (label, text, expectedMessage) => {
  const store = await openEditScreen();
  await submitText(label, text);
  await pressButton('Save');
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(listEntries(store)).toEqual([ENTRY]);
});

it('discards changes on Cancel', async () => {
  const store = await openEditScreen();
  await typeText('Quantity', '9');
  await pressButton('Cancel');
  expect(listEntries(store)).toEqual([ENTRY]);
});

it('deletes the entry only after confirmation', async () => {
  const store = await openEditScreen();
  await pressButton('Delete entry');
  expect(listEntries(store)).toEqual([ENTRY]);
  await pressButton('Yes, delete');
  expect(listEntries(store)).toEqual([]);
});

it("keeps the confirming button out of reach of a scanner's Enter", async () => {
  await openEditScreen();
  await pressButton('Delete entry');
  expect(screen.getByRole('button', { name: 'Yes, delete' })).toHaveProp(
    'focusable',
    false,
  );
});
