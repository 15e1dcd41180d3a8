import { type Command, InvalidArgumentError, Option } from 'commander';

import type { Currency } from '@shelftally/data/currency/currency';
import { englishLocalizer } from '@shelftally/data/i18n/englishLocalizer';
import {
  MASTER_FIELDS,
  type MasterField,
} from '@shelftally/data/item-master/import/importOptions';
import {
  DEFAULT_ENCODING,
  findEncoding,
  TEXT_ENCODINGS,
  type TextEncoding,
} from '@shelftally/data/tables/decodeText';

const { t } = englishLocalizer;

export const SEPARATORS_BY_NAME = {
  point: '.',
  comma: ',',
  '.': '.',
  ',': ',',
} as const;

/** A field's value is a column's name, its number from 1, or "none". */
export interface MasterFileOptions extends Partial<
  Record<MasterField, string>
> {
  encoding: TextEncoding;
  currency?: Currency;
  sheet?: string[];
  decimal?: keyof typeof SEPARATORS_BY_NAME;
  quantityDecimal?: keyof typeof SEPARATORS_BY_NAME;
  cents?: boolean;
  centCosts?: boolean;
  addStock?: boolean;
  addPackStock?: boolean;
  header?: boolean;
  checkDigits?: boolean;
}

export function addFormatOptions(command: Command): void {
  command
    .addOption(
      new Option('--encoding <name>', t('checkMasterCommand.options.encoding'))
        .choices(TEXT_ENCODINGS)
        .argParser(parseEncoding)
        .default(DEFAULT_ENCODING),
    )
    .option(
      '--sheet <sheet>',
      t('checkMasterCommand.options.sheet'),
      (reference: string, references: string[] = []) => [
        ...references,
        reference,
      ],
    )
    .addOption(
      new Option(
        '--decimal <separator>',
        t('checkMasterCommand.options.decimal'),
      ).choices(Object.keys(SEPARATORS_BY_NAME)),
    )
    .addOption(
      new Option(
        '--quantity-decimal <separator>',
        t('checkMasterCommand.options.quantityDecimal'),
      ).choices(Object.keys(SEPARATORS_BY_NAME)),
    )
    .option('--cents', t('checkMasterCommand.options.cents'))
    .option('--no-cents', t('checkMasterCommand.options.noCents'))
    .option('--cent-costs', t('checkMasterCommand.options.centCosts'))
    .option('--no-cent-costs', t('checkMasterCommand.options.noCentCosts'))
    .option('--add-stock', t('checkMasterCommand.options.addStock'))
    .option('--no-add-stock', t('checkMasterCommand.options.noAddStock'))
    .option('--add-pack-stock', t('checkMasterCommand.options.addPackStock'))
    .option(
      '--no-add-pack-stock',
      t('checkMasterCommand.options.noAddPackStock'),
    )
    .option('--header', t('checkMasterCommand.options.header'))
    .option('--no-header', t('checkMasterCommand.options.noHeader'))
    .option('--check-digits', t('checkMasterCommand.options.checkDigits'))
    .option('--no-check-digits', t('checkMasterCommand.options.noCheckDigits'));
}

export function addColumnOptions(command: Command): void {
  command.optionsGroup(t('checkMasterCommand.columnsGroup'));
  for (const field of MASTER_FIELDS) {
    command.option(
      `${getColumnFlag(field)} <column>`,
      t(`checkMasterCommand.columns.${field}`),
    );
  }
}

/** Returns `--on-hand` for `onHand`. */
export function getColumnFlag(field: MasterField): string {
  return `--${field.replace(/[A-Z]/g, '-$&').toLowerCase()}`;
}

function parseEncoding(label: string): TextEncoding {
  const encoding = findEncoding(label);
  if (encoding) return encoding;
  throw new InvalidArgumentError(
    t('checkMasterCommand.errors.unknownEncoding', {
      encodings: TEXT_ENCODINGS.join(', '),
    }),
  );
}
