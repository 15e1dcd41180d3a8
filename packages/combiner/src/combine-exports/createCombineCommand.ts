import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { Command, InvalidArgumentError, Option } from 'commander';

import { runToCompletion } from '@shelftally/data/batchJob';
import { EXPORT_MODES } from '@shelftally/data/exports/exportOptions';
import { createMasterIndex } from '@shelftally/data/item-master/masterIndex';
import { appendLabelPattern } from '@shelftally/data/settings/appendLabelPattern';
import { createCatalog } from '@shelftally/data/valuation/catalog';

import {
  addColumnOptions,
  addFormatOptions,
} from '../check-master/masterFileOptions';
import { CONFLICT_RESOLVERS } from '../combining/conflicts';
import { resolveArgumentPath } from '../commandLine';
import { hasErrorCode } from '../errors';
import {
  COMBINED_FORMATS,
  type CombinedExportOptions,
  formatCombinedExport,
} from '../exports/formatCombinedExport';
import { combineFiles, type ConflictPolicy } from './combineFiles';
import { loadMaster, type MasterOptions } from './loadMaster';

interface CombineCommandOptions extends CombinedExportOptions, MasterOptions {
  onConflict?: ConflictPolicy;
  labelPattern?: string[];
}

export function createCombineCommand(
  output: Writable,
  printNote: (note: string) => void,
): Command {
  const command = new Command('combine-exports')
    .description("Combine the phones' JSON exports and print the result.")
    .argument('<files...>', 'the JSON exports, in any order')
    .addOption(
      new Option('--format <format>', 'the output format')
        .choices(COMBINED_FORMATS)
        .makeOptionMandatory(),
    )
    .addOption(
      new Option('--mode <mode>', 'one row per entry, or per code')
        .choices(EXPORT_MODES)
        .makeOptionMandatory(),
    )
    .addOption(
      new Option(
        '--on-conflict <policy>',
        'add all counts of a section, or keep the one counted last',
      ).choices(Object.keys(CONFLICT_RESOLVERS)),
    )
    .option(
      '--master <file>',
      'the item master, for descriptions and prices',
      resolveArgumentPath,
    )
    .option(
      '--label-pattern <pattern>',
      'a scale-label pattern; can be repeated',
      collectLabelPattern,
    )
    .optionsGroup('Reading the item master:');
  addFormatOptions(command);
  addColumnOptions(command);

  return command.action(
    async (files: string[], options: CombineCommandOptions) => {
      const master = loadMaster(options, printNote);
      const catalog = createCatalog(
        createMasterIndex(master, options.labelPattern ?? []),
      );
      const count = await combineFiles(files, options.onConflict, printNote);
      const chunks = runToCompletion(
        formatCombinedExport(count, catalog, options),
      );
      await pipeline(chunks, output).catch((error: unknown) => {
        // A reader such as `head` closes the pipe when it has enough.
        if (!hasErrorCode(error, 'EPIPE')) throw error;
      });
    },
  );
}

function collectLabelPattern(text: string, patterns: string[] = []): string[] {
  const result = appendLabelPattern(patterns, text);
  if ('error' in result) throw new InvalidArgumentError(result.error);
  return result.changes.labelPatterns;
}
