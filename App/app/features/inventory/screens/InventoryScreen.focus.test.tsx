import { Keyboard, TextInput } from 'react-native';
import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../../test/renderApp';
import {
  advanceTime,
  blurScanField,
  fireFieldEvent,
  getToast,
  openTab,
  pressButton,
  scanOnScreen,
  sendKeys,
  sendLines,
  submitText,
  typeText,
} from '../../../../test/screenHelpers';
import { listEntries } from '../../../../test/storeHelpers';

const CODE = '012345678905';

/** Returns the labels of the inputs that `runAction` calls focus() on. */
async function listFocusRequests(runAction) {
  const { focus } = TextInput.prototype;
  focus.mockClear();
  await runAction();
  return focus.mock.contexts.map(input => input.props['aria-label']);
}

describe('focus', () => {
  it.each(['Section', 'Quantity'])(
    'returns to the scan field after Enter in %s',
    async label => {
      await renderApp();
      expect(await listFocusRequests(() => submitText(label, '2'))).toEqual([
        'Scan field',
      ]);
    },
  );

  it.each([
    ['A2', 'Section'],
    ['A1', 'Section'],
    ['/A2/S2', 'Scan field'],
    [CODE, 'Scan field'],
  ])('moves after %s and Enter in Area to %s', async (text, expectedLabel) => {
    await renderApp();
    expect(await listFocusRequests(() => submitText('Area', text))).toEqual([
      expectedLabel,
    ]);
  });

  it('moves to Section when a changed area loses focus', async () => {
    await renderApp();
    await typeText('Area', 'A2');
    expect(
      await listFocusRequests(() =>
        fireFieldEvent(screen.getByLabelText('Area'), 'blur'),
      ),
    ).toEqual(['Section']);
  });

  it("returns to the scan field when another field's keypad is hidden", async () => {
    await renderApp();
    await fireEvent(screen.getByLabelText('Area'), 'focus');
    await pressButton('Show keypad');
    expect(await listFocusRequests(() => pressButton('Hide keypad'))).toEqual([
      'Scan field',
    ]);
  });

  it('returns to the scan field from the resume bar', async () => {
    await renderApp();
    await blurScanField();
    expect(
      await listFocusRequests(() => pressButton('Tap to resume scanning')),
    ).toEqual(['Scan field']);
  });

  it('dismisses the system keyboard on returning to the scan field', async () => {
    await renderApp();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    await submitText('Section', 'S2');
    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });

  it('offers to resume when the scan field loses focus', async () => {
    await renderApp();
    await blurScanField();
    expect(screen.getByText('Tap to resume scanning')).toBeOnTheScreen();
  });

  it('offers to resume when the scan field never gets focus', async () => {
    await renderApp();
    await advanceTime(1000);
    expect(screen.getByText('Tap to resume scanning')).toBeOnTheScreen();
  });

  it('removes the offer when the focus returns', async () => {
    await renderApp();
    await blurScanField();
    await fireFieldEvent(screen.getByLabelText('Scan field'), 'focus');
    expect(screen.queryByText('Tap to resume scanning')).not.toBeOnTheScreen();
  });

  it('rejects a scan that a loss of focus interrupts', async () => {
    await renderApp();
    await sendKeys('012345');
    await blurScanField();
    expect(getToast().getByText('The scan was interrupted')).toBeOnTheScreen();
  });

  it('rejects a scan while it offers to resume', async () => {
    await renderApp();
    await blurScanField();
    await scanOnScreen(CODE);
    expect(getToast().getByText(/^Scanning was paused/)).toBeOnTheScreen();
  });

  it('reads a whole code after a visit to another tab', async () => {
    const { store } = await renderApp();
    await sendLines(CODE);
    await openTab('Settings');
    await openTab('Inventory');
    await sendLines(CODE);
    expect(listEntries(store)).toMatchObject([{ code: CODE }, { code: CODE }]);
  });
});

it('holds the wake lock only while it is the focused screen', async () => {
  const { services } = await renderApp();
  expect(services.wakeLock.holderCount).toBe(1);
  await openTab('Settings');
  expect(services.wakeLock.holderCount).toBe(0);
});
