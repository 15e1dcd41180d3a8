import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { Command, InvalidArgumentError, Option } from 'commander';

import { type BatchJob, runToCompletion } from '@shelftally/data/batchJob';
import { getCurrencyRules } from '@shelftally/data/currency/currencyRules';
import {
  EXPORT_MODES,
  type ExportMode,
} from '@shelftally/data/exports/exportOptions';
import { englishLocalizer } from '@shelftally/data/i18n/englishLocalizer';
import { createMessage } from '@shelftally/data/i18n/message';
import { InputError } from '@shelftally/data/InputError';
import { createMasterIndex } from '@shelftally/data/item-master/masterIndex';
import { appendLabelPattern } from '@shelftally/data/settings/appendLabelPattern';
import {
  type Catalog,
  createCatalog,
} from '@shelftally/data/valuation/catalog';

import {
  addColumnOptions,
  addFormatOptions,
} from '../check-master/masterFileOptions';
import type { CombinedCount } from '../combining/combineUploads';
import { CONFLICT_RESOLVERS } from '../combining/conflicts';
import { resolveArgumentPath } from '../commandLine';
import { createCurrencyOption } from '../currencyOption';
import { hasErrorCode } from '../errors';
import {
  COMBINED_FORMATS,
  type CombinedExportOptions,
  formatCombinedExport,
  formatCombinedWorkbook,
} from '../exports/formatCombinedExport';
import {
  ANSWER_CHOICES,
  combineFiles,
  type PolicyOptions,
} from './combineFiles';
import { loadMaster, type MasterOptions } from './loadMaster';

const { t, formatText } = englishLocalizer;

interface CombineCommandOptions extends MasterOptions, PolicyOptions {
  format: CombinedExportOptions['format'] | 'xlsx';
  mode?: ExportMode;
  labelPattern?: string[];
}

export function createCombineCommand(
  output: Writable,
  printNote: (note: string) => void,
): Command {
  const command = new Command('combine-exports')
    .description(t('combinerCommands.help.description'))
    .argument('<files...>', t('combinerCommands.help.files'))
    .addOption(
      new Option('--format <format>', t('combinerCommands.help.format'))
        .choices([...COMBINED_FORMATS, 'xlsx'])
        .makeOptionMandatory(),
    )
    .addOption(
      new Option('--mode <mode>', t('combinerCommands.help.mode')).choices(
        EXPORT_MODES,
      ),
    )
    .addOption(
      new Option(
        '--on-conflict <policy>',
        t('combinerCommands.help.onConflict'),
      ).choices(Object.keys(CONFLICT_RESOLVERS)),
    )
    .addOption(
      createAnswerOption('--on-gap <answer>', t('combinerCommands.help.onGap')),
    )
    .addOption(
      createAnswerOption(
        '--on-cleared <answer>',
        t('combinerCommands.help.onCleared'),
      ),
    )
    .addOption(
      createAnswerOption(
        '--on-newer-summary <answer>',
        t('combinerCommands.help.onNewerSummary'),
      ),
    )
    .addOption(
      createAnswerOption(
        '--on-summary <answer>',
        t('combinerCommands.help.onSummary'),
      ),
    )
    .addOption(
      createAnswerOption(
        '--on-clock-change <answer>',
        t('combinerCommands.help.onClockChange'),
      ),
    )
    .option(
      '--master <file>',
      t('combinerCommands.help.master'),
      resolveArgumentPath,
    )
    .option(
      '--label-pattern <pattern>',
      t('combinerCommands.help.labelPattern'),
      collectLabelPattern,
    )
    .addOption(createCurrencyOption())
    .optionsGroup(t('combinerCommands.help.masterGroup'));
  addFormatOptions(command);
  addColumnOptions(command);

  return command.action(
    async (files: string[], options: CombineCommandOptions) => {
      const formatCount = getFormatter(options);
      const master = loadMaster(options, printNote);
      const catalog = createCatalog(
        createMasterIndex(master, options.labelPattern ?? []),
        getCurrencyRules(options.currency ?? null, master.pages),
      );
      const count = await combineFiles(files, options, printNote);
      const chunks = runToCompletion(formatCount(count, catalog));
      await pipeline(chunks, output).catch((error: unknown) => {
        // A reader such as `head` closes the pipe when it has enough.
        if (!hasErrorCode(error, 'EPIPE')) throw error;
      });
    },
  );
}

function createAnswerOption(flags: string, description: string): Option {
  return new Option(flags, description).choices(ANSWER_CHOICES);
}

function getFormatter({
  format,
  mode,
}: CombineCommandOptions): (
  count: CombinedCount,
  catalog: Catalog,
) => BatchJob<Iterable<string | Uint8Array>> {
  if (format === 'xlsx') return formatCombinedWorkbook;
  if (!mode) {
    throw new InputError(
      createMessage('combinerCommands.modeRequired', { format }),
    );
  }
  return (count, catalog) =>
    formatCombinedExport(count, catalog, { format, mode });
}

function collectLabelPattern(text: string, patterns: string[] = []): string[] {
  const result = appendLabelPattern(patterns, text);
  if ('error' in result) {
    throw new InvalidArgumentError(formatText(result.error));
  }
  return result.changes.labelPatterns;
}
