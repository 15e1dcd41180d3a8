import path from 'node:path';
import { screen } from '@testing-library/react';

import {
  clickText,
  renderPage,
  submitDialog,
} from '../../../../test/renderPage';
import { startTestCombiner } from '../../../../test/testCombiner';
import { startCountedVisit } from '../../../../test/testVisit';

it('starts the first count', async () => {
  const combiner = await startTestCombiner({ isParentDirectory: true });
  const user = renderPage(combiner);
  await screen.findByText(/^No counts yet/);
  await clickText(user, 'New count…');
  await submitDialog(user, { Name: 'Main Street' }, 'Start');
  await screen.findByRole('heading', { name: 'Board' });
  expect((await combiner.getJson('overview')).countName).toBe('Main Street');
});

it('opens a listed count', async () => {
  const visit = await startCountedVisit();
  await visit.stop();
  const user = renderPage(
    await startTestCombiner({
      directory: path.dirname(visit.directory),
      isParentDirectory: true,
    }),
  );
  await clickText(user, 'Open');
  expect(
    await screen.findByRole('link', { name: 'S1 Counted 10,067.50' }),
  ).toBeTruthy();
});
