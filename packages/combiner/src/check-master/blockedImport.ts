import { englishLocalizer } from '@shelftally/data/i18n/englishLocalizer';
import { createMessage } from '@shelftally/data/i18n/message';
import { InputError } from '@shelftally/data/InputError';
import type { FileColumn } from '@shelftally/data/item-master/import/describeColumns';
import type { OptionName } from '@shelftally/data/item-master/import/importOptions';
import type { MasterImport } from '@shelftally/data/item-master/import/masterImport';
import type { SheetSummary } from '@shelftally/data/item-master/import/readMasterFile';

import { formatIssues } from './formatReport';
import { formatSection, joinSections } from './formatSection';
import { getColumnFlag } from './masterFileOptions';

const { t, formatText } = englishLocalizer;

/** Throws an `InputError` that states why nothing loads, and the option that corrects it. */
export function checkImportLoads(masterImport: MasterImport): void {
  const { blockingReason, missingChoice, report } = masterImport;
  if (blockingReason === null) return;
  const hint = missingChoice ? `\n${getOptionHint(missingChoice)}` : '';
  throw createListingError(
    formatText(blockingReason) + hint,
    joinSections([
      formatCandidates(masterImport),
      formatIssues(report, 'rejected'),
    ]),
  );
}

export function createListingError(
  reason: string,
  listing: string,
): InputError {
  return new InputError(
    createMessage('checkMasterCommand.errors.listing', {
      reason,
      listing: listing && `\n\n${listing}`,
    }),
  );
}

export function formatFileColumns(fileColumns: FileColumn[]): string {
  return formatSection(
    t('checkMasterCommand.report.fileColumns'),
    fileColumns.map(({ name, sample }, index) => [
      `${index + 1}`,
      formatText(name),
      sample,
    ]),
  );
}

export function formatSheets(sheets: SheetSummary[]): string {
  return formatSection(
    t('checkMasterCommand.report.sheets'),
    sheets.map(({ sheetIndex, name, sample }) => [
      `${sheetIndex + 1}`,
      name,
      sample,
    ]),
  );
}

function formatCandidates({
  missingChoice,
  encodingSamples,
  sheets,
  fileColumns,
}: MasterImport): string {
  if (missingChoice === 'sheetIndexes') return formatSheets(sheets);
  if (missingChoice !== 'encoding') return formatFileColumns(fileColumns);
  return formatSection(
    t('checkMasterCommand.report.encodings'),
    encodingSamples.map(({ encoding, sample }) => [encoding, sample]),
  );
}

function getOptionHint(name: OptionName): string {
  switch (name) {
    case 'addsPackStock':
    case 'addsRepeatedStock':
    case 'code':
    case 'decimalSeparator':
    case 'encoding':
    case 'hasCentCosts':
    case 'hasCentPrices':
    case 'quantitySeparator':
    case 'sheetIndexes':
      return t(`checkMasterCommand.hints.${name}`);
    default:
      return t('checkMasterCommand.hints.column', {
        flag: getColumnFlag(name),
      });
  }
}
