import { englishLocalizer } from '@shelftally/data/i18n/englishLocalizer';
import { describeImportOption } from '@shelftally/data/item-master/import/describeImportOption';
import { MASTER_FIELDS } from '@shelftally/data/item-master/import/importOptions';
import {
  type ImportSetup,
  type MasterImport,
  takePreviewItems,
} from '@shelftally/data/item-master/import/masterImport';
import {
  ROW_ISSUE_KINDS,
  type RowIssueKind,
  type RowReport,
} from '@shelftally/data/item-master/import/rowReport';
import { type Price, roundPrice } from '@shelftally/data/valuation/money';
import { formatPlainPrice } from '@shelftally/data/valuation/plainFormat';

import { formatSection, joinSections } from './formatSection';

const { t, formatText } = englishLocalizer;

/** An item has only the fields that its row gave it. `price` is null for "No price". */
export function formatJsonReport(
  { pages, report, duplicateCount }: MasterImport,
  currencyDecimals: number,
): string {
  const items = pages
    .flat()
    .map(({ code, description, unitPrice, unitCost, ...otherFields }) => ({
      code,
      description,
      price: formatSellingPrice(unitPrice, currencyDecimals),
      cost: unitCost === undefined ? undefined : formatPlainPrice(unitCost),
      ...otherFields,
    }));
  const listIssues = (kind: RowIssueKind): object[] =>
    report[kind].issues.map(({ line, reason }) => ({
      line,
      reason: formatText(reason),
    }));
  return JSON.stringify({
    items,
    rejectedRows: listIssues('rejected'),
    duplicateCount,
    skippedRows: listIssues('skipped'),
    ignoredValues: listIssues('ignored'),
  });
}

export function formatTextReport(
  masterImport: MasterImport,
  currencyDecimals: number,
): string {
  const { pages, loadedCount, duplicateCount, report } = masterImport;
  const firstRows = takePreviewItems(pages).map(item => [
    item.code,
    item.description,
    formatSellingPrice(item.unitPrice, currencyDecimals) ??
      t('common.notAvailable'),
  ]);
  return joinSections([
    formatSection(
      t('checkMasterCommand.report.readAs'),
      describeChoices(masterImport),
    ),
    formatSection(t('masterImport.report.firstRows'), firstRows),
    formatSection(t('checkMasterCommand.report.rows'), [
      [t('masterImport.report.loaded'), String(loadedCount)],
      [t('masterImport.report.rejected'), String(report.rejected.count)],
      [t('masterImport.report.duplicates'), String(duplicateCount)],
    ]),
    ...ROW_ISSUE_KINDS.map(kind => formatIssues(report, kind)),
  ]);
}

export function formatIssues(report: RowReport, kind: RowIssueKind): string {
  const { count, issues } = report[kind];
  const title = t(`masterImport.issueGroups.${kind}`);
  return formatSection(
    count > issues.length
      ? t('checkMasterCommand.report.firstIssues', {
          title,
          listedCount: issues.length,
          totalCount: count,
        })
      : title,
    issues.map(({ line, reason }) => [
      t('masterImport.report.line', { line }),
      formatText(reason),
    ]),
  );
}

function formatSellingPrice(
  unitPrice: Price | undefined,
  currencyDecimals: number,
): string | null {
  return unitPrice === undefined
    ? null
    : formatPlainPrice(roundPrice(unitPrice, currencyDecimals));
}

function describeChoices(setup: ImportSetup): string[][] {
  const { choices, fileColumns } = setup;
  const columnRows = MASTER_FIELDS.flatMap(field => {
    const index = choices.columns?.[field] ?? null;
    if (index === null) return [];
    const values = { number: index + 1, name: fileColumns[index]?.name ?? '' };
    const column = choices.hasHeader
      ? t('checkMasterCommand.report.namedColumn', values)
      : t('masterImport.options.numberedColumn', values);
    return [[t(`masterImport.optionNames.${field}`), column]];
  });
  const optionRows = setup.fileOptionNames.map(name => {
    const { label, selectedChoice } = describeImportOption(
      name,
      setup,
      englishLocalizer,
    );
    // --sheet can name a combination that is none of the option's choices.
    return [
      label,
      name === 'sheetIndexes'
        ? formatSheetNames(setup)
        : (selectedChoice?.label ?? ''),
    ];
  });
  return [
    ...columnRows,
    ...optionRows,
    [
      t('checkMasterCommand.report.checkDigits'),
      t(
        choices.omitsCheckDigits
          ? 'masterImport.options.omitsCheckDigits'
          : 'checkMasterCommand.report.asListed',
      ),
    ],
  ];
}

function formatSheetNames({ sheets, choices }: ImportSetup): string {
  return sheets
    .filter(({ sheetIndex }) => choices.sheetIndexes?.includes(sheetIndex))
    .map(({ name }) => name)
    .join(', ');
}
