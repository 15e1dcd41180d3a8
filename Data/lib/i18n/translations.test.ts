import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { LANGUAGES, loadLanguage } from './languages';
import englishTranslations, { en } from './translations/en';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const SAMPLE_COUNTS = [0.5, 1.5, ...Array(200).keys()];

/** Returns a `[dotted key, text]` pair for each text under `node`. */
function listTexts(node, prefix = '') {
  return Object.entries(node).flatMap(([name, child]) =>
    typeof child === 'string'
      ? [[prefix + name, child]]
      : listTexts(child, `${prefix}${name}.`),
  );
}

function formatPlaceholders(text = '') {
  return [...new Set(text.match(/\{\{.*?\}\}/g))].sort().join(' ');
}

const englishTexts = new Map(listTexts(englishTranslations));

/** Returns the English keys, with one key for each of `pluralCategories` in place of a plural. */
function expandEnglishKeys(pluralCategories) {
  return new Set(
    [...englishTexts.keys()].flatMap(key =>
      pluralCategories.map(category =>
        key.replace(PLURAL_SUFFIX, `_${category}`),
      ),
    ),
  );
}

describe.each(Object.keys(LANGUAGES))('language %s:', language => {
  const pluralRules = new Intl.PluralRules(language);
  let texts;

  beforeAll(async () => {
    texts = new Map(listTexts((await loadLanguage(language)).translations));
  });

  it('has every key of the English', () => {
    const categories = new Set(
      SAMPLE_COUNTS.map(count => pluralRules.select(count)),
    );
    const requiredKeys = expandEnglishKeys([...categories, 'other']);
    expect([...requiredKeys].filter(key => !texts.get(key))).toEqual([]);
  });

  it('has no key that the English lacks, and no plural form that it never selects', () => {
    const allowedKeys = expandEnglishKeys(
      pluralRules.resolvedOptions().pluralCategories,
    );
    expect([...texts.keys()].filter(key => !allowedKeys.has(key))).toEqual([]);
  });

  it('has the placeholders of the English', () => {
    // English can omit the count from `_one`, but French selects that form for 0 and 1.5 too.
    const isOneExact = pluralRules.select(0) !== 'one';
    const differences = [...texts].filter(([key, text]) => {
      const englishKeys = [key.replace(PLURAL_SUFFIX, '_other')];
      if (isOneExact && englishTexts.has(key)) englishKeys.push(key);
      return !englishKeys.some(
        englishKey =>
          formatPlaceholders(englishTexts.get(englishKey)) ===
          formatPlaceholders(text),
      );
    });
    expect(differences).toEqual([]);
  });

  it('has distinct sheet names that Excel accepts', () => {
    const names = [...texts].flatMap(([key, text]) =>
      key.startsWith('report.sheets.') ? text.toLowerCase() : [],
    );
    expect(names.filter(name => !/^[^:\\/?*[\]]{1,28}$/.test(name))).toEqual(
      [],
    );
    expect([...new Set(names)]).toEqual(names);
  });
});

function readShippedSource(...directories) {
  return directories
    .map(directory => path.resolve(__dirname, '../../..', directory))
    .flatMap(directory =>
      readdirSync(directory, { recursive: true })
        .filter(
          name =>
            /\.tsx?$/.test(name) &&
            !/\.test\.|(^|[\\/])(test|translations)[\\/]/.test(name),
        )
        .map(name => readFileSync(path.join(directory, name), 'utf8')),
    )
    .join('\n');
}

it('has no English key that the shipped source does not use', () => {
  // A key is a string literal, or a template in which each `${…}` stands for one name.
  const keyPatterns = Array.from(
    readShippedSource('App/app', 'Data/lib', 'packages/combiner/src').matchAll(
      /['"`](\w+\.(?:[\w.-]|\$\{[^}]+\})+)['"`]/g,
    ),
    ([, key]) =>
      key.replace(/\$\{[^}]+\}|\./g, part => (part === '.' ? '\\.' : '[^.]+')),
  );
  const usedKeyPattern = new RegExp(`^(${keyPatterns.join('|')})$`);
  const unusedKeys = listTexts(en)
    .map(([key]) => key.replace(PLURAL_SUFFIX, ''))
    .filter(key => !usedKeyPattern.test(key));
  expect(unusedKeys).toEqual([]);
});

it('has no static import that would load a catalog when the app or the page starts', () => {
  const source = readShippedSource(
    'App/app',
    'Data/lib',
    'packages/combiner/src/page',
  );
  // The one match is in englishLocalizer.ts, which only the commands and the server import.
  expect(
    source.match(/^import (?!type ).*\/(englishLocalizer|translations\/).*/gm),
  ).toEqual(["import { en } from './translations/en';"]);
});
