import { migrateDatabase } from '../packages/unlock-server/src/database/migrateDatabase';
import { runWithPool } from '../packages/unlock-server/src/database/pool';
import { addOrder } from '../packages/unlock-server/src/purchases/orders';
import { TEST_PURCHASES } from './testPurchases';

/** Migrates the database and adds the test purchases that it lacks. */
export async function seedDatabase(databaseUrl: string): Promise<void> {
  await runWithPool(databaseUrl, async pool => {
    await migrateDatabase(pool);
    for (const [index, purchase] of TEST_PURCHASES.entries()) {
      await addOrder(pool, {
        orderReference: `test-order-${index + 1}`,
        ...purchase,
      });
    }
  });
}
