import { Command } from 'commander';
import type { Pool } from 'pg';

import { migrateDatabase } from '../database/migrateDatabase';
import { runWithPool } from '../database/pool';
import { formatPurchasesCsv } from '../purchases/formatPurchasesCsv';
import { addOrder, listPurchases, removeOrder } from '../purchases/orders';
import { readEnvironment } from '../readEnvironment';
import { parseDatabaseUrl } from '../settings';
import { ValidationError } from '../ValidationError';
import { reportFailure } from './reportFailure';

/** Migrates first, so that a sale can be recorded before the server has run. */
function runWithDatabase<Result>(
  operation: (pool: Pool) => Promise<Result>,
): Promise<Result> {
  return runWithPool(parseDatabaseUrl(readEnvironment()), async pool => {
    await migrateDatabase(pool);
    return operation(pool);
  });
}

async function runAddCommand(
  email: string,
  { order, quantity }: { order: string; quantity: string },
): Promise<void> {
  const status = await runWithDatabase(pool =>
    addOrder(pool, { email, orderReference: order, quantity }),
  );
  console.log(
    status === 'added'
      ? `Added order ${order} with quantity ${quantity}.`
      : `Order ${order} is already recorded. Nothing was added.`,
  );
}

async function runListCommand(email: string | undefined): Promise<void> {
  const purchases = await runWithDatabase(pool => listPurchases(pool, email));
  console.log(formatPurchasesCsv(purchases));
}

async function runRemoveCommand({
  order,
  force,
}: {
  order: string;
  force?: boolean;
}): Promise<void> {
  const status = await runWithDatabase(pool =>
    removeOrder(pool, order, { force }),
  );
  if (status === 'notFound') {
    throw new ValidationError(`No order has the reference ${order}.`);
  }
  if (status === 'bound') {
    throw new ValidationError(
      `Order ${order} has unlocked a device, which could not download its token again. Add --force to remove it.`,
    );
  }
  console.log(`Removed order ${order}.`);
}

const program = new Command('purchases')
  .description('Record Shelftally sales in the database at DATABASE_URL.')
  .showHelpAfterError();

program
  .command('add')
  .description('record an order; repeating it adds nothing')
  .argument('<email>', 'the e-mail that the buyer enters in the app')
  .requiredOption('--order <reference>', 'a unique order or invoice number')
  .option('--quantity <count>', 'the number of devices paid for', '1')
  .action(runAddCommand);

program
  .command('list')
  .description('print purchases as CSV, oldest first')
  .argument('[email]', 'list only the purchases of this e-mail')
  .action(runListCommand);

program
  .command('remove')
  .description('delete an order, with its e-mail and purchases')
  .requiredOption('--order <reference>', 'the order to delete')
  .option('--force', 'delete it even if it has unlocked a device')
  .action(runRemoveCommand);

program.parseAsync().catch(reportFailure);
