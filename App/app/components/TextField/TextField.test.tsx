import { useLayoutEffect } from 'react';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { dispatchCommand } from 'react-native/Libraries/ReactNative/RendererProxy';

import { TextField } from './TextField';

// The preset's TextInput mock sends no commands to the native field.
jest.mock('react-native/Libraries/Components/TextInput/TextInput', () =>
  jest.requireActual('react-native/Libraries/Components/TextInput/TextInput'),
);
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  dispatchCommand: jest.fn(),
}));
jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));

async function renderFocusedField(props) {
  dispatchCommand.mockClear();
  await render(
    <TextField
      label="Quantity"
      value="1"
      onChangeText={jest.fn()}
      {...props}
    />,
  );
  const field = screen.getByLabelText('Quantity');
  await fireEvent(field, 'focus');
  return field;
}

function listRequestedSelections() {
  return dispatchCommand.mock.calls
    .filter(([, name]) => name === 'setTextAndSelection')
    .map(([, , [, , start, end]]) => ({ start, end }));
}

it('selects its text on focus with selectTextOnFocus', async () => {
  await renderFocusedField({ selectTextOnFocus: true });
  expect(listRequestedSelections()).toEqual([{ start: 0, end: 1 }]);
});

it('selects its text when the focus event precedes its mount effects', async () => {
  function AutoFocusedField() {
    useLayoutEffect(() => screen.getByLabelText('Area').props.onFocus(), []);
    return <TextField selectTextOnFocus label="Area" value="A1" />;
  }
  // The layout effect can use `screen` only after a first render.
  await renderFocusedField();
  await screen.rerender(<AutoFocusedField />);
  expect(listRequestedSelections()).toEqual([{ start: 0, end: 2 }]);
});

it('selects nothing on focus without selectTextOnFocus', async () => {
  await renderFocusedField();
  expect(listRequestedSelections()).toEqual([]);
});

// Android sends no change event when "1" is typed over a selected "1".
it('does not select its text again after the caret moves', async () => {
  const field = await renderFocusedField({ selectTextOnFocus: true });
  await fireEvent(field, 'selectionChange', {
    nativeEvent: { selection: { start: 1, end: 1 } },
  });
  expect(listRequestedSelections()).toHaveLength(1);
});
