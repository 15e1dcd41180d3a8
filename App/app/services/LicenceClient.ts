export type TokenResult =
  | { status: 'granted'; token: string }
  | { status: 'noPurchase' | 'boundToOtherDevice' | 'timedOut' | 'failed' };

export interface LicenceClient {
  /** Never rejects: every failure is a `TokenResult`. */
  requestToken(email: string, deviceId: string): Promise<TokenResult>;
}
