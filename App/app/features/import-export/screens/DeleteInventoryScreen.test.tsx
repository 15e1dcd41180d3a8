import { screen } from '@testing-library/react-native';

import { createEntries } from '@shelftally/data/test/factories';

import { renderApp } from '../../../../test/renderApp';
import {
  getButton,
  openTab,
  pressButton,
  sendLines,
  submitText,
} from '../../../../test/screenHelpers';

async function openDeleteScreen() {
  await openTab('Settings');
  await pressButton(/^Delete/);
}

async function exportCount() {
  await openTab('Import/Export');
  await pressButton('Export');
  await pressButton('Export');
  await pressButton('Done');
}

beforeEach(() => renderApp({ entries: createEntries(3) }));

it('disables the button for a text other than DELETE', async () => {
  await openDeleteScreen();
  await submitText('Type DELETE', 'DELET');
  expect(getButton('Delete all entries')).toBeDisabled();
});

it('deletes nothing on Enter', async () => {
  await openDeleteScreen();
  await submitText('Type DELETE', 'DELETE');
  expect(screen.getByText('3 entries')).toBeOnTheScreen();
});

it('says when the count has been exported', async () => {
  await exportCount();
  await openDeleteScreen();
  expect(
    screen.getByText('This count has been exported or sent in full'),
  ).toBeOnTheScreen();
});

it('warns that the count has changed since its export', async () => {
  await exportCount();
  await openTab('Inventory');
  await sendLines('012345678905');
  await openDeleteScreen();
  expect(screen.getByText(/^The count has changed since/)).toBeOnTheScreen();
});
