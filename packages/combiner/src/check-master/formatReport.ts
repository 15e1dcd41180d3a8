import { cleanText } from '@shelftally/data/codes/cleanText';
import { formatCsvPrice } from '@shelftally/data/exports/csv';
import type { FileColumn } from '@shelftally/data/item-master/import/describeColumns';
import {
  DECIMAL_SEPARATOR_LABELS,
  FIELD_LABELS,
  MASTER_FIELDS,
} from '@shelftally/data/item-master/import/importOptions';
import type {
  MasterImport,
  RequiredChoice,
} from '@shelftally/data/item-master/import/parseItemMasterCsv';
import type { RowIssue } from '@shelftally/data/item-master/import/readItems';
import { takePreviewItems } from '@shelftally/data/item-master/import/takePreviewItems';

const OPTION_HINTS: Record<RequiredChoice, string> = {
  code: "Use --code with a column's name or number.",
  price: "Use --price with a column's name or number.",
  decimalSeparator: 'Use --decimal point or --decimal comma.',
};

export function formatJsonReport(masterImport: MasterImport): string {
  const { pages, rejectedRows, duplicateCount } = masterImport;
  const items = pages.flat().map(({ code, description, unitPrice }) => ({
    code,
    description,
    price: formatCsvPrice(unitPrice ?? null),
  }));
  return JSON.stringify({ items, rejectedRows, duplicateCount });
}

export function formatTextReport(masterImport: MasterImport): string {
  const firstRows = takePreviewItems(masterImport.pages).map(item => [
    item.code,
    item.description,
    formatCsvPrice(item.unitPrice ?? null),
  ]);
  return joinSections([
    formatSection('Read as', describeChoices(masterImport)),
    formatSection('First rows', firstRows),
    formatSection('Rows', [
      ['Loaded', String(masterImport.loadedCount)],
      ['Rejected', String(masterImport.rejectedCount)],
      ['Duplicates', String(masterImport.duplicateCount)],
    ]),
    formatRejectedRows(masterImport),
    formatIssues(
      'Skipped rows',
      masterImport.skippedRows,
      masterImport.skippedCount,
    ),
    formatIssues(
      'Ignored values',
      masterImport.ignoredValues,
      masterImport.ignoredValueCount,
    ),
  ]);
}

/** States why nothing loads, and the option that corrects it. */
export function formatBlockedImport(masterImport: MasterImport): string {
  const { blockingReason, missingChoice, fileColumns } = masterImport;
  const hint = missingChoice ? `\n${OPTION_HINTS[missingChoice]}` : '';
  return joinSections([
    `${blockingReason}${hint}`,
    formatFileColumns(fileColumns),
    formatRejectedRows(masterImport),
  ]);
}

export function formatFileColumns(fileColumns: FileColumn[]): string {
  return formatSection(
    'Columns in the file',
    fileColumns.map(({ name, sample }, index) => [
      `${index + 1}`,
      name,
      sample,
    ]),
  );
}

function describeChoices({ choices, fileColumns }: MasterImport): string[][] {
  const columnRows = MASTER_FIELDS.flatMap(field => {
    const index = choices.columns[field];
    if (index === null) return [];
    const name = choices.hasHeader ? `, ${fileColumns[index]?.name}` : '';
    return [[FIELD_LABELS[field], `Column ${index + 1}${name}`]];
  });
  return [
    ...columnRows,
    [
      'Decimal separator',
      DECIMAL_SEPARATOR_LABELS[choices.decimalSeparator ?? '.'],
    ],
    [
      'Check digits',
      choices.omitsCheckDigits ? 'Codes have no check digit' : 'As listed',
    ],
  ];
}

function formatRejectedRows({
  rejectedRows,
  rejectedCount,
}: MasterImport): string {
  return formatIssues('Rejected rows', rejectedRows, rejectedCount);
}

function formatIssues(
  title: string,
  issues: RowIssue[],
  totalCount: number,
): string {
  return formatSection(
    totalCount > issues.length
      ? `${title} (the first ${issues.length} of ${totalCount})`
      : title,
    issues.map(({ line, reason }) => [`Line ${line}`, reason]),
  );
}

/** Aligns the rows under a title. Returns an empty string for no rows. */
function formatSection(title: string, rows: string[][]): string {
  const widths = (rows[0] ?? []).map((_, index) =>
    Math.max(...rows.map(row => row[index]?.length ?? 0)),
  );
  // cleanText keeps a file's escape sequences from reaching the terminal.
  const lines = rows.map(row =>
    row
      .map((cell, index) => `  ${cleanText(cell).padEnd(widths[index] ?? 0)}`)
      .join('')
      .trimEnd(),
  );
  return lines.length > 0 ? [title, ...lines].join('\n') : '';
}

function joinSections(sections: string[]): string {
  return sections.filter(section => section !== '').join('\n\n');
}
