import fc from 'fast-check';

import { englishLocalizer } from '../i18n/englishLocalizer';
import { parseWifiAddress } from './parseWifiAddress';

const { formatText } = englishLocalizer;

describe('parseWifiAddress', () => {
  it.each([
    ['192.168.1.20', '192.168.1.20', null],
    ['Office-PC', 'Office-PC', null],
    ['office.local:9000', 'office.local', 9000],
    ['http://192.168.1.20:8450', '192.168.1.20', 8450],
    ['HTTP://office.local:9000/', 'office.local', 9000],
    ['http://office.local', 'office.local', null],
    ['::1', '[::1]', null],
    ['http://[::1]:9000/', '[::1]', 9000],
  ])('parses %s as host %s and port %s', (text, host, port) => {
    expect(parseWifiAddress(text)).toEqual({ host, port });
  });

  it.each([
    ['https://office.local', /http:\/\/ addresses only/],
    ['ftp://office.local', /http:\/\/ addresses only/],
    ['http://user:secret@office.local', /user name and password/],
    ['office.local/upload', /everything after/],
    ['office.local:9000?a=1', /everything after/],
    ['office.local#top', /everything after/],
    ['office.local:70000', /70000 is not a valid port/],
    ['office.local:0', /0 is not a valid port/],
  ])('names the unsupported part of %s', (text, expectedError) => {
    expect(formatText(parseWifiAddress(text).error)).toMatch(expectedError);
  });

  it.each([
    'office pc',
    '192.168.1',
    '192.168.1.300',
    '192.168.001.020',
    '192,168,1,20',
    '0x7f000001',
    '012345678905',
    'office..local',
    '-office',
    'office:',
    'office:port',
    ':9000',
    'http://',
    '[office]',
    '[::1',
    'office\\upload',
  ])('rejects %s as neither a host name nor an address', text => {
    expect(formatText(parseWifiAddress(text).error)).toMatch(
      /host name or an IP address/,
    );
  });

  it('accepts only hosts that a URL parser reads unchanged', () => {
    const unit = fc.constantFrom(...'ab019.-:/@ #\\', 'http://');
    fc.assert(
      fc.property(fc.string({ unit, maxLength: 6 }), text => {
        const { host } = parseWifiAddress(text);
        fc.pre(host !== undefined);
        expect(new URL(`http://${host}:8450/`).host).toBe(`${host}:8450`);
      }),
    );
  });
});
