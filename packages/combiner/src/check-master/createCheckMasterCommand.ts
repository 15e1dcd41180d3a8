import path from 'node:path';
import { Command, InvalidArgumentError, Option } from 'commander';

import { InputError } from '@shelftally/data/InputError';
import {
  DEFAULT_ENCODING,
  EncodingError,
  findMasterEncoding,
  MASTER_ENCODINGS,
  type MasterEncoding,
} from '@shelftally/data/item-master/import/decodeMasterFile';

import {
  formatBlockedImport,
  formatJsonReport,
  formatTextReport,
} from './formatReport';
import { type CheckOptions, importMasterFile } from './importMasterFile';

export function createCheckMasterCommand(
  workingDirectory: string,
  printReport: (report: string) => void,
): Command {
  const command = new Command('check-master')
    .description('Show how an item master will load, without loading it.')
    .argument('<file>', 'the CSV file')
    .addOption(
      new Option('--encoding <name>', "the file's text encoding")
        .choices(MASTER_ENCODINGS)
        .argParser(parseEncoding)
        .default(DEFAULT_ENCODING),
    )
    .addOption(
      new Option('--decimal <separator>', 'the decimal separator').choices([
        'point',
        'comma',
        '.',
        ',',
      ]),
    )
    .option('--header', 'the first row holds column names')
    .option('--no-header', 'the first row is an item')
    .option('--check-digits', 'barcodes end in their check digit')
    .option('--no-check-digits', 'barcodes have no check digit')
    .option('--json', 'print the items and the rejected rows as JSON')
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

  return command.action(
    (file: string, options: CheckOptions & { json?: boolean }) => {
      try {
        const filePath = path.resolve(workingDirectory, file);
        const masterImport = importMasterFile(filePath, options);
        if (masterImport.blockingReason !== null) {
          throw new InputError(formatBlockedImport(masterImport));
        }
        const formatReport = options.json ? formatJsonReport : formatTextReport;
        printReport(formatReport(masterImport));
      } catch (error) {
        if (!(error instanceof InputError)) throw error;
        const hint =
          error instanceof EncodingError
            ? `\nUse --encoding with one of: ${MASTER_ENCODINGS.join(', ')}.`
            : '';
        command.error(error.message + hint);
      }
    },
  );
}

function parseEncoding(label: string): MasterEncoding {
  const encoding = findMasterEncoding(label);
  if (encoding) return encoding;
  throw new InvalidArgumentError(`Use one of: ${MASTER_ENCODINGS.join(', ')}.`);
}
