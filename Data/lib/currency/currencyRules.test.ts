import { createEntry, createItem, createMaster } from '../../test/factories';
import { runToCompletion } from '../batchJob';
import { englishLocalizer } from '../i18n/englishLocalizer';
import { createLocalizer } from '../i18n/localizer';
import { createMasterIndex } from '../item-master/masterIndex';
import { createCatalog } from '../valuation/catalog';
import { valueEntry } from '../valuation/valueEntry';
import {
  getCurrencyRules,
  needsConfirmation,
  validateLabelCurrency,
} from './currencyRules';
import { describeTotalChange } from './describeTotalChange';

const PRICE_PATTERN = '2IIIPPPP';
const ITEM_CODE = '21230000';
const LABEL = '21230749';

const createGuess = code => ({ code, isChosen: false });
const createChoice = code => ({ code, isChosen: true });

/** The first of `prices` is that of ITEM_CODE. */
function createCurrencyCatalog(currency, prices) {
  const master = createMaster(
    prices.map((price, index) =>
      createItem({
        code: index === 0 ? ITEM_CODE : `SKU-${index}`,
        unitPrice: Math.round(price * 10_000),
      }),
    ),
  );
  return createCatalog(
    createMasterIndex(master, [PRICE_PATTERN]),
    getCurrencyRules(currency, master.pages),
  );
}

function formatEntryAmount(currency, prices, quantity, code = ITEM_CODE) {
  const catalog = createCurrencyCatalog(currency, prices);
  const { formatAmount } = createLocalizer({
    ...englishLocalizer.options,
    ...catalog,
  });
  return formatAmount(valueEntry(catalog, { code, quantity }).retailAmount);
}

describe('a chosen currency', () => {
  it.each([
    ['JPY', 199, 0.5, '100'],
    ['EUR', 0.125, 100, '13.00'],
    ['KWD', 0.125, 100, '12.500'],
  ])('values in %s %d × %d as %s', (code, price, quantity, expectedText) => {
    expect(formatEntryAmount(createChoice(code), [price], quantity)).toBe(
      expectedText,
    );
  });

  it.each([
    ['JPY', '749'],
    ['EUR', '7.49'],
    ['KWD', '0.749'],
  ])("reads in %s a label's 0749 as %s", (code, expectedText) => {
    expect(formatEntryAmount(createChoice(code), [10], 1, LABEL)).toBe(
      expectedText,
    );
  });
});

describe('a guessed currency', () => {
  it.each([
    ['JPY', 2.49, 1, '2.49'],
    ['JPY', 2.5, 2, '5.00'],
    ['JPY', 199, 2, '398'],
    ['JPY', 3, 0.5, '1.50'],
    ['KWD', 1.35, 0.5, '0.675'],
    ['USD', 0.125, 100, '12.500'],
  ])('values under %s %d × %d as %s', (code, price, quantity, expectedText) => {
    expect(formatEntryAmount(createGuess(code), [price, price], quantity)).toBe(
      expectedText,
    );
  });

  it.each([
    ['JPY', '7.49'],
    ['KWD', '7.490'],
  ])("reads under %s a label's 0749 as %s", (code, expectedText) => {
    expect(formatEntryAmount(createGuess(code), [10], 1, LABEL)).toBe(
      expectedText,
    );
  });

  it.each([
    ['one odd price', [3.499, 2.49]],
    ['a few fuel prices', [3.499, 3.899, ...Array(50).fill(2.49)]],
    ['calculated prices', [3.499, 0.841, 2.0924, 1.6723]],
  ])('does not take %s for dinars', (_name, prices) => {
    expect(formatEntryAmount(createGuess('USD'), prices, 1)).toBe('3.50');
  });

  it.each([
    [createGuess('JPY'), PRICE_PATTERN, true],
    [createGuess('KWD'), PRICE_PATTERN, true],
    [createGuess('JPY'), '2IIIWWWW', false],
    [createGuess('EUR'), PRICE_PATTERN, false],
    [createChoice('JPY'), PRICE_PATTERN, false],
  ])(
    'with %j, the pattern %s needs a confirmation: %s',
    (currency, pattern, isExpected) => {
      expect(validateLabelCurrency(currency, [pattern]) !== null).toBe(
        isExpected,
      );
    },
  );
});

it.each([
  [3, '3.00'],
  [0.125, '0.125'],
])('values %d as %s with no currency', (price, expectedText) => {
  expect(formatEntryAmount(null, [price, price], 1)).toBe(expectedText);
});

describe('describeTotalChange', () => {
  function describeChoice(code, entry) {
    const catalog = createCurrencyCatalog(createGuess('USD'), [2.49]);
    const message = runToCompletion(
      describeTotalChange([[createEntry(entry)]], catalog, createChoice(code)),
    );
    return message && englishLocalizer.formatText(message);
  }

  it.each([
    ['JPY', ITEM_CODE, 'In JPY, the total changes from 24.90 to 20.00'],
    ['KWD', LABEL, 'In KWD, the total changes from 74.90 to 7.49'],
    ['KWD', ITEM_CODE, null],
    ['EUR', LABEL, null],
  ])('describes %s for ten of %s as %j', (currencyCode, code, expectedText) => {
    expect(describeChoice(currencyCode, { code, quantity: 10 })).toBe(
      expectedText,
    );
  });
});

it('rounds unrounded markups to cents when no currency is chosen', () => {
  expect(formatEntryAmount(null, [1344.534, 820.125, 12.345], 10)).toBe(
    '13,445.30',
  );
});

it.each([
  [createGuess('USD'), false],
  [createGuess('JPY'), true],
  [createChoice('JPY'), false],
])('needsConfirmation(%j) is %s', (currency, expectedResult) => {
  expect(needsConfirmation(currency)).toBe(expectedResult);
});
