import { Command } from 'commander';

import { InputError } from '@shelftally/data/InputError';
import {
  EncodingError,
  MASTER_ENCODINGS,
} from '@shelftally/data/item-master/import/decodeMasterFile';
import type { MasterImport } from '@shelftally/data/item-master/import/parseItemMasterCsv';

import { resolveArgumentPath } from '../commandLine';
import {
  formatBlockedImport,
  formatJsonReport,
  formatTextReport,
} from './formatReport';
import { importMasterFile } from './importMasterFile';
import {
  addColumnOptions,
  addFormatOptions,
  type MasterFileOptions,
} from './masterFileOptions';

interface CheckCommandOptions extends MasterFileOptions {
  json?: boolean;
}

export function createCheckMasterCommand(
  printReport: (report: string) => void,
): Command {
  const command = new Command('check-master')
    .description('Show how an item master will load, without loading it.')
    .argument('<file>', 'the CSV file', resolveArgumentPath);
  addFormatOptions(command);
  command.option('--json', 'print the items and the rejected rows as JSON');
  addColumnOptions(command);

  return command.action((filePath: string, options: CheckCommandOptions) => {
    const masterImport = importFileArgument(filePath, options);
    if (masterImport.blockingReason !== null) {
      throw new InputError(formatBlockedImport(masterImport));
    }
    const formatReport = options.json ? formatJsonReport : formatTextReport;
    printReport(formatReport(masterImport));
  });
}

/** @throws InputError naming --encoding, when another encoding may decode the file. */
function importFileArgument(
  filePath: string,
  options: MasterFileOptions,
): MasterImport {
  try {
    return importMasterFile(filePath, options);
  } catch (error) {
    if (!(error instanceof EncodingError)) throw error;
    throw new InputError(
      `${error.message}\nUse --encoding with one of: ${MASTER_ENCODINGS.join(', ')}.`,
    );
  }
}
