import { screen, waitFor } from '@testing-library/react';

import { createRecord } from '../../../../test/factories';
import { pairTestDevice } from '../../../../test/pairTestDevice';
import { renderPage } from '../../../../test/renderPage';
import { startCountedVisit } from '../../../../test/testVisit';

const TRIAL_RECORDS = Array.from({ length: 25 }, (_, index) =>
  createRecord('TEA', index, { section: 'S2' }),
);

const findCheckbox = () => screen.findByLabelText(/^Export anyway/);

function isAnyOutputEnabled() {
  return screen
    .getAllByRole('button', {
      name: /^(Excel|Detailed|Summarized|Code and|Print)/,
    })
    .some(button => !button.disabled);
}

it('asks nothing about a complete count', async () => {
  renderPage(await startCountedVisit(), 'export');
  await screen.findByText('Excel workbook');
  expect(screen.queryByLabelText(/^Export anyway/)).toBeNull();
  expect(isAnyOutputEnabled()).toBe(true);
});

it.each([
  ['an unfinished device', pairTestDevice, /Ana.*has not finished/],
  [
    "an upload of the trial's length",
    visit => visit.sendAcceptedUpload('d2', 40, TRIAL_RECORDS),
    /Phone d2.*cut by the trial/,
  ],
  [
    'a section that is not started',
    visit => visit.addPlanRange('S1', 'S3'),
    /S2.*Not started/,
  ],
  [
    'a section to recount',
    visit => visit.markSection('S3', 'recount'),
    /S3.*To recount/,
  ],
])(
  'disables the outputs until %s is accepted',
  async (_title, addOmission, expectedText) => {
    const visit = await startCountedVisit();
    await addOmission(visit);
    const user = renderPage(visit, 'export');
    const group = await screen.findByRole('region', {
      name: 'May be missing from the total (1)',
    });
    expect(group.textContent).toMatch(expectedText);
    expect(isAnyOutputEnabled()).toBe(false);

    await user.click(await findCheckbox());
    expect(isAnyOutputEnabled()).toBe(true);
  },
);

it('asks again for an omission that recurs, but not when one is resolved', async () => {
  const visit = await startCountedVisit();
  await pairTestDevice(visit);
  await visit.markSection('S3', 'recount');
  const user = renderPage(visit, 'export');
  await user.click(await findCheckbox());

  await visit.markSection('S3', null);
  await waitFor(() => expect(screen.queryByText('To recount')).toBeNull());
  expect(isAnyOutputEnabled()).toBe(true);

  await visit.markSection('S3', 'recount');
  await screen.findByText('To recount');
  expect(isAnyOutputEnabled()).toBe(false);
});
