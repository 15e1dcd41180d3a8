import '@shopify/flash-list/jestSetup';

import { ScrollView } from 'react-native';
import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { createEntry } from '@shelftally/data/test/factories';

import { renderApp } from '../../../../test/renderApp';
import {
  advanceTime,
  pressButton,
  sendLines,
} from '../../../../test/screenHelpers';
import { listEntries } from '../../../../test/storeHelpers';
import { commitEntryDeletion, commitEntryEdit } from '../thunks';

const ENTRY_COUNT = 30;

async function renderEntries() {
  const entries = Array.from({ length: ENTRY_COUNT }, (_, index) =>
    createEntry({ id: `entry-${index}`, code: `SKU${index}` }),
  );
  return renderApp({ entries, isUnlocked: true });
}

function listRowCodes() {
  return screen
    .getAllByTestId('recordCell')
    .map(cell => within(cell).getByText(/^SKU/).props.children);
}

async function scrollList(offset) {
  const [scrollView] = screen.container.queryAll(
    node => node.type === 'RCTScrollView',
  );
  await fireEvent.scroll(scrollView, {
    nativeEvent: { contentOffset: { x: 0, y: offset } },
  });
  await advanceTime(1000);
}

it('keeps the order while new entries reuse the views of old rows', async () => {
  await renderEntries();
  const codesBefore = listRowCodes();
  await sendLines('SKU100', 'SKU101');
  expect(listRowCodes()).toEqual([
    'SKU101',
    'SKU100',
    ...codesBefore.slice(0, -2),
  ]);
});

it('opens the new entry from a reused row', async () => {
  await renderEntries();
  await sendLines('SKU100');
  await pressButton(/SKU100/);
  expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
  expect(screen.getByText('SKU100')).toBeOnTheScreen();
});

it('fills the last row again when the newest entry is removed', async () => {
  await renderEntries();
  const codesBefore = listRowCodes();
  await sendLines('SKU100', '--');
  expect(listRowCodes()).toEqual(codesBefore);
});

it('adds each older entry once when the list is scrolled', async () => {
  await renderEntries();
  expect(listRowCodes().length).toBeLessThan(ENTRY_COUNT);
  await scrollList(10);
  expect(listRowCodes()).toEqual(
    Array.from({ length: ENTRY_COUNT }, (_, index) => `SKU${index}`).reverse(),
  );
});

it('stays scrolled when an older entry is edited or deleted', async () => {
  const { store } = await renderEntries();
  const [oldestEntry, secondEntry] = listEntries(store);
  await scrollList(10);
  ScrollView.prototype.scrollTo.mockClear();
  await act(async () => {
    await store.dispatch(
      commitEntryEdit(secondEntry, { quantity: 9, area: 'A1', section: 'S1' }),
    );
    await store.dispatch(commitEntryDeletion(oldestEntry));
  });
  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
  expect(listRowCodes()).toHaveLength(ENTRY_COUNT - 1);
});

it.each([
  ['an entry', 'SKU100'],
  ['a rejected scan', 'X'.repeat(200)],
])(
  'returns to its top, without the older rows, after %s',
  async (_name, line) => {
    await renderEntries();
    const rowCount = listRowCodes().length;
    await scrollList(10);
    ScrollView.prototype.scrollTo.mockClear();
    await sendLines(line);
    await scrollList(0);
    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith(
      expect.objectContaining({ y: 0 }),
    );
    expect(listRowCodes()).toHaveLength(rowCount);
  },
);
