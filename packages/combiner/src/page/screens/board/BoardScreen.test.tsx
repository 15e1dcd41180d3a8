import { screen, within } from '@testing-library/react';

import {
  clickText,
  findGroup,
  findTableRows,
  renderPage,
} from '../../../../test/renderPage';
import { startTestCombiner } from '../../../../test/testCombiner';
import { startCountedVisit, WINE } from '../../../../test/testVisit';

it('offers the first steps in an empty count', async () => {
  renderPage(await startTestCombiner());
  expect((await findGroup('Get ready')).getAllByRole('link')).toHaveLength(3);
});

it('finds the skipped section, which is done once it is marked as empty', async () => {
  const visit = await startCountedVisit();
  await visit.addPlanRange('S1', 'S3');
  const user = renderPage(visit);
  await screen.findByText('66% done');
  await user.click(screen.getByRole('button', { name: 'Not started 1' }));
  await user.click(
    within(screen.getByRole('group', { name: 'A1' })).getByRole('link'),
  );
  await screen.findByRole('heading', { name: 'A1/S2 Snacks' });
  await clickText(user, 'Mark as empty');
  await clickText(user, 'Back');
  expect(await screen.findByText('100% done')).toBeTruthy();
});

it('compares the count with a chosen visit', async () => {
  const visit = await startCountedVisit([WINE]);
  await visit.putChange('visits/new', { name: 'tuesday' });
  const user = renderPage(visit);
  await user.selectOptions(
    await screen.findByLabelText('Compare with'),
    'monday',
  );
  expect(await findTableRows('Change by section')).toEqual([
    ['A1/S1', 'Not started', '40.00 2 units', '0.00 0 units', '-40.00 -2'],
  ]);
});
