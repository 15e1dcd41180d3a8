import { englishLocalizer } from '../i18n/englishLocalizer';
import { formatPairingAddress, parsePairingForm } from './pairingForm';

const FORM = { name: 'Ana', address: 'localhost', pin: '004217' };

it.each([8450, 9000])(
  'parses the address that it formats for port %i',
  port => {
    const address = formatPairingAddress({ host: 'localhost', port });
    expect(parsePairingForm({ ...FORM, address })).toEqual({
      name: 'Ana',
      host: 'localhost',
      port,
      pin: '004217',
    });
  },
);

it.each(['004 217', '００４２１７'])('reads the PIN %s', pin => {
  expect(parsePairingForm({ ...FORM, pin }).pin).toBe('004217');
});

it.each([
  ['name', '  ', 'Enter a name for this phone'],
  ['name', 'A'.repeat(41), 'A name can have up to 40 characters'],
  ['address', '', 'Enter a host name or an IP address, such as 192.168.1.20'],
  ['pin', '4217', 'Enter the 6 digits that the computer shows'],
])('rejects the %s "%s"', (field, text, expectedText) => {
  const { errors } = parsePairingForm({ ...FORM, [field]: text });
  expect(Object.keys(errors)).toEqual([field]);
  expect(englishLocalizer.formatText(errors[field])).toBe(expectedText);
});
