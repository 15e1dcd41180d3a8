import type { FileChunks } from '../exports/exportOptions';
import type { DisplayText, Message } from '../i18n/message';
import type { StockUpdateSummary } from './planStockUpdate';
import type { PosQuestion } from './posQuestions';

/** The `contentName` of `formatExportFileName`. */
export const POS_CONTENT_NAME = 'stock';

/** A CSV file that sets a POS's stock, with the summary of what it changes. */
export interface PosFile extends StockUpdateSummary {
  priceLineNotice: Message | null;
  chunks: FileChunks;
}

/** A property of the picked file that was recognized, and so needs no question. */
export interface FileFact {
  name: 'system' | 'file' | 'quantityColumn';
  value: DisplayText;
}

/** The state of a file for the POS, given the user's selections so far. */
export interface PosDraft {
  facts: FileFact[];
  questions: PosQuestion[];
  /** Null while the last question is open, or with a `rejection`. */
  file: PosFile | null;
  /** Why the selections allow no file. Unlike an `InputError`, it leaves them changeable. */
  rejection?: Message;
}
