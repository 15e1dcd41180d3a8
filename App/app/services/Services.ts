import type { ClipboardWriter } from './ClipboardWriter';
import type { CrewClient } from './CrewClient';
import type { DeviceInfoProvider } from './DeviceInfoProvider';
import type { FileExporter } from './FileExporter';
import type { FilePicker } from './FilePicker';
import type { InventoryUploader } from './InventoryUploader';
import type { KeyValueStore } from './KeyValueStore';
import type { LicenceClient } from './LicenceClient';
import type { LocaleProvider } from './LocaleProvider';
import type { NetworkAccess } from './NetworkAccess';
import type { PdfRenderer } from './PdfRenderer';
import type { ScanFeedback } from './ScanFeedback';
import type { WakeLock } from './WakeLock';

/** Every capability that touches the device or the network. */
export interface Services {
  clipboardWriter: ClipboardWriter;
  crewClient: CrewClient;
  deviceInfoProvider: DeviceInfoProvider;
  fileExporter: FileExporter;
  filePicker: FilePicker;
  inventoryUploader: InventoryUploader;
  keyValueStore: KeyValueStore;
  licenceClient: LicenceClient;
  localeProvider: LocaleProvider;
  networkAccess: NetworkAccess;
  pdfRenderer: PdfRenderer;
  scanFeedback: ScanFeedback;
  wakeLock: WakeLock;
}
