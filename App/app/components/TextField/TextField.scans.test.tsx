import { useState } from 'react';
import { fireEvent, render, screen } from '@testing-library/react-native';

import {
  fireFieldEvent,
  scanIntoField,
  sendFieldKeys,
} from '../../../test/screenHelpers';
import { StrayScanContext } from '../ScanRouter/StrayScanContext';
import { TextField } from './TextField';

jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));

const BARCODE = '012345678905';

/** Renders a focused field, and records what it reports in `calls`. */
async function renderField(initialText, props) {
  jest.useFakeTimers();
  const calls = [];
  function Field() {
    const [text, setText] = useState(initialText);
    return (
      <StrayScanContext value={scan => calls.push(['reject', scan])}>
        <TextField
          label="Quantity"
          value={text}
          onChangeText={setText}
          onSubmit={line => calls.push(['submit', line])}
          onBlur={line => calls.push(['blur', line])}
          {...props}
        />
      </StrayScanContext>
    );
  }
  await render(<Field />);
  const field = screen.getByLabelText('Quantity');
  await fireEvent(field, 'focus');
  return { field, calls };
}

async function pressEnter(field, delayMs) {
  await fireFieldEvent(field, 'submitEditing', field.props.value, delayMs);
}

async function sendNativeTexts(field, texts, intervalMs) {
  for (const text of texts) {
    await fireFieldEvent(field, 'change', text, intervalMs);
  }
}

describe('a scan', () => {
  it.each([BARCODE, '4011', 'SKU-4471B', '999'])(
    'of %s is rejected and leaves the text',
    async code => {
      const { field, calls } = await renderField('24');
      await scanIntoField('Quantity', code);
      expect(calls).toEqual([['reject', code]]);
      expect(field).toHaveDisplayValue('24');
    },
  );

  it('is rejected when its keys coalesce into one event', async () => {
    const { field, calls } = await renderField('24');
    await sendNativeTexts(field, ['244011']);
    await pressEnter(field, 10);
    expect(calls).toEqual([['reject', '4011']]);
  });

  it('is rejected at a caret inside the text', async () => {
    const { field, calls } = await renderField('A2');
    await sendNativeTexts(field, ['A42', 'A402', 'A4012', 'A40112'], 10);
    await pressEnter(field, 10);
    expect(calls).toEqual([['reject', '4011']]);
    expect(field).toHaveDisplayValue('A2');
  });

  it('of a short code is rejected at 60 ms a key', async () => {
    const { field, calls } = await renderField('24');
    await sendFieldKeys(field, '4011', 60);
    await pressEnter(field, 60);
    expect(calls).toEqual([['reject', '4011']]);
  });

  it('of a barcode is rejected at a typing speed', async () => {
    const { field, calls } = await renderField('24');
    await sendFieldKeys(field, BARCODE, 120);
    await pressEnter(field, 120);
    expect(calls).toEqual([['reject', BARCODE]]);
  });

  it('of a barcode is rejected whole when the connection stalls', async () => {
    const { field, calls } = await renderField('');
    await sendNativeTexts(field, ['0', '01', '012'], 10);
    await sendNativeTexts(field, ['0123'], 400);
    await sendNativeTexts(field, [BARCODE], 80);
    await pressEnter(field, 10);
    expect(calls).toEqual([['reject', BARCODE]]);
    expect(field).toHaveDisplayValue('');
  });

  it('restores the selected text that it replaced, each time', async () => {
    const { field, calls } = await renderField('41', {
      selectTextOnFocus: true,
    });
    for (const code of ['4011', '4021']) {
      await sendNativeTexts(field, [code]);
      await pressEnter(field, 10);
    }
    expect(calls).toEqual([
      ['reject', '4011'],
      ['reject', '4021'],
    ]);
    expect(field).toHaveDisplayValue('41');
  });

  it('keeps the keys typed before it', async () => {
    const { field } = await renderField('');
    await sendFieldKeys(field, '50', 200);
    await scanIntoField('Quantity', '4011');
    expect(field).toHaveDisplayValue('50');
  });

  it('is rejected before a blur that ends it', async () => {
    const { field, calls } = await renderField('24');
    await sendFieldKeys(field, '4011');
    await fireFieldEvent(field, 'blur', '244011', 10);
    expect(calls).toEqual([
      ['reject', '4011'],
      ['blur', '24'],
    ]);
  });

  it('is rejected when it ends in a line break', async () => {
    const { field, calls } = await renderField('24');
    await sendFieldKeys(field, '4011\n');
    expect(calls).toEqual([['reject', '4011']]);
  });

  it('goes to onScan when the field has one', async () => {
    const onScan = jest.fn();
    const { calls } = await renderField('oats', { onScan });
    await scanIntoField('Quantity', '4011');
    expect(onScan.mock.calls).toEqual([['4011']]);
    expect(calls).toEqual([]);
  });

  it('is submitted as text with acceptsScans', async () => {
    const { calls } = await renderField('', { acceptsScans: true });
    await scanIntoField('Quantity', '4011');
    expect(calls).toEqual([['submit', '4011']]);
  });

  it.each([
    ['follows the text', ['01044', '010440', '01044011'], '4011'],
    ['replaces a text that starts like it', ['0', '01', '0105'], '0105'],
  ])(
    'is reported with acceptsScans when it %s',
    async (_title, nativeTexts, expectedText) => {
      const onSubmit = jest.fn();
      const { field } = await renderField('0104', {
        acceptsScans: true,
        onSubmit,
      });
      await sendNativeTexts(field, nativeTexts, 10);
      await pressEnter(field, 10);
      expect(onSubmit).toHaveBeenCalledWith(nativeTexts.at(-1), expectedText);
    },
  );
});

describe('typed text', () => {
  it('is submitted at the speed of a fast ten-key operator', async () => {
    const { field, calls } = await renderField('');
    await sendFieldKeys(field, '4011', 80);
    await pressEnter(field, 80);
    expect(calls).toEqual([['submit', '4011']]);
  });

  it.each([
    ['its keys coalesce', ['5000'], 80],
    ['its last keys coalesce', ['5', '5000'], 100],
    ['its three keys overlap', ['1', '12', '120'], 45],
  ])('is submitted when %s', async (_title, nativeTexts, intervalMs) => {
    const { field, calls } = await renderField('');
    for (const text of nativeTexts) {
      const keyCount = text.length - field.props.value.length;
      await sendNativeTexts(field, [text], keyCount * intervalMs);
    }
    await pressEnter(field, intervalMs);
    expect(calls).toEqual([['submit', nativeTexts.at(-1)]]);
  });

  it('is submitted when only its last keys are fast', async () => {
    const { field, calls } = await renderField('');
    await sendNativeTexts(field, ['a', 'a@', 'a@b', 'a@b.'], 180);
    await sendNativeTexts(field, ['a@b.c', 'a@b.co', 'a@b.com'], 50);
    await pressEnter(field, 50);
    expect(calls).toEqual([['submit', 'a@b.com']]);
  });

  it.each(['http://127.0.0.1:9000', BARCODE])(
    'is submitted after a paste of %s',
    async text => {
      const { field, calls } = await renderField('');
      await sendNativeTexts(field, [text]);
      await pressEnter(field, 300);
      expect(calls).toEqual([['submit', text]]);
    },
  );
});

describe('a line break', () => {
  it.each([
    ['at the end', '', ['1', '12', '12\n']],
    ['inside the text', '12', ['1\n2']],
    ['coalesced with its keys', '', ['12\n']],
    ['at the end of a paste', '', ['12\r\n']],
  ])('%s submits the line', async (_position, initialText, nativeTexts) => {
    const { field, calls } = await renderField(initialText);
    await sendNativeTexts(field, nativeTexts, 200);
    expect(calls).toEqual([['submit', '12']]);
    expect(field).toHaveDisplayValue('12');
  });

  it('does not replace the selected text', async () => {
    const { field, calls } = await renderField('S1', {
      selectTextOnFocus: true,
    });
    await sendNativeTexts(field, ['\n']);
    expect(calls).toEqual([['submit', 'S1']]);
  });

  it('separates the line from a scan in the same event', async () => {
    const { field, calls } = await renderField('');
    await sendNativeTexts(field, [`12\n${BARCODE}`]);
    expect(calls).toEqual([
      ['submit', '12'],
      ['reject', BARCODE],
    ]);
  });

  it('submits once when a scan precedes its removal from the native text', async () => {
    const { field, calls } = await renderField('');
    await sendNativeTexts(field, ['12\n', `12\n${BARCODE}`]);
    await pressEnter(field, 10);
    expect(calls).toEqual([
      ['submit', '12'],
      ['reject', BARCODE],
    ]);
  });
});
