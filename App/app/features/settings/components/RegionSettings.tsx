import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';

import { describeCurrency } from '@shelftally/data/currency/describeCurrency';
import { LANGUAGES } from '@shelftally/data/i18n/languages';

import { RowGroup, ValueRow } from '@app/components';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useAppSelector } from '@app/redux/hooks';

import { selectCurrency } from '../selectors';

export function RegionSettings(): ReactElement {
  const { t, formatText, options } = useLocalizer();
  const navigation = useNavigation();
  const currency = useAppSelector(selectCurrency);
  return (
    <RowGroup header={t('region.header')}>
      <ValueRow
        label={t('region.language.title')}
        value={LANGUAGES[options.language]?.name}
        onPress={() => navigation.navigate('Language')}
      />
      <ValueRow
        label={t('region.currency.title')}
        value={formatText(describeCurrency(currency))}
        onPress={() => navigation.navigate('Currency')}
      />
    </RowGroup>
  );
}
