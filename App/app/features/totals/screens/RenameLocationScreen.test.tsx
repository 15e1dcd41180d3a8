import { screen } from '@testing-library/react-native';

import {
  createEntries,
  createEntry,
  createItem,
} from '@shelftally/data/test/factories';

import { renderApp } from '../../../../test/renderApp';
import {
  getButton,
  openTab,
  pressButton,
  submitText,
  typeText,
} from '../../../../test/screenHelpers';
import { listEntries } from '../../../../test/storeHelpers';

async function openSection() {
  const app = await renderApp({
    items: [createItem()],
    entries: [createEntry(), ...createEntries(2, { section: 'S2' })],
  });
  await openTab('Totals');
  await pressButton(/A1\/S1/);
  return app;
}

describe('RenameLocationScreen', () => {
  it.each([
    ['Rename section', 'A1/X9'],
    ['Rename area', 'X9/S1'],
  ])('keeps the section open after %s', async (action, expectedLocation) => {
    await openSection();
    await pressButton(action);
    await typeText('New name', 'X9');
    await pressButton('Rename');
    expect(screen.getByText(expectedLocation)).toBeOnTheScreen();
    expect(getButton(/Rolled Oats/)).toBeOnTheScreen();
  });

  it.each([
    ['', 'Section is required'],
    ['012345678905', 'A product was scanned into Section'],
    ['Freezer', 'Section Freezer will not fit an ASC export'],
    ['s2', 'Section S2 already has 2 entries'],
  ])('responds to the name "%s" with "%s"', async (name, message) => {
    await openSection();
    await pressButton('Rename section');
    await typeText('New name', name);
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('discards a typed name only after confirmation', async () => {
    await openSection();
    await pressButton('Rename section');
    await typeText('New name', 'X9');
    await pressButton('Cancel');
    expect(screen.getByLabelText('New name')).toHaveDisplayValue('X9');
    await pressButton('Discard');
    expect(screen.getByText('A1/S1')).toBeOnTheScreen();
  });

  it('does not rename on Enter', async () => {
    const { store } = await openSection();
    await pressButton('Rename section');
    await submitText('New name', '4011');
    expect(listEntries(store)[0].section).toBe('S1');
  });

  it('merges into an existing section on Merge', async () => {
    const { store } = await openSection();
    await pressButton('Rename section');
    await typeText('New name', 'S2');
    await pressButton('Merge');
    expect(listEntries(store)[0].section).toBe('S2');
  });

  it('warns before a merge in which one section has reference figures', async () => {
    await openSection();
    await pressButton(/Outside company/);
    await submitText('Outside quantity', '4');
    await pressButton('Back');
    await pressButton('Rename section');
    await typeText('New name', 'S2');
    expect(
      screen.getByText('Check the outside count afterwards'),
    ).toBeOnTheScreen();
  });
});
