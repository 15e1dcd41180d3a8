import { createFakeServices } from '../../test/fakes/createFakeServices';
import { getErrorLog, MAX_LOG_RECORDS } from './errorLog';

it('keeps only the latest MAX_LOG_RECORDS records', async () => {
  const log = getErrorLog(createFakeServices());
  log.logError('oldest', new Error());
  for (let index = 0; index < MAX_LOG_RECORDS; index++) {
    log.logError('later', new Error());
  }
  expect((await log.readRecords()).map(record => record.operation)).toEqual(
    Array(MAX_LOG_RECORDS).fill('later'),
  );
});

it('keeps its records through a restart', async () => {
  const services = createFakeServices();
  getErrorLog(services).logError('export', new Error('no space'));
  await getErrorLog(services).readRecords();
  const { keyValueStore } = services;
  expect(
    await getErrorLog(createFakeServices({ keyValueStore })).readRecords(),
  ).toMatchObject([{ operation: 'export', error: 'Error: no space' }]);
});

it('keeps a record in memory while writes fail', async () => {
  const services = createFakeServices();
  services.keyValueStore.faults.write = true;
  getErrorLog(services).logError('export', new Error());
  expect(await getErrorLog(services).readRecords()).toHaveLength(1);
});

it.each([
  ["'description' of undefined", "'description' of undefined"],
  ["'length' of null", "'length' of null"],
  ["'oats' of undefined", '#'],
  ["'4011' of undefined", '#'],
  ["'code' of undefined for buyer@example.com", '#'],
])('logs the property %s as %s', async (detail, expectedDetail) => {
  const log = getErrorLog(createFakeServices());
  log.logError('render', new TypeError(`Cannot read property ${detail}`));
  expect(await log.readRecords()).toMatchObject([
    { error: `TypeError: Cannot read property ${expectedDetail}` },
  ]);
});

it.each([
  [
    'an e-mail',
    'No purchase for buyer@example.com',
    'Error: No purchase for #',
  ],
  ['a barcode', 'Bad row 012345678905', 'Error: Bad row #'],
  ['a price', 'Bad value 2.49 here', 'Error: Bad value # here'],
  [
    'quoted input',
    'Unexpected token in "{"code":"OATS"',
    'Error: Unexpected token in #',
  ],
  ['a path', 'Cannot write /data/smith/items.csv', 'Error: Cannot write #'],
])('redacts %s', async (_title, message, expectedText) => {
  const log = getErrorLog(createFakeServices());
  log.logError('import', new Error(message));
  expect(await log.readRecords()).toMatchObject([{ error: expectedText }]);
});
