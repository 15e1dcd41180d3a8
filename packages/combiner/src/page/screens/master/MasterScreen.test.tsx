import { screen } from '@testing-library/react';

import {
  findGroup,
  findTableRows,
  renderPage,
} from '../../../../test/renderPage';
import { startTestCombiner } from '../../../../test/testCombiner';

const CSV = 'UPC,Name,Tag\n1001,Tea,1.50\n1002,Jam,ask\n';

let user;
beforeEach(async () => {
  user = renderPage(await startTestCombiner(), 'item-master');
  localStorage.clear();
});

async function pickFile() {
  await user.upload(
    await screen.findByLabelText('Import item master…'),
    new File([CSV], 'items.csv'),
  );
}

async function importWithChosenPrice() {
  await pickFile();
  const question = await findGroup('Your choice is needed');
  await user.selectOptions(
    question.getByLabelText('Price'),
    'Tag (1.50 · ask)',
  );
  await findGroup('First rows');
  await user.click(screen.getByRole('button', { name: 'Import' }));
}

it('imports a file once its price column is chosen', async () => {
  await importWithChosenPrice();
  await screen.findByText('1 item loaded. 1 row rejected.');
  expect(await findTableRows('Rejected rows')).toEqual([
    ['3', 'The price "ask" is not a number'],
  ]);
});

it('remembers the chosen column, and names it', async () => {
  await importWithChosenPrice();
  await pickFile();
  await screen.findByText('Price: Tag');
  expect(await findTableRows('First rows')).toEqual([
    ['1001', 'Tea', '', '', '', '1.50'],
  ]);
});
