import {
  addTestOrder,
  EMAIL,
  setUpMigratedDatabase,
  TOKEN_REQUEST,
} from '../../test/database';
import { startTestServer } from '../../test/server';

const database = setUpMigratedDatabase();
let requestHealth, requestToken;

beforeEach(async () => {
  await addTestOrder(database);
  ({ requestHealth, requestToken } = await startTestServer(database));
});

it('responds 200 with a 256-bit token', async () => {
  const response = await requestToken();
  expect(response.statusCode).toBe(200);
  expect(response.body).toEqual({
    token: expect.stringMatching(/^[\w-]{43}$/),
  });
});

it('forbids caching the response', async () => {
  expect((await requestToken()).headers['cache-control']).toBe('no-store');
});

it.each(['other@shop.test', 'buyer'])(
  'responds 404 to the e-mail %s',
  async email => {
    const response = await requestToken({
      payload: { ...TOKEN_REQUEST, email },
    });
    expect(response.statusCode).toBe(404);
    expect(response.body).toEqual({
      error: 'No purchase found for this e-mail',
    });
  },
);

it('responds 409 when every purchase is bound to another device', async () => {
  await requestToken();
  const response = await requestToken({
    payload: { email: EMAIL, deviceId: 'device-2' },
  });
  expect(response.statusCode).toBe(409);
  expect(response.body).toEqual({
    error: 'Token is bound to another device',
  });
});

it.each(['', '{"email":', 'null', '[]', '"text"', '{"__proto__":{}}'])(
  'responds 400 to the body %j',
  async payload => {
    expect((await requestToken({ payload })).statusCode).toBe(400);
  },
);

it.each([
  ['email', 'missing', undefined],
  ['email', 'blank', ' '],
  ['email', 'an array', [EMAIL]],
  ['email', 'too long', 'x'.repeat(255)],
  ['deviceId', 'missing', undefined],
  ['deviceId', 'blank', ' '],
  ['deviceId', 'a number', 1],
  ['deviceId', 'not printable', 'a\0b'],
  ['deviceId', 'too long', 'x'.repeat(129)],
])('responds 400 naming %s when it is %s', async (field, _fault, value) => {
  const response = await requestToken({
    payload: { ...TOKEN_REQUEST, [field]: value },
  });
  expect(response.statusCode).toBe(400);
  expect(response.body.error).toContain(`${field} must be`);
});

it('ignores a NUL in the e-mail, which PostgreSQL would reject', async () => {
  const response = await requestToken({
    payload: { ...TOKEN_REQUEST, email: `${EMAIL}\0` },
  });
  expect(response.statusCode).toBe(200);
});

it('responds 413 to a body over 4096 bytes', async () => {
  const payload = JSON.stringify(TOKEN_REQUEST).padEnd(4097);
  expect((await requestToken({ payload })).statusCode).toBe(413);
});

it('responds 415 to a content type other than JSON', async () => {
  const response = await requestToken({
    headers: { 'content-type': 'text/plain' },
  });
  expect(response.statusCode).toBe(415);
});

it('responds 200 to GET /health', async () => {
  const response = await requestHealth();
  expect(response.statusCode).toBe(200);
  expect(response.body).toEqual({ status: 'ok' });
});
