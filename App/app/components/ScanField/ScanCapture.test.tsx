import { createRef } from 'react';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { dispatchCommand } from 'react-native/Libraries/ReactNative/RendererProxy';

import { createFakeNativeField } from '../../../test/fakes/createFakeNativeField';
import { createLineBuffer } from './lineBuffer';
import { ScanCapture } from './ScanCapture';

// The preset's TextInput mock has no event count, and so hides the race.
jest.mock('react-native/Libraries/Components/TextInput/TextInput', () =>
  jest.requireActual('react-native/Libraries/Components/TextInput/TextInput'),
);
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  dispatchCommand: jest.fn(),
}));

async function renderScanCapture() {
  const nativeField = createFakeNativeField();
  const lineBuffer = createLineBuffer();
  const lines = [];
  dispatchCommand.mockImplementation((_view, name, commandArguments) => {
    if (name === 'setTextAndSelection') {
      nativeField.queueCommand(commandArguments);
    }
  });
  await render(
    <ScanCapture
      inputRef={createRef()}
      lineBuffer={lineBuffer}
      label="Scan field"
      onEnter={() => lines.push(lineBuffer.takeLine())}
      onFocus={jest.fn()}
      onBlur={jest.fn()}
    />,
  );
  const field = screen.getByLabelText('Scan field');

  /** Delivers the queued events as one batch, with no render between them. */
  async function deliverEvents() {
    await act(() => {
      for (const { name, nativeEvent } of nativeField.takeEvents()) {
        field.props[name === 'change' ? 'onChange' : 'onSubmitEditing']({
          nativeEvent,
        });
      }
    });
  }
  return { nativeField, lines, field, deliverEvents };
}

it('captures 2,000 lines through delayed and coalesced events and dropped commands', async () => {
  const { nativeField, lines, deliverEvents } = await renderScanCapture();
  const lineArbitrary = fc.oneof(
    fc.constantFrom('012345678905', '012345678912', '1', '11'),
    fc.stringMatching(/^[0-9A-Z]{1,40}$/),
  );
  const expectedLines = fc.sample(lineArbitrary, 2000);
  const keys = [...expectedLines.map(line => `${line}\n`).join('')];
  const steps = fc.sample(
    fc.record({
      keyCount: fc.integer({ min: 1, max: 30 }),
      isCommandOnTime: fc.boolean(),
    }),
    keys.length,
  );

  for (const { keyCount, isCommandOnTime } of steps) {
    if (keys.length === 0) break;
    keys.splice(0, keyCount).forEach(nativeField.pressKey);
    await deliverEvents();
    if (isCommandOnTime) nativeField.applyCommands();
  }

  expect(lines).toEqual(expectedLines);
  // The run must include applied clears, dropped clears and coalesced events.
  expect(Math.min(...Object.values(nativeField.statistics))).toBeGreaterThan(
    10,
  );
});

it('captures one code repeated across applied clears', async () => {
  const { nativeField, lines, deliverEvents } = await renderScanCapture();
  for (let index = 0; index < 100; index++) {
    [...'012345678905\n'].forEach(nativeField.pressKey);
    await deliverEvents();
    nativeField.applyCommands();
  }
  expect(lines).toEqual(Array(100).fill('012345678905'));
  expect(nativeField.statistics.appliedClearCount).toBe(4);
});

it('returns a displaced caret to the end of the text', async () => {
  const { nativeField, field, deliverEvents } = await renderScanCapture();
  [...'12345\n'].forEach(nativeField.pressKey);
  await deliverEvents();
  await fireEvent(field, 'selectionChange', {
    nativeEvent: { selection: { start: 0, end: 0 } },
  });
  expect(dispatchCommand).toHaveBeenLastCalledWith(
    expect.anything(),
    'setTextAndSelection',
    [5, null, 5, 5],
  );
});
