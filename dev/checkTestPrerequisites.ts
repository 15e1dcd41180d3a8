import { reportFailure } from '../packages/unlock-server/src/commands/reportFailure';
import { checkDatabaseServer } from './database';
import { findChromium } from './findChromium.mts';

async function main(): Promise<void> {
  findChromium();
  await checkDatabaseServer();
}

main().catch(reportFailure);
