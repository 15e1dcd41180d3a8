import { screen } from '@testing-library/react';

import { pairTestDevice } from '../../../../test/pairTestDevice';
import {
  clickText,
  renderPage,
  submitDialog,
} from '../../../../test/renderPage';
import { startTestCombiner } from '../../../../test/testCombiner';

let combiner;
let user;
beforeEach(async () => {
  combiner = await startTestCombiner();
  user = renderPage(combiner, 'rules');
});

it('serves the changed rules to a paired device', async () => {
  await user.click(await screen.findByLabelText('Decimal quantities'));
  await clickText(user, 'Change the limits…');
  await submitDialog(user, { 'Maximum quantity': '500' });
  await screen.findByText('500');
  const device = await pairTestDevice(combiner);
  expect((await device.getJson('setup')).settings).toMatchObject({
    allowDecimalQuantities: true,
    maxQty: 500,
  });
});

it.each([
  ['Maximum length', 'ten', 'Enter a whole number from 1 to 64'],
  ['Minimum length', '30', 'Minimum length cannot be more than maximum length'],
])('rejects a %s of %s', async (label, text, expectedText) => {
  await clickText(user, 'Change the limits…');
  await submitDialog(user, { [label]: text });
  expect((await screen.findByRole('alert')).textContent).toBe(expectedText);
});
