import {
  act,
  fireEvent,
  render,
  screen,
  within,
} from '@testing-library/react-native';

import { App } from '@app/App';
import { openAppStore } from '@app/redux/openAppStore';

import { createTestStore } from './createTestStore';
import { createFakeKeyValueStore } from './fakes/createFakeKeyValueStore';
import { createFakeServices } from './fakes/createFakeServices';

/** Renders the whole app on the dataset that `createTestStore` takes. */
export async function renderApp(dataset = {}) {
  const { services, store } = await createTestStore(dataset);
  await launchApp(services);
  return { services, store };
}

/** Renders the app on whatever `services.keyValueStore` holds. */
export async function launchApp(services) {
  jest.useFakeTimers();
  await render(<App services={services} />);
  await advanceTime(0);
}

/** Starts the app again with nothing but what the earlier one stored. */
export async function restartApp({ keyValueStore }, serviceOverrides = {}) {
  await screen.unmount();
  const services = createFakeServices({
    keyValueStore: createFakeKeyValueStore(new Map(keyValueStore.values)),
    ...serviceOverrides,
  });
  await launchApp(services);
  return { services, store: await openAppStore(services) };
}

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function getToast() {
  return within(screen.getByRole('alert'));
}

export async function pressButton(name) {
  await fireEvent.press(screen.getByRole('button', { name }));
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
