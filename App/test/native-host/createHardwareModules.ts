import path from 'node:path/posix';

import { createConstantsModule, createNoopModule } from './createCoreModules';
import { type Device, DEVICE_ID } from './createDevice';
import type { EventLoop } from './createEventLoop';
import { WINDOW_SIZE } from './createViewTree';

/** The modules of the libraries that describe the device or give feedback. */
export function createHardwareModules(device: Device, eventLoop: EventLoop) {
  const tonesByPlayerKey = new Map<number, string>();

  return {
    ReactNativeKCKeepAwake: createNoopModule('activate', 'deactivate'),
    RNCClipboard: createNoopModule('setString'),
    RNCNetInfo: {
      ...createNoopModule('configure'),
      getCurrentState: eventLoop.createAsyncMethod(() => ({
        type: 'wifi',
        isConnected: true,
      })),
    },
    RNCSafeAreaContext: createConstantsModule({
      initialWindowMetrics: {
        frame: { x: 0, y: 0, ...WINDOW_SIZE },
        insets: { top: 24, right: 0, bottom: 16, left: 0 },
      },
    }),
    RNDeviceInfo: {
      ...createConstantsModule({ appVersion: '1.2.3' }),
      getUniqueId: eventLoop.createAsyncMethod(() => DEVICE_ID),
    },
    RNHapticFeedback: createNoopModule('trigger'),
    RNLocalize: {
      getCountry: () => 'US',
      getCurrencies: () => ['USD'],
      getLocales: () => [{ languageCode: 'en', languageTag: 'en-US' }],
      getNumberFormatSettings: () => ({
        decimalSeparator: '.',
        groupingSeparator: ',',
      }),
    },
    RNSModule: {},
    RNSound: {
      ...createNoopModule(),
      getDirectories: () => ({ MainBundlePath: '/Shelftally.app' }),
      prepare(
        filePath: string,
        key: number,
        _options: object,
        onLoad: (error: null) => void,
      ) {
        tonesByPlayerKey.set(key, path.basename(filePath, '.wav'));
        eventLoop.scheduleTask(() => onLoad(null));
      },
      play(key: number, onEnd: () => void) {
        const tone = tonesByPlayerKey.get(key);
        if (tone) device.playedTones.push(tone);
        eventLoop.scheduleTask(onEnd);
      },
      release: (key: number) => tonesByPlayerKey.delete(key),
    },
  };
}
