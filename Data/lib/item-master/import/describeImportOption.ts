import type { Localizer } from '../../i18n/localizer';
import type {
  FileOptionName,
  ImportOptions,
  MasterField,
  OptionName,
} from './importOptions';
import type { ImportSetup } from './masterImport';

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
    case 'sheetIndex':
      return setup.sheets.map(sheet =>
        createChoice(name, sheet.sheetIndex, sheet.name, sheet.sample),
      );
    case 'decimalSeparator':
      return [
        createChoice(name, '.', t('masterImport.options.point')),
        createChoice(name, ',', t('masterImport.options.comma')),
      ];
    case 'hasCentPrices':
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
  return field === 'price'
    ? [
        ...columnChoices,
        createChoice(
          null,
          t('masterImport.options.noPrice'),
          t('masterImport.options.noPriceDetail'),
        ),
      ]
    : [
        createChoice(null, t('masterImport.options.noColumn')),
        ...columnChoices,
      ];
}
