import type { Localizer } from '../../i18n/localizer';
import { createExcerpt } from './cleanCell';
import { normalizeColumnName } from './columns/columnNames';
import {
  type FileOptionName,
  hasSeveralSheets,
  type ImportOptions,
  type MasterField,
  type OptionName,
} from './importOptions';
import type { ImportSetup } from './masterImport';
import type { SheetSummary } from './readMasterFile';

interface OptionChoice {
  label: string;
  /** A sample from the file, or what the choice does. */
  detail?: string;
  isSelected: boolean;
  /** What `mergeImportOptions` needs to select this choice. */
  changes: ImportOptions;
}

/** Lists the values of an option, for the app, the page and the commands alike. */
export function describeImportOption(
  name: OptionName,
  setup: ImportSetup,
  localizer: Localizer,
): { label: string; choices: OptionChoice[]; selectedChoice?: OptionChoice } {
  const choices = listChoices(name, setup, localizer);
  return {
    label: localizer.t(`masterImport.optionNames.${name}`),
    choices,
    selectedChoice: choices.find(choice => choice.isSelected),
  };
}

/** Returns one line for each column that was taken from an earlier import. */
export function describeRememberedColumns(
  setup: ImportSetup,
  localizer: Localizer,
): string[] {
  return setup.rememberedFields.map(field => {
    const { label, selectedChoice } = describeImportOption(
      field,
      setup,
      localizer,
    );
    return localizer.t('masterImport.options.fieldColumn', {
      field: label,
      column: selectedChoice?.label ?? '',
    });
  });
}

function listChoices(
  name: OptionName,
  setup: ImportSetup,
  localizer: Localizer,
): OptionChoice[] {
  const { t } = localizer;
  const createChoice = <Name extends FileOptionName>(
    optionName: Name,
    value: ImportOptions[Name],
    label: string,
    detail?: string,
  ): OptionChoice => ({
    label,
    detail,
    isSelected: setup.choices[optionName] === value,
    changes: { [optionName]: value },
  });

  switch (name) {
    case 'encoding':
      return setup.encodingSamples.map(({ encoding, sample }) =>
        createChoice(
          name,
          encoding,
          t(`masterImport.encodings.${encoding}`),
          sample,
        ),
      );
    case 'sheetIndexes':
      return listSheetChoices(setup, localizer);
    case 'decimalSeparator':
    case 'quantitySeparator':
      return [
        createChoice(name, '.', t('masterImport.options.point')),
        createChoice(name, ',', t('masterImport.options.comma')),
      ];
    case 'hasCentPrices':
    case 'hasCentCosts':
      return [
        createChoice(name, true, t('masterImport.options.cents')),
        createChoice(name, false, t('masterImport.options.wholePrices')),
      ];
    case 'addsRepeatedStock':
      return [
        createChoice(
          name,
          true,
          t('masterImport.options.addStock'),
          t('masterImport.options.addStockDetail'),
        ),
        createChoice(
          name,
          false,
          t('masterImport.options.lastStock'),
          t('masterImport.options.lastStockDetail'),
        ),
      ];
    case 'addsPackStock':
      return [
        createChoice(
          name,
          true,
          t('masterImport.options.addStock'),
          t('masterImport.options.addPackStockDetail'),
        ),
        createChoice(
          name,
          false,
          t('masterImport.options.sameStock'),
          t('masterImport.options.sameStockDetail'),
        ),
      ];
    default:
      return listColumnChoices(name, setup, localizer);
  }
}

/** Lists all sheets together, then those that start with the same row, then each sheet. */
function listSheetChoices(
  { choices, sheets }: ImportSetup,
  { t }: Localizer,
): OptionChoice[] {
  const createChoice = (
    group: SheetSummary[],
    label: string,
    detail?: string,
  ): OptionChoice => {
    const sheetIndexes = group.map(sheet => sheet.sheetIndex);
    return {
      label,
      detail,
      isSelected: sheetIndexes.join() === choices.sheetIndexes?.join(),
      changes: { sheetIndexes },
    };
  };
  const joinNames = (group: SheetSummary[]): string =>
    group.map(sheet => sheet.name).join(' · ');
  const keys = sheets.map(sheet => normalizeColumnName(sheet.sample));
  const groups = [...new Set(keys)]
    .map(key => sheets.filter((_, index) => keys[index] === key))
    .filter(group => group.length > 1 && group.length < sheets.length);
  return [
    createChoice(
      sheets,
      t('masterImport.options.allSheets'),
      createExcerpt(joinNames(sheets)),
    ),
    ...[...groups, ...sheets.map(sheet => [sheet])].map(group =>
      createChoice(group, joinNames(group), group[0]?.sample),
    ),
  ];
}

function listColumnChoices(
  field: MasterField,
  { choices, fileColumns }: ImportSetup,
  { t, formatText }: Localizer,
): OptionChoice[] {
  const createChoice = (
    columnIndex: number | null,
    label: string,
    detail?: string,
  ): OptionChoice => ({
    label,
    detail,
    isSelected: columnIndex === choices.columns?.[field],
    changes: { columns: { [field]: columnIndex } },
  });
  const columnChoices = fileColumns.map(({ name, sample }, index) =>
    createChoice(index, formatText(name), sample),
  );
  if (field === 'code') return columnChoices;
  if (field === 'price') {
    return [
      ...columnChoices,
      createChoice(
        null,
        t('masterImport.options.noPrice'),
        t('masterImport.options.noPriceDetail'),
      ),
    ];
  }
  const noColumnLabel =
    field === 'department' && hasSeveralSheets(choices)
      ? t('masterImport.optionNames.sheetIndexes')
      : t('masterImport.options.noColumn');
  return [createChoice(null, noColumnLabel), ...columnChoices];
}
