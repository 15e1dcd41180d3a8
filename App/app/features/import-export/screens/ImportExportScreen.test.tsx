import { screen } from '@testing-library/react-native';

import { getButton } from '../../../../test/screenHelpers';
import { openImportExport } from '../test/openImportExport';

const TRIAL_NOTICE = 'Trial: exports include the first 25 entries';

it('shows the trial banner in trial', async () => {
  await openImportExport();
  expect(screen.getByText(TRIAL_NOTICE)).toBeVisible();
});

it('shows no trial banner once unlocked', async () => {
  await openImportExport({ isUnlocked: true });
  expect(screen.queryByText(TRIAL_NOTICE)).not.toBeOnTheScreen();
});

it.each([
  ['in trial', { settings: { wifiHost: 'localhost' } }, /in the trial/],
  ['without a host', { isUnlocked: true }, /needs the computer's address/],
])('disables sending %s, with the reason', async (_title, dataset, reason) => {
  await openImportExport(dataset);
  expect(getButton('Send over Wi-Fi')).toBeDisabled();
  expect(screen.getByText(reason)).toBeVisible();
});
