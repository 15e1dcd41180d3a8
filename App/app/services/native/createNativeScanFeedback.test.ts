import { NativeModules, Platform } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';

import { createNativeScanFeedback } from './createNativeScanFeedback';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
// The library keeps state in JavaScript, so only its native module is replaced.
jest.mock('react-native-sound', () => {
  jest.requireActual('react-native').NativeModules.RNSound = {
    addListener: jest.fn(),
    getDirectories: () => ({ MainBundlePath: '/Shelftally.app' }),
    play: jest.fn(),
    prepare: jest.fn(),
    release: jest.fn(),
    removeListeners: jest.fn(),
    setCategory: jest.fn(),
  };
  return jest.requireActual('react-native-sound');
});

const { RNSound } = NativeModules;
let scanFeedback;

/** Plays a level and returns the native player that it starts to load. */
function startTone(level) {
  scanFeedback.playFeedback(level);
  const [fileName, key, , onLoad] = RNSound.prepare.mock.lastCall;
  return { fileName, key, finishLoading: (error = null) => onLoad(error) };
}

function getPlayedKeys() {
  return RNSound.play.mock.calls.map(([key]) => key);
}

function playSuccessBurst(scanCount) {
  for (let index = 0; index < scanCount; index += 1) {
    scanFeedback.playFeedback('success');
  }
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  scanFeedback = createNativeScanFeedback();
});
afterEach(() => jest.useRealTimers());

it.each([
  ['success', 'impactHeavy'],
  ['silentSuccess', 'impactHeavy'],
  ['attention', 'notificationWarning'],
  ['error', 'notificationError'],
])('triggers the %s haptic in any ringer mode', (level, hapticType) => {
  scanFeedback.playFeedback(level);
  expect(trigger).toHaveBeenCalledWith(hapticType, {
    enableVibrateFallback: true,
    ignoreAndroidSystemSettings: true,
  });
});

it('plays no tone for silentSuccess', () => {
  scanFeedback.playFeedback('silentSuccess');
  expect(RNSound.prepare).not.toHaveBeenCalled();
});

it.each([
  ['success', 'success'],
  ['unknown', 'unknown'],
  ['attention', 'attention'],
  ['error', 'error'],
  ['location', 'location'],
  ['pairStart', 'pair_start'],
])('loads the bundled %s tone', (level, resourceName) => {
  expect(startTone(level).fileName).toBe(
    Platform.select({
      android: resourceName,
      ios: `/Shelftally.app/${resourceName}.wav`,
    }),
  );
});

it('spaces the success tones of scans that share a commit', () => {
  playSuccessBurst(3);
  expect(RNSound.prepare).toHaveBeenCalledTimes(1);
  jest.advanceTimersByTime(200);
  expect(RNSound.prepare).toHaveBeenCalledTimes(3);
});

it('plays a success tone that is still loading at the next scan', () => {
  const firstTone = startTone('success');
  jest.advanceTimersByTime(100);
  const secondTone = startTone('success');
  firstTone.finishLoading();
  secondTone.finishLoading();
  expect(getPlayedKeys()).toEqual([firstTone.key, secondTone.key]);
});

it('ends the success tones soon after a batch upload', () => {
  playSuccessBurst(2000);
  jest.runAllTimers();
  expect(RNSound.prepare).toHaveBeenCalledTimes(5);
});

it('restarts a tone that is still playing', () => {
  const firstTone = startTone('error');
  firstTone.finishLoading();
  const secondTone = startTone('error');
  secondTone.finishLoading();
  expect(RNSound.release.mock.calls).toEqual([[firstTone.key]]);
  expect(getPlayedKeys()).toEqual([firstTone.key, secondTone.key]);
});

it('discards a tone that is superseded while loading', () => {
  const firstTone = startTone('error');
  const secondTone = startTone('error');
  secondTone.finishLoading();
  firstTone.finishLoading();
  expect(RNSound.release.mock.calls).toEqual([[firstTone.key]]);
  expect(getPlayedKeys()).toEqual([secondTone.key]);
});

it('does not let an attention tone cancel an error tone', () => {
  const errorTone = startTone('error');
  const attentionTone = startTone('attention');
  errorTone.finishLoading();
  attentionTone.finishLoading();
  expect(RNSound.release).not.toHaveBeenCalled();
  expect(getPlayedKeys()).toEqual([errorTone.key, attentionTone.key]);
});

it('releases the player when its tone ends', () => {
  const tone = startTone('error');
  tone.finishLoading();
  const [, onEnd] = RNSound.play.mock.lastCall;
  onEnd(true);
  expect(RNSound.release).toHaveBeenCalledWith(tone.key);
});

it('plays the next tone after one fails to load', () => {
  startTone('error').finishLoading({
    code: -1,
    message: 'resource not found',
  });
  const tone = startTone('error');
  tone.finishLoading();
  expect(getPlayedKeys()).toEqual([tone.key]);
});

it('leaves the audio category that mixes with other apps', () => {
  startTone('error').finishLoading();
  expect(RNSound.setCategory).not.toHaveBeenCalled();
});
