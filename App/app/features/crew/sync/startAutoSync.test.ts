import { AppState } from 'react-native';

import { IDLE_EXPORT_MS } from '@shelftally/data/counting/newCountQuestion';
import { CrewError } from '@shelftally/data/pairing/CrewError';

import { selectIsNewCountQuestionOpen } from '@app/features/inventory/selectors';

import { createTestStore } from '../../../../test/createTestStore';
import { listFeedbackLevels } from '../../../../test/fakes/createFakeServices';
import { dispatchLine } from '../../../../test/storeHelpers';
import { finishCounting } from '../membershipThunks';
import { selectProgress } from '../selectors';
import { pairStore } from '../test/pairStore';
import { startAutoSync } from './startAutoSync';

const OATS = '012345678905';

let services;
let store;
let session;
let stopAutoSync;
beforeEach(async () => {
  ({ services, store } = await createTestStore({ isUnlocked: true }));
  ({ session } = services.crewClient);
  await pairStore(store);
  stopAutoSync = store.dispatch(startAutoSync());
  await waitSeconds(1);
  session.sendInventory.mockClear();
});
afterEach(() => stopAutoSync());

function waitSeconds(seconds) {
  return jest.advanceTimersByTimeAsync(seconds * 1000);
}

async function scanSteadily(scanCount) {
  for (let index = 0; index < scanCount; index++) {
    await dispatchLine(store, OATS);
    await waitSeconds(2);
  }
}

function listSentEntryCounts() {
  return session.sendInventory.mock.calls.map(
    ([, json]) => JSON.parse(json).entries.length,
  );
}

it('sends nothing during steady scanning, and once after the pause', async () => {
  await scanSteadily(10);
  expect(listSentEntryCounts()).toEqual([]);
  await waitSeconds(60);
  expect(listSentEntryCounts()).toEqual([10]);
});

it('sends within a second of a change of section', async () => {
  await scanSteadily(2);
  await dispatchLine(store, '/');
  await waitSeconds(1);
  expect(listSentEntryCounts()).toEqual([2]);
});

it('sends when the app leaves the foreground', async () => {
  await dispatchLine(store, OATS);
  const [, handleChange] = AppState.addEventListener.mock.lastCall;
  handleChange('background');
  await waitSeconds(0);
  expect(listSentEntryCounts()).toEqual([1]);
});

it('retries with no sound and no notice', async () => {
  const sendStatus = session.sendStatus.getMockImplementation();
  session.sendStatus.mockRejectedValue(new CrewError('unreachable'));
  await dispatchLine(store, OATS);
  await waitSeconds(60);
  session.sendStatus.mockImplementation(sendStatus);
  await waitSeconds(5);
  expect(listSentEntryCounts()).toEqual([1]);
  expect(listFeedbackLevels(services)).toEqual(['success']);
  expect(store.getState().notices.latestNotice).toBeNull();
});

it('saves a scan during an upload, and does not take it as sent', async () => {
  let confirmUpload;
  session.sendInventory.mockReturnValueOnce(
    new Promise(resolve => (confirmUpload = resolve)),
  );
  await dispatchLine(store, OATS);
  await waitSeconds(10);
  await dispatchLine(store, OATS);
  confirmUpload({ entryCount: 1 });
  await waitSeconds(0);
  expect(listFeedbackLevels(services)).toEqual(['success', 'success']);
  expect(selectProgress(store.getState())).toBe('unsent');
});

it('writes nothing to storage while nothing changes', async () => {
  await waitSeconds(10);
  const setMany = jest.spyOn(services.keyValueStore, 'setMany').mockClear();
  await waitSeconds(60);
  expect(setMany).not.toHaveBeenCalled();
});

it.each([
  ['goes on', false, () => {}],
  ['is finished', true, () => store.dispatch(finishCounting())],
  [
    'has been closed',
    true,
    () => session.sendStatus.mockRejectedValue(new CrewError('otherVisit')),
  ],
])(
  'in a visit that %s, questions a scan after idle hours: %s',
  async (_description, isQuestionExpected, changeVisit) => {
    await dispatchLine(store, OATS);
    await waitSeconds(10);
    await changeVisit();
    await waitSeconds(5);
    jest.setSystemTime(Date.now() + IDLE_EXPORT_MS);
    await dispatchLine(store, OATS);
    expect(selectIsNewCountQuestionOpen(store.getState())).toBe(
      isQuestionExpected,
    );
  },
);
