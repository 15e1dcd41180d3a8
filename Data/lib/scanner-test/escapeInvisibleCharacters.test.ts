import { englishLocalizer } from '../i18n/englishLocalizer';
import { escapeInvisibleCharacters } from './escapeInvisibleCharacters';

describe('escapeInvisibleCharacters', () => {
  it.each([
    [' 12\t', '<Space>12<Tab>'],
    ['\u000212\u001d', '<02>12<1D>'],
    ['\u200b12', '<200B>12'],
    ['緑茶-é', '緑茶-é'],
  ])('formats %j as %s', (text, expectedText) => {
    expect(escapeInvisibleCharacters(text, englishLocalizer)).toBe(
      expectedText,
    );
  });
});
