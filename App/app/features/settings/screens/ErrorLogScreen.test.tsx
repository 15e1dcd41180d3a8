import { screen } from '@testing-library/react-native';

import { getSharedText } from '../../../../test/fakes/createFakeServices';
import { renderApp } from '../../../../test/renderApp';
import {
  openTab,
  pressButton,
  sendLines,
} from '../../../../test/screenHelpers';

async function openErrorLog() {
  await openTab('Settings');
  await pressButton(/^About/);
  await pressButton(/^Error log/);
}

it('says when there is no error', async () => {
  await renderApp();
  await openErrorLog();
  expect(screen.getByText('No errors so far.')).toBeOnTheScreen();
});

it('shares the cause of a failed write', async () => {
  const { services } = await renderApp();
  services.keyValueStore.faults.write = true;
  await sendLines('012345678905');
  await openErrorLog();
  await pressButton('Share');
  expect(getSharedText(services)).toContain(
    'write inventory: Error: Simulated write failure',
  );
});
