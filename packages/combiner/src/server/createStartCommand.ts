import { homedir } from 'node:os';
import path from 'node:path';
import { Command, InvalidArgumentError } from 'commander';

import type { Currency } from '@shelftally/data/currency/currency';
import { DEFAULT_UPLOAD_PORT } from '@shelftally/data/exports/uploadPort';
import { englishLocalizer } from '@shelftally/data/i18n/englishLocalizer';
import { createMessage } from '@shelftally/data/i18n/message';
import { InputError } from '@shelftally/data/InputError';

import { resolveArgumentPath } from '../commandLine';
import { createCurrencyOption } from '../currencyOption';
import { startCombinerWorker } from './startCombinerWorker';
import { ALL_INTERFACES, type UploadAddress } from './uploadAddress';

const DEFAULT_PAGE_PORT = 8451;
const MAX_PORT = 65_535;
const COUNTS_DIRECTORY_NAME = 'Shelftally';

const { t, formatText } = englishLocalizer;

interface StartOptions {
  host: string;
  port: number;
  pagePort: number;
  counts: string;
  currency?: Currency;
}

export function createStartCommand(
  getBuildDirectory: () => Promise<string>,
): Command {
  return new Command('start-combiner')
    .description(t('startCommand.description'))
    .argument(
      '[directory]',
      t('startCommand.options.directory'),
      resolveArgumentPath,
    )
    .option(
      '--counts <directory>',
      t('startCommand.options.counts'),
      resolveArgumentPath,
      path.join(homedir(), COUNTS_DIRECTORY_NAME),
    )
    .option(
      '--port <number>',
      t('startCommand.options.port'),
      parsePort,
      DEFAULT_UPLOAD_PORT,
    )
    .option(
      '--page-port <number>',
      t('startCommand.options.pagePort'),
      parsePort,
      DEFAULT_PAGE_PORT,
    )
    .option('--host <address>', t('startCommand.options.host'), ALL_INTERFACES)
    .addOption(createCurrencyOption())
    .action(
      async (
        directory: string | undefined,
        options: StartOptions,
        command: Command,
      ) => {
        if (directory && command.getOptionValueSource('counts') === 'cli') {
          throw new InputError(createMessage('startCommand.twoDirectories'));
        }
        const combiner = await startCombinerWorker(await getBuildDirectory(), {
          directory: directory ?? options.counts,
          isParentDirectory: directory === undefined,
          currency: options.currency,
          uploadHost: options.host,
          uploadPort: options.port,
          pagePort: options.pagePort,
        });
        for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
          process.once(signal, () => void combiner.stop());
        }
        const { pageUrl, uploadAddress, totalChange } = combiner;
        if (totalChange) console.log(formatText(totalChange));
        console.log(
          directory
            ? t('startCommand.startedWithCount', {
                directory,
                address: formatUploadAddress(uploadAddress),
                pageUrl,
              })
            : t('startCommand.startedWithList', {
                directory: options.counts,
                pageUrl,
              }),
        );
        await combiner.exitPromise.catch((error: unknown) => {
          console.error(error);
          throw new Error(t('combinerCommands.workerFailure'));
        });
      },
    );
}

function parsePort(text: string): number {
  if (!/^\d+$/.test(text) || Number(text) > MAX_PORT) {
    throw new InvalidArgumentError(
      t('startCommand.invalidPort', { max: MAX_PORT }),
    );
  }
  return Number(text);
}

function formatUploadAddress({ hosts, port }: UploadAddress): string {
  return hosts.length === 0
    ? t('startCommand.noNetwork', { port })
    : hosts
        .map(host => `http://${host}:${port}`)
        .join(t('startCommand.addressSeparator'));
}
