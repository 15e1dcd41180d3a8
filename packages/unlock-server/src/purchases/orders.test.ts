import {
  addTestOrder,
  listDeviceIds,
  setUpMigratedDatabase,
  TOKEN_REQUEST,
} from '../../test/database';
import { issueToken } from './issueToken';
import { listPurchases, removeOrder } from './orders';

const database = setUpMigratedDatabase();

describe('addOrder', () => {
  it('adds one purchase per unit of quantity', async () => {
    await addTestOrder(database, { quantity: 30 });
    expect(await listPurchases(database.pool)).toHaveLength(30);
  });

  it('adds nothing for a repeated order reference', async () => {
    await addTestOrder(database);
    expect(await addTestOrder(database, { orderReference: ' INV-1\r' })).toBe(
      'duplicate',
    );
    expect(await listPurchases(database.pool)).toHaveLength(1);
  });

  it('adds an order once when it is submitted concurrently', async () => {
    await Promise.all([1, 2, 3, 4].map(() => addTestOrder(database)));
    expect(await listPurchases(database.pool)).toHaveLength(1);
  });

  it.each([{ email: 'other@shop.test' }, { quantity: 2 }])(
    'rejects a repeated order reference with %j',
    async overrides => {
      await addTestOrder(database);
      await expect(addTestOrder(database, overrides)).rejects.toThrow(
        'already recorded for buyer@shop.test with quantity 1',
      );
      expect(await listPurchases(database.pool)).toHaveLength(1);
    },
  );

  it.each(["it's+tag@mail.shop.test", '在庫@店.test'])(
    'accepts the e-mail %s',
    async email => {
      expect(await addTestOrder(database, { email })).toBe('added');
    },
  );

  it.each([
    '',
    'buyer',
    'buyer@shop',
    '<buyer@shop.test>',
    'mailto:buyer@shop.test',
    'buyer@shop.test.',
    'a@shop.test,b@shop.test',
  ])('rejects the e-mail %j', async email => {
    await expect(addTestOrder(database, { email })).rejects.toThrow(
      'The e-mail must have the form',
    );
  });

  it.each(['0', '-1', '1.5', '1.000', '1e2', '1001', ''])(
    'rejects the quantity %j',
    async quantity => {
      await expect(addTestOrder(database, { quantity })).rejects.toThrow(
        'The quantity must be an integer from 1 to 1000',
      );
    },
  );

  it('rejects a blank order reference', async () => {
    await expect(
      addTestOrder(database, { orderReference: ' ' }),
    ).rejects.toThrow('The order reference must have 1 to 200 characters');
  });
});

describe('listPurchases', () => {
  it('filters by the normalized e-mail', async () => {
    await addTestOrder(database);
    await addTestOrder(database, {
      email: 'other@shop.test',
      orderReference: 'INV-2',
    });
    expect(
      await listPurchases(database.pool, ' Other@shop.test'),
    ).toMatchObject([{ orderReference: 'INV-2' }]);
  });
});

describe('removeOrder', () => {
  it('removes only the given order', async () => {
    await addTestOrder(database, { quantity: 2 });
    await addTestOrder(database, { orderReference: 'INV-2' });
    await removeOrder(database.pool, 'INV-1');
    expect(await listPurchases(database.pool)).toMatchObject([
      { orderReference: 'INV-2' },
    ]);
  });

  it('keeps an order that has a bound purchase', async () => {
    await addTestOrder(database, { quantity: 2 });
    await issueToken(database.pool, TOKEN_REQUEST);
    expect(await removeOrder(database.pool, 'INV-1')).toBe('bound');
    expect(await listDeviceIds(database)).toEqual(['device-1', null]);
  });
});
