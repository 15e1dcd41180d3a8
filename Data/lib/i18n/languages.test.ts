import {
  addPseudoLanguage,
  PSEUDO_LANGUAGE,
  translateToPseudo,
} from '../../test/pseudoLanguage';
import {
  findPreferredLanguage,
  languageChoiceSchema,
  loadLanguage,
  translateLocalizer,
} from './languages';
import { createLocalizer } from './localizer';

addPseudoLanguage();

it.each([
  [['el-GR', 'en-US'], 'el'],
  [['zu-ZA', 'el', 'en-US'], 'el'],
  [['zu-ZA'], 'en'],
  [[], 'en'],
])('finds for %j the language %s', (languageTags, expectedLanguage) => {
  expect(findPreferredLanguage(languageTags)).toBe(expectedLanguage);
});

it.each(['zu', '', 'constructor', 5, undefined])(
  'reads the stored language %j as no choice',
  value => {
    expect(languageChoiceSchema.parse(value)).toBeNull();
  },
);

it('translates a localizer, and keeps its region and currency', async () => {
  const localizer = createLocalizer({
    ...(await loadLanguage('en')),
    locale: 'de-DE',
    currencyDecimals: 3,
  });
  const { t, formatPrice } = await translateLocalizer(
    localizer,
    PSEUDO_LANGUAGE,
  );
  expect(t('common.save')).toBe(translateToPseudo('Save'));
  expect(formatPrice(13_500)).toBe('1,350');
});
