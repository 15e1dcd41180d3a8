import { screen } from '@testing-library/react-native';

import { createEntry, createItem } from '@shelftally/data/test/factories';

import { selectSettings } from '@app/features/settings/selectors';

import { renderApp } from '../../../../test/renderApp';
import {
  getButton,
  openTab,
  pressButton,
  sendLines,
  typeText,
} from '../../../../test/screenHelpers';

const CANDY = { number: 5, name: 'Candy' };

async function openDepartments(dataset) {
  const app = await renderApp(dataset);
  await openTab('Settings');
  await pressButton(/^More rules/);
  await pressButton(/^Departments/);
  return app;
}

it('adds a department with its margin', async () => {
  await openDepartments();
  await pressButton('Add department');
  await typeText('Name', 'Candy');
  await typeText('Margin in %', '33.5');
  await pressButton('Save');
  expect(getButton(/Candy/)).toHaveTextContent(/\/\/133.5% margin/);
});

it('discards a typed department only after confirmation', async () => {
  await openDepartments();
  await pressButton('Add department');
  await typeText('Name', 'Candy');
  await pressButton('Cancel');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Candy');
  await pressButton('Discard');
  expect(screen.getByText(/^No departments yet/)).toBeOnTheScreen();
});

it('shows why a department cannot be saved', async () => {
  await openDepartments({ settings: { departments: [CANDY] } });
  await pressButton('Add department');
  await typeText('Number', '5');
  await pressButton('Save');
  expect(screen.getByText('Candy already has this number')).toBeOnTheScreen();
});

it("adds the master's departments", async () => {
  const { store } = await openDepartments({
    items: [createItem({ department: 'Cereal' })],
  });
  await pressButton('Add 1 department from the item master');
  expect(selectSettings(store.getState()).departments).toEqual([
    { number: 1, name: 'Cereal' },
  ]);
});

it('removes a department after confirmation', async () => {
  await openDepartments({ settings: { departments: [CANDY] } });
  await pressButton(/Candy/);
  await pressButton('Remove department');
  await pressButton('Yes, remove');
  expect(screen.getByText(/^No departments yet/)).toBeOnTheScreen();
});

it('lists an unnamed department that has price lines, with a fixed number', async () => {
  await openDepartments({ entries: [createEntry({ code: 'D5@2.49' })] });
  await pressButton(/Department 5/);
  expect(screen.getByLabelText('Number')).toBeDisabled();
});

it('starts counting by price on Inventory', async () => {
  await openDepartments({ settings: { departments: [CANDY] } });
  await pressButton(/Candy/);
  await pressButton('Count by price');
  await sendLines('2.49*24');
  expect(getButton(/Candy at 2.49/)).toBeOnTheScreen();
});

it("warns of a name that separates a department from the master's", async () => {
  const warning = 'The item master calls this department "Candy"';
  await openDepartments({
    items: [createItem({ department: 'Candy' })],
    settings: { departments: [CANDY] },
  });
  await pressButton(/Candy/);
  expect(screen.queryByText(warning)).not.toBeOnTheScreen();
  await typeText('Name', 'Sweets');
  expect(screen.getByText(warning)).toBeOnTheScreen();
});
