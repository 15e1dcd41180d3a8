import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/renderApp';
import {
  advanceTime,
  fireFieldEvent,
  getToast,
  scanIntoField,
  submitText,
} from '../../../test/screenHelpers';
import { listEntries } from '../../../test/storeHelpers';
import { selectCurrentLocation } from './selectors';

const KEY_INTERVAL_MS = 10;

/** Starts the scan one key interval after the field's focus event. */
async function scanAtFocus(label, code) {
  const field = screen.getByLabelText(label);
  await fireFieldEvent(field, 'focus');
  for (let length = 1; length <= code.length; length++) {
    await fireFieldEvent(
      field,
      'change',
      code.slice(0, length),
      KEY_INTERVAL_MS,
    );
  }
  await fireFieldEvent(field, 'submitEditing', code, KEY_INTERVAL_MS);
  await advanceTime(0);
}

it('warns about a short code scanned into Section', async () => {
  await renderApp();
  await scanAtFocus('Section', '4011');
  expect(getToast().getByText(/If that was a product/)).toBeOnTheScreen();
});

it('warns about a code scanned into Section after rejected keys there', async () => {
  await renderApp();
  await submitText('Section', '*24');
  await scanAtFocus('Section', 'XKU42');
  expect(
    getToast().getByText(/now XKU42\. If that was a product/),
  ).toBeOnTheScreen();
});

it('warns about a scanned code that starts like the selected section', async () => {
  await renderApp();
  await scanAtFocus('Section', 'SKU42');
  expect(
    getToast().getByText(/now SKU42\. If that was a product/),
  ).toBeOnTheScreen();
});

it('does not join a scan to the text of Area', async () => {
  const { store } = await renderApp();
  await scanIntoField('Area', '4011');
  expect(selectCurrentLocation(store.getState()).area).toBe('A1');
  expect(
    getToast().getByText('A product was scanned into Area'),
  ).toBeOnTheScreen();
});

it('does not count the end of a scan that began before the focus', async () => {
  const { store } = await renderApp();
  await scanAtFocus('Scan field', '5678905');
  expect(listEntries(store)).toEqual([]);
  expect(getToast().getByText('The scan was interrupted')).toBeOnTheScreen();
});
