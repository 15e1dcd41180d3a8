import {
  cleanup,
  configure,
  render,
  screen,
  waitFor,
  within,
} from '@testing-library/react';
import userEvent, {
  PointerEventsCheckLevel,
} from '@testing-library/user-event';

import { createQueryClient } from '../src/page/api/queries';
import { App } from '../src/page/App';

// The page polls once a second, and a change waits for the disk.
configure({ asyncUtilTimeout: 10_000 });

let queryClient;

afterEach(() => {
  cleanup();
  queryClient?.clear();
});

/** Opens the page of a `startTestCombiner` at a route such as `totals?by=area`. */
export function renderPage({ pageUrl }, route = '') {
  globalThis.jsdom.reconfigure({ url: `${pageUrl}/#${route}` });
  queryClient = createQueryClient();
  // A garbage collection timer would keep Jest's process alive.
  queryClient.setQueryDefaults([], { gcTime: Infinity });
  queryClient.getDefaultOptions().mutations.gcTime = Infinity;
  render(<App queryClient={queryClient} />);
  // The real server answers at any time, so no `act` can enclose the updates.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  // No stylesheet is loaded, so the slow check of `pointer-events` cannot fail.
  return userEvent.setup({ pointerEventsCheck: PointerEventsCheckLevel.Never });
}

/** Resolves with the queries of the `RowGroup` that has `title`. */
export async function findGroup(title) {
  return within(await screen.findByRole('region', { name: title }));
}

/** Resolves with the cell texts of each body row in a group's table. */
export async function findTableRows(groupTitle) {
  const table = await (await findGroup(groupTitle)).findByRole('table');
  return Array.from(table.tBodies[0].rows, row =>
    Array.from(row.cells, cell => cell.textContent),
  );
}

/** Replaces the texts of the open dialog's fields, by label, and presses a button. */
export async function submitDialog(user, textsByLabel, buttonName = 'Save') {
  const dialog = within(await screen.findByRole('dialog'));
  for (const [label, text] of Object.entries(textsByLabel)) {
    await user.clear(dialog.getByLabelText(label));
    await user.paste(text);
  }
  await user.click(dialog.getByRole('button', { name: buttonName }));
}

export async function clickText(user, text) {
  const [element] = await screen.findAllByText(text);
  await user.click(element);
}

export async function waitForQueries() {
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
}
