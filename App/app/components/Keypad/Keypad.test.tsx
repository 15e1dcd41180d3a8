import { render } from '@testing-library/react-native';

import { createLocalizer } from '@shelftally/data/i18n/localizer';
import { en } from '@shelftally/data/i18n/translations/en';

import { LocalizerContext } from '@app/i18n/LocalizerContext';

import { pressButton } from '../../../test/screenHelpers';
import { Keypad } from './Keypad';

async function pressKeys(labels, locale = 'en-US') {
  jest.useFakeTimers();
  let text = '';
  await render(
    <LocalizerContext
      value={createLocalizer({ language: 'en', translations: en, locale })}
    >
      <Keypad onCharacter={character => (text += character)} />
    </LocalizerContext>,
  );
  for (const label of labels) await pressButton(label);
  return text;
}

it('has every key of the counting commands', async () => {
  expect(await pressKeys('0123456789/*-+.')).toBe('0123456789/*-+.');
});

it("has the region's decimal separator beside the point", async () => {
  expect(await pressKeys('4,2.', 'de-DE')).toBe('4,2.');
});

it('has every letter', async () => {
  const alphabet = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
  expect(await pressKeys(['ABC', ...alphabet])).toBe(alphabet);
});

it('types lower case after Shift', async () => {
  expect(await pressKeys(['ABC', 'A', 'Shift', 'b', '123', '1'])).toBe('Ab1');
});
