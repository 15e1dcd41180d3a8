import { DeviceEventEmitter } from 'react-native';
import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { createEntries } from '@shelftally/data/test/factories';

import { FIXED_LAYOUT_FONT_SCALE } from '@app/theme/metrics';

import { renderApp } from '../../../../test/renderApp';
import {
  advanceTime,
  openTab,
  pressButton,
  sendLines,
} from '../../../../test/screenHelpers';

const TAB_BAR_HEIGHT = 49;

async function renderErrorToast() {
  await renderApp({ settings: { minLen: 8 } });
  await sendLines('1234');
}

it('is positioned above the tab bar', async () => {
  await renderErrorToast();
  expect(screen.getByTestId('toastBounds')).toHaveStyle({
    bottom: TAB_BAR_HEIGHT,
  });
});

it('moves above the system keyboard', async () => {
  await renderErrorToast();
  await act(() =>
    DeviceEventEmitter.emit('keyboardDidShow', {
      endCoordinates: { height: 300 },
    }),
  );
  expect(screen.getByTestId('toastBounds')).toHaveStyle({ bottom: 300 });
});

it('moves above the in-app keypad', async () => {
  await renderErrorToast();
  await pressButton('Scan');
  await fireEvent(screen.getByTestId('keypadDock'), 'layout', {
    nativeEvent: { layout: { height: 200 } },
  });
  expect(screen.getByTestId('toastBounds')).toHaveStyle({
    bottom: TAB_BAR_HEIGHT + 200,
  });
});

it('limits its text scale, because it cannot scroll', async () => {
  await renderErrorToast();
  expect(within(screen.getByRole('alert')).getByText(/length/)).toHaveProp(
    'maxFontSizeMultiplier',
    FIXED_LAYOUT_FONT_SCALE,
  );
});

it('closes when it is pressed', async () => {
  await renderErrorToast();
  await fireEvent.press(screen.getByRole('alert'));
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

it('closes when another tab opens', async () => {
  await renderErrorToast();
  await openTab('Totals');
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

it('closes after its timeout', async () => {
  await renderErrorToast();
  await advanceTime(5000);
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

it('restarts its timeout when the same error repeats', async () => {
  await renderErrorToast();
  await advanceTime(4000);
  await sendLines('1234');
  await advanceTime(4000);
  expect(screen.getByRole('alert')).toBeOnTheScreen();
});

it('hides an error when the next scan is accepted', async () => {
  await renderErrorToast();
  await sendLines('012345678905');
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

it('keeps the trial notice through the next scan', async () => {
  await renderApp({ entries: createEntries(25) });
  await sendLines('012345678905', '012345678905');
  expect(screen.getByRole('alert')).toHaveTextContent(/Trial/);
});
