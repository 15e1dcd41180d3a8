import type { UploadReceipt } from '@shelftally/data/crew/uploadApi';

interface UploadRequest {
  /** A host name, an IPv4 address, or an IPv6 address in brackets. */
  host: string;
  port: number;
  json: string;
  /** The only visit that may receive `json`; null when any may. */
  expectedVisitId: string | null;
  /** Awaited before `json` is posted to a visit, since its response can be lost. */
  onVisit: (visitId: string) => Promise<void>;
  signal: AbortSignal;
  /** Receives the uploaded fraction, from 0 to 1. */
  onProgress: (progress: number) => void;
}

export type UploadResult =
  /** `receipt` is null for a 2xx response that is not a combiner's. */
  | { status: 'delivered'; receipt: UploadReceipt | null }
  /** Nothing was stored, because `visitId` is not the expected one. */
  | { status: 'otherVisit'; visitId: string }
  /** Nothing was stored, because the visit has this device as paired or removed. */
  | { status: 'pairingRequired' }
  | { status: 'unreachable' | 'cancelled' }
  | { status: 'httpError'; statusCode: number };

export interface InventoryUploader {
  /** Never rejects: every failure is an `UploadResult`. */
  uploadInventory(request: UploadRequest): Promise<UploadResult>;
}
