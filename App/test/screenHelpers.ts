import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { LINE_DISPLAY_DELAY_MS } from '@app/components/ScanField/useDisplayedLine';

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function getToast() {
  return within(screen.getByRole('alert'));
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function getListRow(index) {
  return within(screen.getAllByTestId('recordCell')[index]);
}

let tapCount = 0;

/** Each tap has its own position, so that no two are taken for a double tap. */
function createTap() {
  tapCount += 1;
  return { nativeEvent: { pageX: 0, pageY: tapCount * 100 } };
}

export async function pressElement(element) {
  await fireEvent.press(element, createTap());
  await advanceTime(0);
}

export async function pressButton(name) {
  await pressElement(getButton(name));
}

export async function pressRadio(name) {
  await pressElement(screen.getByRole('radio', { name }));
}

/** Taps one position twice. The second tap lands on the button `secondName`. */
export async function doubleTapButton(name, secondName = name) {
  const tap = createTap();
  await fireEvent.press(getButton(name), tap);
  await advanceTime(0);
  await fireEvent.press(getButton(secondName), tap);
  await advanceTime(0);
}

export async function openTab(title) {
  await fireEvent.press(screen.getAllByLabelText(title).at(-1));
  await advanceTime(0);
}

const TYPING_INTERVAL_MS = 1000;
const SCAN_KEY_INTERVAL_MS = 10;
let eventTime = 0;

/** Fires a text input's native event, stamped `delayMs` after the previous one. */
export async function fireFieldEvent(
  field,
  name,
  text,
  delayMs = TYPING_INTERVAL_MS,
) {
  eventTime += delayMs;
  await fireEvent(field, name, { timeStamp: eventTime, nativeEvent: { text } });
}

export async function typeText(label, text) {
  await fireFieldEvent(screen.getByLabelText(label), 'change', text);
}

/** Appends `keys` to a field's text, one at a time, at a scanner's speed. */
export async function sendFieldKeys(
  field,
  keys,
  intervalMs = SCAN_KEY_INTERVAL_MS,
) {
  eventTime += TYPING_INTERVAL_MS;
  let text = field.props.value;
  for (const key of keys) {
    text += key;
    await fireFieldEvent(field, 'change', text, intervalMs);
  }
}

/** Scans `code` while the text field `label` has the focus. */
export async function scanIntoField(label, code) {
  const field = screen.getByLabelText(label);
  await sendFieldKeys(field, code);
  await fireFieldEvent(
    field,
    'submitEditing',
    field.props.value,
    SCAN_KEY_INTERVAL_MS,
  );
  await advanceTime(0);
}

/** Replaces a field's text and presses Enter, which also blurs the field. */
export async function submitText(label, text) {
  const field = screen.getByLabelText(label);
  for (const name of ['change', 'submitEditing', 'blur']) {
    await fireFieldEvent(field, name, text);
  }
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

/** The native text of a scan field accumulates. */
async function appendNativeText(keys, field) {
  const text = (nativeTextsByField.get(field) ?? '') + keys;
  nativeTextsByField.set(field, text);
  await fireFieldEvent(field, 'change', text);
}

/** Sends hardware keys to the scan field, and waits until they are drawn. */
export async function sendKeys(
  keys,
  field = screen.getByLabelText('Scan field'),
) {
  await appendNativeText(keys, field);
  await advanceTime(LINE_DISPLAY_DELAY_MS);
}

async function sendLine(line, field) {
  await appendNativeText(line, field);
  await fireFieldEvent(
    field,
    'submitEditing',
    nativeTextsByField.get(field),
    SCAN_KEY_INTERVAL_MS,
  );
  await advanceTime(0);
}

/** Sends each line and its Enter, as a scanner or a ten-key pad does. */
export async function sendLines(...lines) {
  for (const line of lines) {
    await sendLine(line, screen.getByLabelText('Scan field'));
  }
}

/** Resolves to the screen's hidden scan input, or to null if another input has the focus. */
export async function findHiddenScanInput() {
  await advanceTime(100);
  const options = { includeHiddenElements: true };
  const container = screen.queryByTestId('hiddenScanInput', options);
  return container && within(container).getByLabelText('Scan field', options);
}

/** Scans `code` into whichever input the current screen focuses by itself. */
export async function scanOnScreen(code) {
  const scanInput =
    (await findHiddenScanInput()) ?? screen.queryByLabelText('Scan field');
  if (scanInput) {
    await sendLine(code, scanInput);
    return;
  }
  const field = screen
    .getAllByLabelText(/./)
    .find(({ props }) => props.autoFocus);
  await scanIntoField(field.props['aria-label'], code);
}
