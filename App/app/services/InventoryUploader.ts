interface UploadRequest {
  /** A host name, an IPv4 address, or an IPv6 address in brackets. */
  host: string;
  port: number;
  json: string;
  signal: AbortSignal;
  /** Receives the uploaded fraction, from 0 to 1. */
  onProgress: (progress: number) => void;
}

export type UploadResult =
  | { status: 'delivered' | 'unreachable' | 'cancelled' }
  | { status: 'httpError'; statusCode: number };

export interface InventoryUploader {
  /** Never rejects: every failure is an `UploadResult`. */
  uploadInventory(request: UploadRequest): Promise<UploadResult>;
}
