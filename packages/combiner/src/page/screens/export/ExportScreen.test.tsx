import { cleanup, screen, waitFor } from '@testing-library/react';

import { findTableRows, renderPage } from '../../../../test/renderPage';
import { startTestCombiner } from '../../../../test/testCombiner';
import { startCountedVisit } from '../../../../test/testVisit';

const findButton = name => screen.findByRole('button', { name });

it('disables the downloads of an empty count', async () => {
  renderPage(await startTestCombiner(), 'export');
  expect((await findButton(/^Excel workbook/)).disabled).toBe(true);
});

it("saves the report's details", async () => {
  const visit = await startCountedVisit();
  const user = renderPage(visit, 'export');
  await user.click(await findButton(/^Store, company and date/));
  await user.type(screen.getByLabelText('Store'), 'Corner Shop{Enter}');
  await findButton(/Corner Shop$/);
  cleanup();
  expect(await (await visit.requestApi('report')).text()).toContain(
    'Corner Shop',
  );
});

it('downloads the stock file that it lists', async () => {
  const visit = await startCountedVisit();
  await visit.putChange('counted-departments', ['Grocery']);
  const createObjectUrl = jest.spyOn(URL, 'createObjectURL');
  // jsdom cannot navigate to the file.
  jest.spyOn(HTMLAnchorElement.prototype, 'click').mockReturnValue();
  const header = 'SKU,In stock [North],In stock [South]';
  const user = renderPage(visit, 'export');

  await user.upload(
    await screen.findByLabelText(/^Fill in/),
    new File([`${header}\nWINE,9,9\nTEA,9,9\n`], 'items.csv'),
  );
  await user.selectOptions(
    await screen.findByLabelText(/^Which location/),
    'South',
  );
  expect(await findTableRows('Set to zero (1)')).toEqual([
    ['TEA', 'Green Tea', '0'],
  ]);
  await user.click(await findButton(/^Download the stock file/));

  await waitFor(() => expect(createObjectUrl).toHaveBeenCalled());
  expect(await createObjectUrl.mock.lastCall[0].text()).toBe(
    `${header}\nWINE,9,2\nTEA,9,0\n`,
  );
});

it('keeps the price question when its answer rejects the stock file', async () => {
  const user = renderPage(await startCountedVisit(), 'export');
  await user.upload(
    await screen.findByLabelText(/^Fill in/),
    new File(
      ['Item Name,SKU,Price,New Quantity Main\nMerlot,WINE,18.00,\n'],
      'items.csv',
    ),
  );
  await user.selectOptions(
    await screen.findByLabelText(/today's prices/),
    'The item master, with WINE at 20.00',
  );
  await screen.findByText(/old prices/);
  await user.selectOptions(
    screen.getByLabelText(/today's prices/),
    'This file, with WINE at 18.00',
  );
  expect((await findButton(/^Download the stock file.*1 row/)).disabled).toBe(
    false,
  );
});

it('keeps the list of departments when choosing one opens a question', async () => {
  const user = renderPage(await startCountedVisit(), 'export');
  await user.upload(
    await screen.findByLabelText(/^Fill in/),
    new File(['Code,Stock,Sklep\nWINE,9,North\nTEA,9,South\n'], 'items.csv'),
  );
  await user.selectOptions(
    await screen.findByLabelText(/item's code/),
    'Code: WINE',
  );
  await user.selectOptions(
    await screen.findByLabelText(/takes the quantity/),
    'Stock: 9',
  );
  await user.click(await screen.findByLabelText('Grocery'));
  await screen.findByLabelText(/Which column names the store/);
  expect(screen.getByLabelText('Grocery').checked).toBe(true);
});
