import type { UploadReceipt } from '@shelftally/data/crew/uploadApi';
import type {
  AddedItemsUpload,
  DeviceStatus,
  PairingGrant,
  PairingRequest,
  VisitSetup,
  VisitStatus,
} from '@shelftally/data/pairing/pairingApi';

export interface CombinerAddress {
  /** A host name, an IPv4 address, or an IPv6 address in brackets. */
  host: string;
  port: number;
}

/** The requests of one paired device to its visit. */
export interface CrewSession {
  sendStatus(status: DeviceStatus): Promise<VisitStatus>;
  fetchSetup(): Promise<VisitSetup>;
  /** The rows are not validated. */
  fetchMasterPage(version: string, pageIndex: number): Promise<unknown[]>;
  /** `json` is the detailed JSON export. */
  sendInventory(inventoryId: string, json: string): Promise<UploadReceipt>;
  sendAddedItems(
    inventoryId: string,
    upload: AddedItemsUpload,
  ): Promise<unknown>;
  unpairDevice(): Promise<unknown>;
}

/** Every request rejects with a `CrewError` when it fails. */
export interface CrewClient {
  pairDevice(
    address: CombinerAddress,
    request: PairingRequest,
    signal: AbortSignal,
  ): Promise<PairingGrant>;
  createSession(address: CombinerAddress, grant: PairingGrant): CrewSession;
}
