import { screen } from '@testing-library/react';

import { createRecord } from '../../test/factories';
import { findTableRows, renderPage } from '../../test/renderPage';
import { startTestCombiner } from '../../test/testCombiner';

let combiner;
beforeEach(async () => {
  combiner = await startTestCombiner();
});
afterEach(() => jest.restoreAllMocks());

it('shows an upload that arrives while the page is open', async () => {
  renderPage(combiner, 'totals');
  await screen.findByText('No sections counted yet.');
  await combiner.sendAcceptedUpload('d1', 10, [
    createRecord('X', 1, { quantity: 4 }),
  ]);
  expect(await findTableRows('Sections')).toEqual([['A1/S1', '1', '4', 'n/a']]);
});

it('reports a stopped combiner', async () => {
  renderPage(combiner, 'totals');
  await screen.findByText('No sections counted yet.');
  await combiner.stop();
  expect((await screen.findByRole('alert')).textContent).toMatch(
    /^The combiner is not answering/,
  );
});

it('keeps the sidebar when a screen throws', async () => {
  const fetchResponse = fetch;
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation(async (url, init) =>
      url.includes('lists/sections')
        ? Response.json({ rowCount: 1 })
        : fetchResponse(url, init),
    );
  const user = renderPage(combiner, 'totals');
  await screen.findByText(
    'This screen could not be shown. The count is saved.',
  );
  await user.click(screen.getByRole('link', { name: 'Before you leave' }));
  expect(await screen.findByText('No gaps.')).toBeTruthy();
});
