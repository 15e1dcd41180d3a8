import { screen } from '@testing-library/react';

import {
  clickText,
  findTableRows,
  renderPage,
} from '../../../../test/renderPage';
import { startTestCombiner } from '../../../../test/testCombiner';
import { OATS, startCountedVisit } from '../../../../test/testVisit';

it('asks for a master with book quantities', async () => {
  renderPage(await startTestCombiner(), 'variance');
  expect(
    await screen.findByText(/^Load an item master with an on-hand column/),
  ).toBeTruthy();
});

it('compares the corrected count with the books, with the uncounted items of a chosen department', async () => {
  const visit = await startCountedVisit();
  await visit.adjustEntry(OATS.code, '6');
  const user = renderPage(visit, 'variance');
  await clickText(user, '0 departments');
  await user.click(screen.getByLabelText('Grocery'));
  await screen.findByText('Green Tea');
  expect(await findTableRows('Largest differences')).toEqual([
    ['Green Tea TEA', '3', '0', '-3', '-12.00', '-6.00'],
    ['Rolled Oats 012345678905', '5', '6', '+1', '+2.50', '+1.00'],
    ['Merlot WINE', '2', '2', '0', '0.00', '0.00'],
  ]);
});
