import { NativeModules, PermissionsAndroid, Platform } from 'react-native';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { trigger } from 'react-native-haptic-feedback';
import { getCountry, getLocales } from 'react-native-localize';

import { createNativeServices } from './createNativeServices';

jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-html-to-pdf', () => ({}));
jest.mock('react-native-localize', () => ({
  getCountry: jest.fn(),
  getCurrencies: () => ['EUR', 'GBP'],
  getLocales: jest.fn(),
  getNumberFormatSettings: () => ({
    decimalSeparator: ',',
    groupingSeparator: '.',
  }),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-clipboard/clipboard', () => ({
  setString: jest.fn(),
}));
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-device-info', () => ({
  getUniqueId: async () => 'dd96dec43fb81c97',
  getVersion: () => '1.2.3',
}));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

// These two libraries keep state in JavaScript, so only their native modules
// are replaced.
jest.mock('@react-native-community/netinfo', () => {
  jest.requireActual('react-native').NativeModules.RNCNetInfo = {
    addListener: jest.fn(),
    configure: jest.fn(),
    getCurrentState: jest.fn(),
    removeListeners: jest.fn(),
  };
  return jest.requireActual('@react-native-community/netinfo');
});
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

const { RNCNetInfo, RNSound } = NativeModules;
let services;

function setConnection(type, isConnected) {
  RNCNetInfo.getCurrentState.mockResolvedValue({ type, isConnected });
}

beforeEach(() => {
  jest.clearAllMocks();
  jest
    .spyOn(globalThis, 'fetch')
    .mockRejectedValue(new Error('Unexpected request'));
  setConnection('wifi', true);
  services = createNativeServices();
});

describe('clipboardWriter', () => {
  it('copies the text', () => {
    services.clipboardWriter.copyText('dd96dec43fb81c97');
    expect(Clipboard.setString).toHaveBeenCalledWith('dd96dec43fb81c97');
  });
});

describe('deviceInfoProvider', () => {
  it('returns the unique ID as the device ID', async () => {
    expect(await services.deviceInfoProvider.getDeviceId()).toBe(
      'dd96dec43fb81c97',
    );
  });

  it('returns the version of the installed app', () => {
    expect(services.deviceInfoProvider.getAppVersion()).toBe('1.2.3');
  });
});

describe('keyValueStore', () => {
  it('opens the database that installed versions have written', async () => {
    await createAsyncStorage('shelftally').setMany({ stored: 'value' });
    expect(await services.keyValueStore.getMany(['stored', 'missing'])).toEqual(
      {
        stored: 'value',
        missing: null,
      },
    );
  });
});

describe('localeProvider', () => {
  it('takes the formats from a region that differs from the language', () => {
    getLocales.mockReturnValue([
      { languageCode: 'en', languageTag: 'en-GB' },
      { languageCode: 'fr', languageTag: 'fr-FR' },
    ]);
    getCountry.mockReturnValue('DE');
    expect(services.localeProvider.getLocale()).toEqual({
      languageTags: ['en-GB', 'fr-FR'],
      regionTag: 'en-DE',
      decimalSeparator: ',',
      groupingSeparator: '.',
      currencyCode: 'EUR',
    });
  });

  it('restores the region code of Latin America', () => {
    getLocales.mockReturnValue([{ languageCode: 'es', languageTag: 'es-UN' }]);
    getCountry.mockReturnValue('UN');
    expect(services.localeProvider.getLocale()).toMatchObject({
      languageTags: ['es-419'],
      regionTag: 'es-419',
    });
  });
});

describe('networkAccess', () => {
  function requestPermission(apiLevel, status) {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(status);
    return services.networkAccess.requestLocalNetworkPermission();
  }

  it.each([
    ['none', true, false],
    ['unknown', false, false],
    ['wifi', false, true],
    ['cellular', false, true],
  ])(
    'maps the connection type %s to isOffline %s',
    async (type, expected, isConnected) => {
      setConnection(type, isConnected);
      expect(await services.networkAccess.isOffline()).toBe(expected);
    },
  );

  it('detects a connection change that emitted no event', async () => {
    await services.networkAccess.isOffline();
    setConnection('none', false);
    expect(await services.networkAccess.isOffline()).toBe(true);
  });

  it('makes no reachability request', async () => {
    await services.networkAccess.isOffline();
    expect(fetch).not.toHaveBeenCalled();
  });

  it('requests no permission below API level 37', async () => {
    expect(await requestPermission(36, 'denied')).toBe(true);
    expect(PermissionsAndroid.request).not.toHaveBeenCalled();
  });

  it('requests ACCESS_LOCAL_NETWORK on Android only', async () => {
    expect(await requestPermission(37, 'granted')).toBe(true);
    expect(PermissionsAndroid.request.mock.calls).toEqual(
      Platform.select({
        android: [['android.permission.ACCESS_LOCAL_NETWORK']],
        ios: [],
      }),
    );
  });

  it.each(['denied', 'never_ask_again'])(
    'reports the status %s as a denial on Android only',
    async status => {
      expect(await requestPermission(37, status)).toBe(Platform.OS === 'ios');
    },
  );
});

describe('scanFeedback', () => {
  /** Plays a level and returns the native player that it starts to load. */
  function startTone(level) {
    services.scanFeedback.playFeedback(level);
    const [fileName, key, , onLoad] = RNSound.prepare.mock.lastCall;
    return { fileName, key, finishLoading: (error = null) => onLoad(error) };
  }

  function getPlayedKeys() {
    return RNSound.play.mock.calls.map(([key]) => key);
  }

  function playSuccessBurst(scanCount) {
    for (let index = 0; index < scanCount; index += 1) {
      services.scanFeedback.playFeedback('success');
    }
  }

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it.each([
    ['success', 'impactHeavy'],
    ['silentSuccess', 'impactHeavy'],
    ['attention', 'notificationWarning'],
    ['error', 'notificationError'],
  ])('triggers the %s haptic in any ringer mode', (level, hapticType) => {
    services.scanFeedback.playFeedback(level);
    expect(trigger).toHaveBeenCalledWith(hapticType, {
      enableVibrateFallback: true,
      ignoreAndroidSystemSettings: true,
    });
  });

  it('plays no tone for silentSuccess', () => {
    services.scanFeedback.playFeedback('silentSuccess');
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
});

describe('wakeLock', () => {
  it('keeps the screen on when acquired', () => {
    services.wakeLock.acquireLock();
    expect(activateKeepAwake).toHaveBeenCalled();
  });

  it('deactivates only when the last holder releases', () => {
    const releaseFirstLock = services.wakeLock.acquireLock();
    const releaseSecondLock = services.wakeLock.acquireLock();
    releaseFirstLock();
    expect(deactivateKeepAwake).not.toHaveBeenCalled();
    releaseSecondLock();
    expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
  });

  it('counts a repeated release once', () => {
    const releaseLock = services.wakeLock.acquireLock();
    services.wakeLock.acquireLock();
    releaseLock();
    releaseLock();
    expect(deactivateKeepAwake).not.toHaveBeenCalled();
  });
});
