import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';

import { needsConfirmation } from '@shelftally/data/currency/currencyRules';
import { LANGUAGES } from '@shelftally/data/i18n/languages';

import { RowGroup, ValueRow } from '@app/components';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useAppSelector } from '@app/redux/hooks';

import { selectCurrency } from '../selectors';

export function RegionSettings(): ReactElement {
  const { t, options } = useLocalizer();
  const navigation = useNavigation();
  const currency = useAppSelector(selectCurrency);
  return (
    <RowGroup>
      <ValueRow
        label={t('region.language.title')}
        value={LANGUAGES[options.language]?.name}
        onPress={() => navigation.navigate('Language')}
      />
      <ValueRow
        label={t('region.currency.title')}
        detail={
          needsConfirmation(currency)
            ? t('region.currency.notConfirmed')
            : undefined
        }
        value={currency?.code ?? t('region.currency.notSet')}
        onPress={() => navigation.navigate('Currency')}
      />
    </RowGroup>
  );
}
