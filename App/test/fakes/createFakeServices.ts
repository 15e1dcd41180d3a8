import { createFakeCrewClient } from './createFakeCrewClient';
import { createFakeKeyValueStore } from './createFakeKeyValueStore';
import { createFakeLicenceClient } from './createFakeLicenceClient';

export const DEVICE_ID = 'device-1';

export function createFakeServices(overrides = {}) {
  return {
    clipboardWriter: { copyText: jest.fn() },
    crewClient: createFakeCrewClient(),
    deviceInfoProvider: {
      getDeviceId: async () => DEVICE_ID,
      getAppVersion: () => '1.2.3',
    },
    fileExporter: {
      shareFile: jest.fn(async (_file, signal) =>
        signal?.aborted ? 'cancelled' : 'shared',
      ),
    },
    filePicker: { pickFile: jest.fn(async () => null) },
    inventoryUploader: {
      uploadInventory: jest.fn(async () => ({
        status: 'delivered',
        receipt: null,
      })),
    },
    keyValueStore: createFakeKeyValueStore(),
    licenceClient: createFakeLicenceClient(),
    localeProvider: {
      getLocale: jest.fn(() => ({
        languageTags: ['en-US'],
        regionTag: 'en-US',
        decimalSeparator: '.',
        groupingSeparator: ',',
        currencyCode: 'USD',
      })),
    },
    networkAccess: {
      isOffline: jest.fn(async () => false),
      requestLocalNetworkPermission: jest.fn(async () => true),
    },
    pdfRenderer: {
      renderPdf: jest.fn(async () => new Uint8Array(Buffer.from('%PDF-1.4'))),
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
  const [{ chunks }] = services.fileExporter.shareFile.mock.lastCall;
  return Buffer.concat(chunks.map(chunk => Buffer.from(chunk))).toString();
}
