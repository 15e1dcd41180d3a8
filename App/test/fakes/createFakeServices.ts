import { createFakeKeyValueStore } from './createFakeKeyValueStore';
import { createFakeLicenceClient } from './createFakeLicenceClient';

export const DEVICE_ID = 'device-1';

export function createFakeServices(overrides = {}) {
  return {
    clipboardWriter: { copyText: jest.fn() },
    deviceInfoProvider: {
      getDeviceId: async () => DEVICE_ID,
      getAppVersion: () => '1.2.3',
    },
    fileExporter: { shareFile: jest.fn(async () => 'shared') },
    filePicker: { pickFile: jest.fn(async () => null) },
    inventoryUploader: {
      uploadInventory: jest.fn(async () => ({ status: 'delivered' })),
    },
    keyValueStore: createFakeKeyValueStore(),
    licenceClient: createFakeLicenceClient(),
    networkAccess: {
      isOffline: jest.fn(async () => false),
      requestLocalNetworkPermission: jest.fn(async () => true),
    },
    scanFeedback: { playFeedback: jest.fn() },
    wakeLock: createFakeWakeLock(),
    ...overrides,
  };
}

function createFakeWakeLock() {
  const wakeLock = {
    holderCount: 0,
    acquireLock() {
      wakeLock.holderCount += 1;
      return () => {
        wakeLock.holderCount -= 1;
      };
    },
  };
  return wakeLock;
}

export function listFeedbackLevels(services) {
  return services.scanFeedback.playFeedback.mock.calls.map(([level]) => level);
}

/** Returns the text of the last file that reached the share sheet. */
export function getSharedText(services) {
  return services.fileExporter.shareFile.mock.lastCall[0].chunks.join('');
}
