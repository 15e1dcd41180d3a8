import { createLineBuffer } from './lineBuffer';

/** Applies each native text, and returns the lines that line breaks ended. */
function applyTexts(lineBuffer, texts) {
  const lines = [];
  for (const text of texts) {
    lineBuffer.applyNativeText(text, 0, () =>
      lines.push(lineBuffer.takeLine()),
    );
  }
  return lines;
}

it('applies a backspace to the line in progress', () => {
  const lineBuffer = createLineBuffer();
  applyTexts(lineBuffer, ['12', '129', '12', '123']);
  expect(lineBuffer.takeLine()).toBe('123');
});

it('ignores a backspace into a line that was already taken', () => {
  const lineBuffer = createLineBuffer();
  applyTexts(lineBuffer, ['123']);
  lineBuffer.takeLine();
  applyTexts(lineBuffer, ['12', '123', '1234']);
  expect(lineBuffer.takeLine()).toBe('34');
});

it('does not request a clear of the native text during a line', () => {
  const lineBuffer = createLineBuffer();
  applyTexts(lineBuffer, ['7'.repeat(300)]);
  expect(lineBuffer.shouldClearNativeText()).toBe(false);
});

it.each(['\n', '\r', '\r\n'])('ends a line once at each %j', lineBreak => {
  const lineBuffer = createLineBuffer();
  const text = ['24', '4011', '01'].join(lineBreak);
  expect(applyTexts(lineBuffer, ['2', text, `${text}2`])).toEqual([
    '24',
    '4011',
  ]);
  expect(lineBuffer.getLine()).toBe('012');
});

it('gives the time since the previous event to the first key of each event', () => {
  const lineBuffer = createLineBuffer();
  lineBuffer.applyNativeText('5', 100, jest.fn());
  lineBuffer.applyNativeText('5012', 700, jest.fn());
  lineBuffer.applyNativeText('50123', 710, jest.fn());
  expect(lineBuffer.getKeyIntervals()).toEqual([100, 600, 0, 0, 10, 0]);
});

it('ends the intervals with the time before a submit event', () => {
  const lineBuffer = createLineBuffer();
  lineBuffer.applyNativeText('120', 500, jest.fn());
  lineBuffer.applyNativeText('120', 650, jest.fn());
  expect(lineBuffer.getKeyIntervals()).toEqual([500, 0, 0, 150]);
});

describe('the focus interval', () => {
  function createBufferAfterFirstLine() {
    const lineBuffer = createLineBuffer();
    lineBuffer.recordFocus(0);
    applyTexts(lineBuffer, ['012345678905\n']);
    return lineBuffer;
  }

  it('does not apply to the second scan of a batch', () => {
    const lineBuffer = createBufferAfterFirstLine();
    applyTexts(lineBuffer, ['012345678905\n4']);
    expect(lineBuffer.getFocusInterval()).toBe(Infinity);
  });

  it('does not apply to a later line of the in-app keypad', () => {
    const lineBuffer = createBufferAfterFirstLine();
    lineBuffer.setLine('5');
    expect(lineBuffer.getFocusInterval()).toBe(Infinity);
  });
});
