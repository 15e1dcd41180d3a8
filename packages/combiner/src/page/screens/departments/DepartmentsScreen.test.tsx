import { screen } from '@testing-library/react';

import { createRecord } from '../../../../test/factories';
import {
  clickText,
  findTableRows,
  renderPage,
  submitDialog,
} from '../../../../test/renderPage';
import { startTestCombiner } from '../../../../test/testCombiner';
import { startCountedVisit } from '../../../../test/testVisit';

it('names the department of a price line, whose margin then gives its cost', async () => {
  const visit = await startTestCombiner();
  await visit.sendAcceptedUpload('d1', 10, [
    createRecord('D5@2.49', 1, { quantity: 24 }),
  ]);
  const user = renderPage(visit, 'departments');
  await clickText(user, 'Edit…');
  await submitDialog(user, { Name: 'Candy', 'Margin in %': '25' });
  await screen.findByText('25%');
  await clickText(user, 'Totals');
  await clickText(user, 'By department');
  expect(await findTableRows('Departments')).toEqual([
    ['Candy', '1', '24', '59.76', '44.82'],
  ]);
});

it('fills the list from the master', async () => {
  const user = renderPage(await startCountedVisit(), 'departments');
  await clickText(user, 'Add 2 departments from the item master');
  expect(await findTableRows('Departments')).toEqual([
    ['1', 'Grocery', '', 'Edit…'],
    ['2', 'Liquor', '', 'Edit…'],
  ]);
});
