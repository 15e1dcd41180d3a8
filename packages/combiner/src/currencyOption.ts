import { InvalidArgumentError, Option } from 'commander';

import type { Currency } from '@shelftally/data/currency/currency';
import { CURRENCY_CODES } from '@shelftally/data/currency/currencyList';
import { englishLocalizer } from '@shelftally/data/i18n/englishLocalizer';

const { t } = englishLocalizer;

export function createCurrencyOption(): Option {
  return new Option('--currency <code>', t('currencyCommands.help')).argParser(
    parseCurrency,
  );
}

function parseCurrency(text: string): Currency {
  const code = text.toUpperCase();
  if (!CURRENCY_CODES.includes(code)) {
    throw new InvalidArgumentError(t('currencyCommands.unknownCode'));
  }
  return { code, isChosen: true };
}
