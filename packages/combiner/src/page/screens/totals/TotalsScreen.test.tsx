import { screen, waitFor } from '@testing-library/react';

import { createRecord } from '../../../../test/factories';
import {
  clickText,
  findTableRows,
  renderPage,
} from '../../../../test/renderPage';
import { startTestCombiner } from '../../../../test/testCombiner';
import { startCountedVisit } from '../../../../test/testVisit';

it('opens a found section, and keeps the search on the way back', async () => {
  const user = renderPage(await startCountedVisit(), 'totals');
  await user.type(
    await screen.findByLabelText('Find an area or section'),
    's3',
  );
  await clickText(user, 'A1/S3');
  await screen.findByText('999');
  await clickText(user, 'Back');
  await waitFor(async () =>
    expect(await findTableRows('Sections')).toEqual([
      ['A1/S3', '1', '7', 'n/a'],
    ]),
  );
});

it('values price lines with no master', async () => {
  const visit = await startTestCombiner();
  await visit.sendAcceptedUpload('d1', 10, [
    createRecord('D5@2.49', 1, { quantity: 24 }),
  ]);
  renderPage(visit, 'totals?by=department');
  expect(await findTableRows('Departments')).toEqual([
    ['Department 5', '1', '24', '59.76', 'n/a'],
  ]);
});
