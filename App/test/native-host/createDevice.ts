export const DEVICE_ID = 'device-1';

export interface HttpRequest {
  method: string;
  url: string;
  headers: Record<string, string>;
  body: string;
}

/** What outlives an app process: stored data, the user's answers, and what the app has emitted. */
export interface Device {
  platform: 'android' | 'ios';
  storedValues: Map<string, string>;
  files: Map<string, Buffer[]>;

  isDiskFull: boolean;
  isPermissionGranted: boolean;
  isShareDismissed: boolean;
  /** Null cancels the picker. */
  pickedFile: { name: string; bytes: Buffer } | null;
  /** Null fails the connection. No socket is opened. */
  handleRequest(request: HttpRequest): { status: number; body: string } | null;

  /** When each call to the file system library ended, by `performance.now`. */
  fileCallTimesMs: number[];
  playedTones: string[];
  requests: HttpRequest[];
  sharedFiles: { name: string; bytes: Buffer }[];
  /** How often the app has left Android's Back to the system. */
  exitCount: number;
}

export function createDevice(platform: Device['platform']): Device {
  return {
    platform,
    storedValues: new Map(),
    files: new Map(),
    isDiskFull: false,
    isPermissionGranted: true,
    isShareDismissed: false,
    pickedFile: null,
    handleRequest: () => ({ status: 200, body: '' }),
    fileCallTimesMs: [],
    playedTones: [],
    requests: [],
    sharedFiles: [],
    exitCount: 0,
  };
}
