import { parseSettings } from './settings';

const DATABASE_URL = 'postgres://role:secret@127.0.0.1/sales';

it('defaults to loopback port 8460 with no trusted proxy', () => {
  expect(parseSettings({ DATABASE_URL })).toEqual({
    databaseUrl: DATABASE_URL,
    host: '127.0.0.1',
    port: 8460,
    rateLimitPerMinute: 120,
    trustedProxies: [],
  });
});

it('treats an empty variable as unset', () => {
  expect(parseSettings({ DATABASE_URL, HOST: '' }).host).toBe('127.0.0.1');
});

it('splits TRUSTED_PROXIES at commas', () => {
  const settings = parseSettings({
    DATABASE_URL,
    TRUSTED_PROXIES: '127.0.0.0/8, ::1',
  });
  expect(settings.trustedProxies).toEqual(['127.0.0.0/8', '::1']);
});

it.each([
  ['DATABASE_URL', 'sales'],
  ['DATABASE_URL', 'mysql://127.0.0.1/sales'],
  ['PORT', 'http'],
  ['PORT', '65536'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
  ['TRUSTED_PROXIES', 'true'],
  ['TRUSTED_PROXIES', '1'],
  ['TRUSTED_PROXIES', '0.0.0.0/0'],
])('rejects %s=%s, naming the variable', (name, value) => {
  expect(() => parseSettings({ DATABASE_URL, [name]: value })).toThrow(
    `${name} must`,
  );
});

it('does not quote the password of a malformed DATABASE_URL', () => {
  expect(() =>
    parseSettings({ DATABASE_URL: 'postgres://role:secret#@127.0.0.1/sales' }),
  ).toThrow(/^(?!.*secret)DATABASE_URL must/s);
});
