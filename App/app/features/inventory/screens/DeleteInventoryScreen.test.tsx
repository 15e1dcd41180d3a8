import { screen } from '@testing-library/react-native';

import { createEntries } from '@shelftally/data/test/factories';

import {
  openTab,
  pressButton,
  renderApp,
  submitText,
} from '../../../../test/renderApp';

async function openDeleteScreen() {
  await renderApp({ entries: createEntries(3) });
  await openTab('Settings');
  await pressButton(/^Delete/);
}

it('disables the button for a text other than DELETE', async () => {
  await openDeleteScreen();
  await submitText('Type DELETE', 'DELET');
  expect(
    screen.getByRole('button', { name: 'Delete all entries' }),
  ).toBeDisabled();
});

it('deletes nothing on Enter', async () => {
  await openDeleteScreen();
  await submitText('Type DELETE', 'DELETE');
  expect(screen.getByText('3 entries')).toBeOnTheScreen();
});

it('warns that the count has not been exported', async () => {
  await openDeleteScreen();
  expect(
    screen.getByText('This count has not been exported or sent in full'),
  ).toBeOnTheScreen();
});
