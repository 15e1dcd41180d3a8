import {
  addTestOrder,
  EMAIL,
  setUpMigratedDatabase,
} from '../../test/database';
import { startTestServer } from '../../test/server';

// Matches a truncated or percent-encoded e-mail too.
const EMAIL_FRAGMENT = /buyer|shop\.test/i;

const database = setUpMigratedDatabase();
let requestToken, getLog;

beforeEach(async () => {
  await addTestOrder(database);
  ({ requestToken, getLog } = await startTestServer(database, {
    TRUSTED_PROXIES: '127.0.0.1',
  }));
});

it('logs the route and status code of a request', async () => {
  await requestToken();
  expect(getLog()).toMatch(/"route":"\/unlock\/token".*"statusCode":200/s);
});

it('does not log the token', async () => {
  const { token } = (await requestToken()).body;
  expect(getLog()).not.toContain(token);
});

it.each([
  ['a valid body', 200, {}],
  ['an invalid body', 400, { payload: { email: EMAIL, [EMAIL]: 1 } }],
  ['malformed JSON', 400, { payload: `{"email":${EMAIL}}` }],
  ['an oversized body', 413, { payload: { email: EMAIL.repeat(500) } }],
  ['the query string', 200, { path: `/unlock/token?email=${EMAIL}` }],
  ['an unknown path', 404, { path: `/${EMAIL}` }],
  ['a malformed path', 400, { path: `/${EMAIL}%E0%A4` }],
  ['Content-Type', 415, { headers: { 'content-type': EMAIL } }],
  [
    'proxy headers',
    200,
    {
      headers: {
        'x-forwarded-for': EMAIL,
        'x-forwarded-host': EMAIL,
        'request-id': EMAIL,
      },
    },
  ],
])('does not log an e-mail in %s', async (_source, statusCode, overrides) => {
  expect((await requestToken(overrides)).statusCode).toBe(statusCode);
  expect(getLog()).not.toMatch(EMAIL_FRAGMENT);
});

it.each([
  ['detail', 'device_id IS NULL', '23514'],
  ['message', 'device_id::integer > 0', '22P02'],
])(
  'logs only the SQLSTATE of a database error whose %s quotes an e-mail',
  async (_field, condition, sqlState) => {
    await database.pool.query(
      `ALTER TABLE purchases ADD CONSTRAINT fault CHECK (${condition})`,
    );
    await requestToken({ payload: { email: EMAIL, deviceId: EMAIL } });
    await database.pool.query('ALTER TABLE purchases DROP CONSTRAINT fault');
    expect(getLog()).toContain(`SQLSTATE ${sqlState}`);
    expect(getLog()).not.toMatch(EMAIL_FRAGMENT);
  },
);

it('logs the stack frames of an unexpected error without its message', async () => {
  const { requestToken, getLog } = await startTestServer(database, {}, server =>
    server.addHook('preHandler', async () => {
      throw new TypeError(`Cannot process ${EMAIL}\n    at ${EMAIL}`);
    }),
  );
  expect((await requestToken()).statusCode).toBe(500);
  expect(getLog()).toMatch(/TypeError.*logSerializers\.test\.ts/);
  expect(getLog()).not.toMatch(EMAIL_FRAGMENT);
});
