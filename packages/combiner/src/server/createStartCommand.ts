import { Command, InvalidArgumentError } from 'commander';

import { DEFAULT_UPLOAD_PORT } from '@shelftally/data/exports/uploadPort';

import { resolveArgumentPath } from '../commandLine';
import { startCombiner } from './startCombiner';
import { ALL_INTERFACES, type UploadAddress } from './uploadAddress';

const DEFAULT_PAGE_PORT = 8451;
const MAX_PORT = 65_535;

interface StartOptions {
  host: string;
  port: number;
  pagePort: number;
}

export function createStartCommand(
  getPageDirectory: () => Promise<string>,
): Command {
  return new Command('start-combiner')
    .description("Receive the phones' counts and combine them on a page.")
    .argument(
      '<directory>',
      'where this store visit is kept',
      resolveArgumentPath,
    )
    .option(
      '--port <number>',
      'port for the phones; 0 selects a free one',
      parsePort,
      DEFAULT_UPLOAD_PORT,
    )
    .option(
      '--page-port <number>',
      'port of the page; 0 selects a free one',
      parsePort,
      DEFAULT_PAGE_PORT,
    )
    .option('--host <address>', 'network address to receive on', ALL_INTERFACES)
    .action(async (directory: string, options: StartOptions) => {
      const combiner = await startCombiner({
        directory,
        uploadHost: options.host,
        uploadPort: options.port,
        pagePort: options.pagePort,
        pageDirectory: await getPageDirectory(),
      });
      for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
        process.once(signal, () => void combiner.stop());
      }
      console.log(
        [
          `Count:  ${directory}`,
          `Phones: ${formatUploadAddress(combiner.uploadAddress)}`,
          `Page:   ${combiner.pageUrl}`,
        ].join('\n'),
      );
    });
}

function parsePort(text: string): number {
  if (!/^\d+$/.test(text) || Number(text) > MAX_PORT) {
    throw new InvalidArgumentError(`Expected a number from 0 to ${MAX_PORT}.`);
  }
  return Number(text);
}

function formatUploadAddress({ hosts, port }: UploadAddress): string {
  return hosts.length === 0
    ? `port ${port}; the page shows the host once this computer joins a network`
    : hosts.map(host => `http://${host}:${port}`).join(' or ');
}
