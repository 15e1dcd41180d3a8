import { NativeModules, PermissionsAndroid, Platform } from 'react-native';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {
  getCountry,
  getLocales,
  getNumberFormatSettings,
} from 'react-native-localize';

import { createNativeServices } from './createNativeServices';

jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-html-to-pdf', () => ({}));
jest.mock('react-native-localize', () => ({
  getCountry: jest.fn(),
  getCurrencies: () => ['EUR', 'GBP'],
  getLocales: jest.fn(),
  getNumberFormatSettings: jest.fn(() => ({
    decimalSeparator: ',',
    groupingSeparator: '.',
  })),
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
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-sound', () => ({}));

// The library keeps state in JavaScript, so only its native module is replaced.
jest.mock('@react-native-community/netinfo', () => {
  jest.requireActual('react-native').NativeModules.RNCNetInfo = {
    addListener: jest.fn(),
    configure: jest.fn(),
    getCurrentState: jest.fn(),
    removeListeners: jest.fn(),
  };
  return jest.requireActual('@react-native-community/netinfo');
});

const { RNCNetInfo } = NativeModules;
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

  it('replaces Arabic separators with those of Latin digits', () => {
    getLocales.mockReturnValue([{ languageCode: 'ar', languageTag: 'ar-KW' }]);
    getNumberFormatSettings.mockReturnValueOnce({
      decimalSeparator: '\u066b',
      groupingSeparator: '\u066c',
    });
    expect(services.localeProvider.getLocale()).toMatchObject({
      decimalSeparator: '.',
      groupingSeparator: ',',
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
