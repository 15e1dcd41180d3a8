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
  user = renderPage(visit, 'plan?area=A1&section=S1');
});

it('marks the section as verified, also on a double click', async () => {
  await user.dblClick(await screen.findByText('Mark as verified'));
  await screen.findByText('Verified');
  expect(await visit.listRows('suggestions-by-value')).toMatchObject([
    { section: 'S3' },
  ]);
});

it('prints every entry with a blank for the quantity found', async () => {
  await clickText(user, 'Print for checking…');
  expect(await findTableRows('Section check: A1/S1')).toEqual([
    ['012345678905', 'Rolled Oats', '2.50', '4,011', ''],
    ['WINE', 'Merlot', '20.00', '2', ''],
  ]);
});

it('renames the section and shows it under its new name', async () => {
  await clickText(user, 'Rename…');
  await submitDialog(user, { Section: 'S2', Reason: 'Wrong tag' });
  await screen.findByRole('heading', { name: 'A1/S2' });
  expect(await findTableRows('Entries')).toHaveLength(2);
});

it("removes a phone's count of the section", async () => {
  await clickText(user, 'Remove…');
  await submitDialog(user, { Reason: 'Counted twice' }, 'Remove');
  await screen.findByText('The total has no entries in this section.');
  expect(await visit.getQuantity()).toBe(7);
});
