export interface NetworkAccess {
  /** True only when the device is known to have no connection. */
  isOffline(): Promise<boolean>;
  /** Resolves to false when the user denies access to the local network. */
  requestLocalNetworkPermission(): Promise<boolean>;
}
