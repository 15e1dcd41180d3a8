import { fireEvent, render, screen } from '@testing-library/react-native';

import { englishLocalizer } from '@shelftally/data/i18n/englishLocalizer';

import { LocalizerContext } from '@app/i18n/LocalizerContext';

import {
  advanceTime,
  doubleTapButton,
  getButton,
  pressButton,
} from '../../../test/screenHelpers';
import { ActionRow } from '../ActionRow/ActionRow';
import { DestructiveActionRow } from '../ActionRow/DestructiveActionRow';
import { KeypadKey } from '../Keypad/KeypadKey';
import { TextButton } from '../TextButton/TextButton';
import { DoubleTapGuard } from './DoubleTapGuard';

async function renderControls() {
  jest.useFakeTimers();
  const onPress = jest.fn();
  await render(
    <LocalizerContext value={englishLocalizer}>
      <DoubleTapGuard>
        <TextButton label="Import" onPress={onPress} />
        <ActionRow label="Export" onPress={onPress} />
        <DestructiveActionRow
          label="Delete"
          question="Delete it?"
          confirmLabel="Yes, delete"
          onConfirm={onPress}
        />
        <KeypadKey label="1" onPress={onPress} />
      </DoubleTapGuard>
    </LocalizerContext>,
  );
  return onPress;
}

function queryOverlay() {
  return screen.queryByTestId('doubleTapOverlay', {
    includeHiddenElements: true,
  });
}

it.each(['Import', 'Export'])(
  'presses %s once for a double tap',
  async name => {
    const onPress = await renderControls();
    await doubleTapButton(name);
    expect(onPress).toHaveBeenCalledTimes(1);
  },
);

it('does not press the control that appears under a double tap', async () => {
  const onPress = await renderControls();
  await doubleTapButton('Delete', 'Yes, delete');
  expect(onPress).not.toHaveBeenCalled();
});

it('removes a confirmation once it is accepted', async () => {
  await renderControls();
  await pressButton('Delete');
  await pressButton('Yes, delete');
  expect(screen.queryByText('Yes, delete')).not.toBeOnTheScreen();
});

it('accepts an immediate tap at another position', async () => {
  const onPress = await renderControls();
  await pressButton('Import');
  await pressButton('Export');
  expect(onPress).toHaveBeenCalledTimes(2);
});

it('accepts a tap at the same position after the timeout', async () => {
  const onPress = await renderControls();
  await fireEvent.press(getButton('Import'));
  await advanceTime(400);
  await fireEvent.press(getButton('Import'));
  expect(onPress).toHaveBeenCalledTimes(2);
});

it('covers the tapped position until the timeout', async () => {
  await renderControls();
  await fireEvent.press(getButton('Import'), {
    nativeEvent: { pageX: 300, pageY: 40 },
  });
  expect(queryOverlay()).toHaveStyle({ left: 300, top: 40 });
  await advanceTime(400);
  expect(queryOverlay()).toBeNull();
});

it('presses a keypad key twice for a double tap', async () => {
  const onPress = await renderControls();
  await doubleTapButton('1');
  expect(onPress).toHaveBeenCalledTimes(2);
});
