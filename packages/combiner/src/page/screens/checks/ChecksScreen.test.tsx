import { screen } from '@testing-library/react';

import {
  findGroup,
  findTableRows,
  renderPage,
  submitDialog,
} from '../../../../test/renderPage';
import { startCountedVisit } from '../../../../test/testVisit';

let visit;
beforeEach(async () => {
  visit = await startCountedVisit();
});

it('stops warning about a gap that is marked as checked', async () => {
  const user = renderPage(visit, 'checks');
  await screen.findByRole('link', { name: 'Before you leave 1 to look at' });
  await user.click(await screen.findByLabelText('Checked: A1/S2'));
  expect(
    await screen.findByRole('link', { name: 'Before you leave' }),
  ).toBeTruthy();
});

it('compares the count with the plan', async () => {
  await visit.addPlanRange('S0', 'S1');
  renderPage(visit, 'checks');
  expect(await findTableRows('Sections not finished')).toEqual([
    ['A1/S0', 'Snacks', 'Not started'],
  ]);
  expect(await findTableRows('Sections not in the plan')).toEqual([
    ['A1/S3', '7', 'n/a'],
  ]);
  expect(screen.getByText('2 to look at')).toBeTruthy();
});

it('prices an unknown code', async () => {
  const user = renderPage(visit, 'checks');
  await user.click(
    await (await findGroup('Codes with no price')).findByText('Price…'),
  );
  await submitDialog(user, {
    Price: '1.50',
    Description: 'Lighter',
    Reason: 'Shelf label',
  });
  await screen.findByText('Every code has a price.');
  expect((await visit.getSection('S3')).retailAmount).toBe(105_000_000n);
});
