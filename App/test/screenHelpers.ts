import { act, fireEvent, screen, within } from '@testing-library/react-native';

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function getToast() {
  return within(screen.getByRole('alert'));
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

/** FlashList recycles its cells, so only `index` gives their order on screen. */
export function getListRow(index) {
  const [row] = screen.container.queryAll(node => node.props.index === index);
  return within(row);
}

export async function pressButton(name) {
  await fireEvent.press(getButton(name));
  await advanceTime(0);
}

export async function pressRadio(name) {
  await fireEvent.press(screen.getByRole('radio', { name }));
  await advanceTime(0);
}

export async function openTab(title) {
  await fireEvent.press(screen.getAllByLabelText(title).at(-1));
  await advanceTime(0);
}

export async function typeText(label, text) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Replaces a field's text and presses Enter, which also blurs the field. */
export async function submitText(label, text) {
  const field = screen.getByLabelText(label);
  await fireEvent.changeText(field, text);
  await fireEvent(field, 'submitEditing', { nativeEvent: { text } });
  await fireEvent(field, 'blur');
  await advanceTime(0);
}

export async function setSwitch(label, isOn) {
  await fireEvent(screen.getByLabelText(label), 'valueChange', isOn);
  await advanceTime(0);
}

export async function blurScanField() {
  await fireEvent(screen.getByLabelText('Scan field'), 'blur');
  await advanceTime(0);
}

const nativeTextsByField = new WeakMap();

/** Sends hardware keys to the scan field, whose native text accumulates. */
export async function sendKeys(keys) {
  const field = screen.getByLabelText('Scan field');
  const text = (nativeTextsByField.get(field) ?? '') + keys;
  nativeTextsByField.set(field, text);
  await fireEvent.changeText(field, text);
}

/** Sends each line and its Enter, as a scanner or a ten-key pad does. */
export async function sendLines(...lines) {
  for (const line of lines) {
    await sendKeys(line);
    const field = screen.getByLabelText('Scan field');
    await fireEvent(field, 'submitEditing', {
      nativeEvent: { text: nativeTextsByField.get(field) },
    });
    await advanceTime(0);
  }
}
