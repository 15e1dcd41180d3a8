import {
  extractPairingText,
  formatPairingCode,
  hasPairingText,
  parsePairingCode,
  removePairingText,
} from './pairingCode';

const CODE = { host: '192.168.1.20', port: 8450, pin: '004217' };
const TEXT = 'JXKV192168001020008450004217JXKV';

it('formats the host, port and PIN as digits between two markers', () => {
  expect(formatPairingCode(CODE)).toBe(TEXT);
});

it.each(['laptop.local', '::1'])('formats no code for the host %s', host => {
  expect(formatPairingCode({ ...CODE, host })).toBeNull();
});

it.each([
  ['by itself', TEXT, ''],
  ['with Caps Lock on', TEXT.toLowerCase(), ''],
  ['after keys with no Enter', `*24${TEXT}`, '*24'],
  ['after a symbology identifier', `]C0${TEXT}`, ']C0'],
  ['before another scan', `${TEXT}012345678905`, '012345678905'],
  ['twice in one line', TEXT + TEXT, ''],
])('parses and removes a code %s', (_description, text, remainingText) => {
  expect(parsePairingCode(text)).toEqual(CODE);
  expect(removePairingText(text)).toBe(remainingText);
});

it('extracts a code from the text around it', () => {
  expect(extractPairingText(`Ana${TEXT}12`)).toBe(TEXT);
});

it('recognizes every part of an interrupted scan that holds a digit', () => {
  const parts = [...TEXT]
    .flatMap((_character, index) => [TEXT.slice(0, index), TEXT.slice(index)])
    .filter(part => /\d/.test(part));
  expect(parts.filter(part => !hasPairingText(part))).toEqual([]);
});

it.each([
  ['a dropped digit', TEXT.replace('168', '16')],
  ['an octet above 255', TEXT.replace('192', '292')],
  ['a port above 65535', TEXT.replace('008450', '084500')],
])('recognizes but does not parse a code with %s', (_description, text) => {
  expect(hasPairingText(text)).toBe(true);
  expect(parsePairingCode(text)).toBeNull();
});

it.each(['012345678905', 'JXKV', 'JXKV-12', 'AJXKV1B2', '/A1/S1'])(
  'does not take %s for a pairing code',
  text => {
    expect(hasPairingText(text)).toBe(false);
  },
);
