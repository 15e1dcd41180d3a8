import {
  DEFAULT_ENCODING,
  ENCODING_LABELS,
  MASTER_ENCODINGS,
} from '@shelftally/data/item-master/import/decodeMasterFile';
import {
  DECIMAL_SEPARATOR_LABELS,
  DECIMAL_SEPARATORS,
  FIELD_LABELS,
  isOptionalField,
  type MasterField,
} from '@shelftally/data/item-master/import/importOptions';
import type { MasterImport } from '@shelftally/data/item-master/import/parseItemMasterCsv';

import type { ParseOptions } from './parseMasterFile';

/** An import option whose value is chosen from a list. */
export type OptionName = MasterField | 'decimalSeparator' | 'encoding';

interface OptionChoice {
  label: string;
  detail?: string;
  isSelected: boolean;
  /** The overrides that select this choice. */
  changes: ParseOptions;
}

interface ImportState {
  options: ParseOptions;
  masterImport: MasterImport | null;
}

export function describeImportOption(
  name: OptionName,
  state: ImportState,
): { label: string; choices: OptionChoice[] } {
  switch (name) {
    case 'encoding':
      return { label: 'Encoding', choices: listEncodingChoices(state) };
    case 'decimalSeparator':
      return { label: 'Decimal separator', choices: listDecimalChoices(state) };
    default:
      return {
        label: FIELD_LABELS[name],
        choices: listColumnChoices(name, state),
      };
  }
}

function listEncodingChoices({ options }: ImportState): OptionChoice[] {
  return MASTER_ENCODINGS.map(encoding => ({
    label: ENCODING_LABELS[encoding],
    isSelected: encoding === (options.encoding ?? DEFAULT_ENCODING),
    changes: { encoding },
  }));
}

function listDecimalChoices({
  options,
  masterImport,
}: ImportState): OptionChoice[] {
  const selectedSeparator =
    options.decimalSeparator ?? masterImport?.choices.decimalSeparator;
  return DECIMAL_SEPARATORS.map(decimalSeparator => ({
    label: DECIMAL_SEPARATOR_LABELS[decimalSeparator],
    isSelected: decimalSeparator === selectedSeparator,
    changes: { decimalSeparator },
  }));
}

function listColumnChoices(
  field: MasterField,
  { options, masterImport }: ImportState,
): OptionChoice[] {
  if (!masterImport) return [];
  const columns = { ...masterImport.choices.columns, ...options.columns };
  const createChoice = (
    columnIndex: number | null,
    label: string,
    detail?: string,
  ): OptionChoice => ({
    label,
    detail,
    isSelected: columnIndex === columns[field],
    changes: { columns: { [field]: columnIndex } },
  });
  const choices = masterImport.fileColumns.map(({ name, sample }, index) =>
    createChoice(index, name, sample),
  );
  return isOptionalField(field)
    ? [createChoice(null, 'None'), ...choices]
    : choices;
}
