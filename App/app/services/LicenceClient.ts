export type TokenResult =
  | { status: 'granted'; token: string }
  | { status: 'noPurchase' | 'boundToOtherDevice' }
  /** `offline` means that no response arrived. `cause` is for the error log. */
  | { status: 'offline' | 'failed'; cause: string };

export interface LicenceClient {
  /** Never rejects: every failure is a `TokenResult`. */
  requestToken(email: string, deviceId: string): Promise<TokenResult>;
}
