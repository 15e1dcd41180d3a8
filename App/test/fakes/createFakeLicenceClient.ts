/** One e-mail for each outcome of a token request. */
export const FAKE_EMAILS = {
  granted: 'buyer@example.test',
  noPurchase: 'nobody@example.test',
  boundToOtherDevice: 'bound@example.test',
  offline: 'offline@example.test',
  failed: 'failure@example.test',
};

export const FAKE_TOKEN = 'fake-token';

export function createFakeLicenceClient() {
  return {
    requestToken: jest.fn(async email => {
      const status =
        Object.keys(FAKE_EMAILS).find(key => FAKE_EMAILS[key] === email) ??
        'noPurchase';
      if (status === 'granted') return { status, token: FAKE_TOKEN };
      return status === 'offline' || status === 'failed'
        ? { status, cause: 'Simulated failure' }
        : { status };
    }),
  };
}
