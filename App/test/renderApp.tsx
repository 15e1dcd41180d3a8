import { render, screen } from '@testing-library/react-native';

import { App } from '@app/App';
import { openAppStore } from '@app/redux/openAppStore';

import { createTestStore } from './createTestStore';
import { createFakeKeyValueStore } from './fakes/createFakeKeyValueStore';
import { createFakeServices } from './fakes/createFakeServices';
import { advanceTime } from './screenHelpers';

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

/** Launches the app on new services that hold a copy of the stored values. */
export async function restartApp({ keyValueStore }, serviceOverrides = {}) {
  await screen.unmount();
  const services = createFakeServices({
    keyValueStore: createFakeKeyValueStore(keyValueStore.values),
    ...serviceOverrides,
  });
  await launchApp(services);
  return { services, store: await openAppStore(services) };
}
