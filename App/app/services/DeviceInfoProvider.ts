export interface DeviceInfoProvider {
  getDeviceId(): Promise<string>;
  getAppVersion(): string;
}
