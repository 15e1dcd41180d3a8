import { screen } from '@testing-library/react';

import {
  clickText,
  findTableRows,
  renderPage,
  submitDialog,
} from '../../../../test/renderPage';
import { startCountedVisit } from '../../../../test/testVisit';

let visit;
let user;
beforeEach(async () => {
  visit = await startCountedVisit();
  user = renderPage(visit, 'verify');
  await user.click(await screen.findByLabelText('Code or description'));
  await user.paste('oats');
  await clickText(user, 'Correct…');
});

it('corrects the quantity of an entry that was found by its description', async () => {
  await submitDialog(user, { Quantity: '4', Reason: 'Produce code keyed' });
  await screen.findByText('Corrected');
  expect(await findTableRows('Find entries')).toEqual([
    [
      'A1/S1',
      'Phone d1',
      'Rolled Oats 012345678905',
      '4Corrected',
      '2.50',
      '10.00',
      'Correct…',
    ],
  ]);
});

it('removes a line', async () => {
  await submitDialog(user, { Reason: 'Not ours' }, 'Remove this line');
  expect(await screen.findByText('No entry matches.')).toBeTruthy();
});

it('changes nothing without a reason', async () => {
  await submitDialog(user, { Quantity: '4' });
  await screen.findByText('Enter the reason for this correction');
  expect(await visit.getQuantity()).toBe(4020);
});
