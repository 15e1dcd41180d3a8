import type { Message } from '../../i18n/message';
import { InputError } from '../../InputError';
import { type Pages, takeFirstRows } from '../../pages';
import type { ItemMaster, MasterItem } from '../../schema';
import type { EncodingSample } from '../../tables/listEncodingSamples';
import type { ColumnLayout } from './columnLayouts';
import type { FileColumn } from './describeColumns';
import {
  type FileOptionName,
  hasSeveralSheets,
  type ImportOptions,
  type MasterField,
  type OptionName,
} from './importOptions';
import type { SheetSummary } from './readMasterFile';
import type { RowReport } from './rowReport';

/** How a file was read, and what the user can choose instead. */
export interface ImportSetup {
  /** The options in effect: the user's, and the rest as detected. An absent one is undecided. */
  choices: ImportOptions;
  /** The options that apply to this file, besides the columns. */
  fileOptionNames: FileOptionName[];
  encodingSamples: EncodingSample[];
  sheets: SheetSummary[];
  /** `choices.columns` indexes these. */
  fileColumns: FileColumn[];
  /** The fields whose column was taken from an earlier import. */
  rememberedFields: MasterField[];
  /** What to remember after this import. Null for a file without a header. */
  layout: ColumnLayout | null;
}

export interface MasterImport extends ImportSetup {
  pages: Pages<MasterItem>;
  loadedCount: number;
  /** Rows that a later row with the same code replaced. */
  duplicateCount: number;
  report: RowReport;
  /** Why nothing loads with these choices. Null exactly when `loadedCount` is above zero. */
  blockingReason: Message | null;
  /** The option that `blockingReason` asks for, if any. */
  missingChoice: OptionName | null;
}

const PREVIEW_ITEM_COUNT = 5;

export function takePreviewItems(pages: Pages<MasterItem>): MasterItem[] {
  return takeFirstRows(pages, PREVIEW_ITEM_COUNT);
}

/** Shows `options` as chosen while the parse that applies them is still running. */
export function applyPendingOptions<Setup extends ImportSetup>(
  setup: Setup,
  options: ImportOptions,
): Setup {
  const columns = { ...setup.choices.columns, ...options.columns };
  return { ...setup, choices: { ...setup.choices, ...options, columns } };
}

/** Throws an `InputError` when the import has a `blockingReason`. */
export function createItemMaster(
  { pages, choices, blockingReason }: MasterImport,
  fileName: string,
  importedAt: number,
): ItemMaster {
  if (blockingReason !== null) throw new InputError(blockingReason);
  const hasColumn = (field: MasterField): boolean =>
    typeof choices.columns?.[field] === 'number';
  return {
    pages,
    metadata: {
      fileName,
      importedAt,
      omitsCheckDigits: choices.omitsCheckDigits ?? false,
      hasDepartments: hasColumn('department') || hasSeveralSheets(choices),
      hasCosts: hasColumn('cost'),
      hasOnHandQuantities: hasColumn('onHand'),
    },
  };
}
