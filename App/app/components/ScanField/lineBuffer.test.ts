import { createLineBuffer } from './lineBuffer';

it('applies a backspace to the line in progress', () => {
  const lineBuffer = createLineBuffer();
  ['12', '129', '12', '123'].forEach(lineBuffer.applyNativeText);
  expect(lineBuffer.takeLine()).toBe('123');
});

it('ignores a backspace into a line that was already taken', () => {
  const lineBuffer = createLineBuffer();
  lineBuffer.applyNativeText('123');
  lineBuffer.takeLine();
  ['12', '123', '1234'].forEach(lineBuffer.applyNativeText);
  expect(lineBuffer.takeLine()).toBe('34');
});

it('does not request a clear of the native text during a line', () => {
  const lineBuffer = createLineBuffer();
  lineBuffer.applyNativeText('7'.repeat(300));
  expect(lineBuffer.shouldClearNativeText()).toBe(false);
});
