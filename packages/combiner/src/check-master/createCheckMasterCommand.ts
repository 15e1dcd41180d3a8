import { Command } from 'commander';

import { getCurrencyRules } from '@shelftally/data/currency/currencyRules';
import { englishLocalizer } from '@shelftally/data/i18n/englishLocalizer';

import { resolveArgumentPath } from '../commandLine';
import { createCurrencyOption } from '../currencyOption';
import { checkImportLoads } from './blockedImport';
import { formatJsonReport, formatTextReport } from './formatReport';
import { importMasterFile } from './importMasterFile';
import {
  addColumnOptions,
  addFormatOptions,
  type MasterFileOptions,
} from './masterFileOptions';

const { t } = englishLocalizer;

interface CheckCommandOptions extends MasterFileOptions {
  json?: boolean;
}

export function createCheckMasterCommand(
  printReport: (report: string) => void,
): Command {
  const command = new Command('check-master')
    .description(t('checkMasterCommand.description'))
    .argument(
      '<file>',
      t('checkMasterCommand.fileArgument'),
      resolveArgumentPath,
    );
  command.addOption(createCurrencyOption());
  addFormatOptions(command);
  command.option('--json', t('checkMasterCommand.options.json'));
  addColumnOptions(command);

  return command.action((filePath: string, options: CheckCommandOptions) => {
    const masterImport = importMasterFile(filePath, options);
    checkImportLoads(masterImport);
    const { currencyDecimals } = getCurrencyRules(
      options.currency ?? null,
      masterImport.pages,
    );
    const formatReport = options.json ? formatJsonReport : formatTextReport;
    printReport(formatReport(masterImport, currencyDecimals));
  });
}
