import { type Command, InvalidArgumentError, Option } from 'commander';

import {
  DEFAULT_ENCODING,
  findMasterEncoding,
  MASTER_ENCODINGS,
  type MasterEncoding,
} from '@shelftally/data/item-master/import/decodeMasterFile';
import type { MasterField } from '@shelftally/data/item-master/import/importOptions';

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
  encoding: MasterEncoding;
  decimal?: keyof typeof SEPARATORS_BY_NAME;
  header?: boolean;
  checkDigits?: boolean;
}

export function addFormatOptions(command: Command): void {
  command
    .addOption(
      new Option('--encoding <name>', "the file's text encoding")
        .choices(MASTER_ENCODINGS)
        .argParser(parseEncoding)
        .default(DEFAULT_ENCODING),
    )
    .addOption(
      new Option('--decimal <separator>', 'the decimal separator').choices(
        Object.keys(SEPARATORS_BY_NAME),
      ),
    )
    .option('--header', 'the first row holds column names')
    .option('--no-header', 'the first row is an item')
    .option('--check-digits', 'barcodes end in their check digit')
    .option('--no-check-digits', 'barcodes have no check digit');
}

export function addColumnOptions(command: Command): void {
  command
    .optionsGroup(
      'Columns, by name or by number from 1 ("none" for no column):',
    )
    .option('--code <column>', 'the barcode or item number')
    .option('--description <column>', 'the description')
    .option('--price <column>', 'the selling price')
    .option('--department <column>', 'the department')
    .option('--cost <column>', 'the cost')
    .option('--on-hand <column>', 'the quantity on hand')
    .option('--fallback-code <column>', 'the code of rows whose code is empty');
}

function parseEncoding(label: string): MasterEncoding {
  const encoding = findMasterEncoding(label);
  if (encoding) return encoding;
  throw new InvalidArgumentError(`Use one of: ${MASTER_ENCODINGS.join(', ')}.`);
}
