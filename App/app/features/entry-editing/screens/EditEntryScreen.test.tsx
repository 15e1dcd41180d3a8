import { act, screen } from '@testing-library/react-native';

import { createEntry, START_TIME } from '@shelftally/data/test/factories';

import { listFeedbackLevels } from '../../../../test/fakes/createFakeServices';
import { renderApp } from '../../../../test/renderApp';
import {
  getButton,
  pressButton,
  submitText,
  typeText,
} from '../../../../test/screenHelpers';
import { listEntries } from '../../../../test/storeHelpers';

const ENTRY = createEntry();

async function openEditScreen() {
  const app = await renderApp({
    entries: [ENTRY],
    settings: { maxQty: 100 },
  });
  await pressButton(/012345678905/);
  return app;
}

it('saves a new quantity, area and section', async () => {
  const { store } = await openEditScreen();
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
  const { store } = await openEditScreen();
  await submitText(label, text);
  await pressButton('Save');
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(listEntries(store)).toEqual([ENTRY]);
});

it('saves the whole quantity when its last key and Enter precede a render', async () => {
  const { store } = await openEditScreen();
  await typeText('Quantity', '2');
  const { onChangeText, onSubmitEditing } =
    screen.getByLabelText('Quantity').props;
  await act(() => {
    onChangeText('24');
    onSubmitEditing({ nativeEvent: { text: '24' } });
  });
  expect(listEntries(store)).toMatchObject([{ quantity: 24 }]);
});

it.each(['Quantity', 'Section'])(
  'plays the error tone for a scan into %s',
  async label => {
    const { services } = await openEditScreen();
    await submitText(label, '012345678912');
    expect(listFeedbackLevels(services)).toEqual(['error']);
  },
);

it('warns of a section that does not fit an ASC export', async () => {
  await openEditScreen();
  await typeText('Section', 'FREEZER');
  expect(
    screen.getByText('Section FREEZER will not fit an ASC export'),
  ).toBeOnTheScreen();
});

it('discards changes on Cancel', async () => {
  const { store } = await openEditScreen();
  await typeText('Quantity', '9');
  await pressButton('Cancel');
  expect(listEntries(store)).toEqual([ENTRY]);
});

it('deletes the entry only after confirmation', async () => {
  const { store } = await openEditScreen();
  await pressButton('Delete entry');
  expect(listEntries(store)).toEqual([ENTRY]);
  await pressButton('Yes, delete');
  expect(listEntries(store)).toEqual([]);
});

it('excludes the confirming button from keyboard focus', async () => {
  await openEditScreen();
  await pressButton('Delete entry');
  expect(getButton('Yes, delete')).toHaveProp('focusable', false);
});
