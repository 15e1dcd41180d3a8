import type { ReactElement } from 'react';

import { getCurrencyRules } from '@shelftally/data/currency/currencyRules';
import { convertMinorUnits } from '@shelftally/data/valuation/money';

import { NoticeBanner, RowGroup, ScreenLayout } from '@app/components';
import { NotSavedBanner } from '@app/features/notices/components/NotSavedBanner';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import type { ScreenProps } from '@app/navigation/routes';
import { useAppSelector } from '@app/redux/hooks';

import { CustomPatternForm } from '../components/CustomPatternForm';
import { LegendRow } from '../components/LegendRow';
import { PresetList } from '../components/PresetList';
import { selectCurrency } from '../selectors';

export function LabelPatternsScreen({
  navigation,
}: ScreenProps<'LabelPatterns'>): ReactElement {
  const { t } = useLocalizer();
  const { labelDecimals } = getCurrencyRules(
    useAppSelector(selectCurrency),
    [],
  );
  return (
    <ScreenLayout
      title={t('settings.labelPatterns.title')}
      onBack={navigation.goBack}
    >
      <NotSavedBanner />
      <NoticeBanner
        level="info"
        title={t('settings.labelPatterns.introTitle')}
        message={t('settings.labelPatterns.intro')}
      />
      <PresetList />
      <CustomPatternForm />
      <RowGroup header={t('settings.labelPatterns.legend.header')}>
        <LegendRow
          symbol="2"
          meaning={t('settings.labelPatterns.legend.digit')}
        />
        <LegendRow
          symbol="I"
          meaning={t('settings.labelPatterns.legend.item')}
        />
        <LegendRow
          symbol="P"
          meaning={t('settings.labelPatterns.legend.price', {
            example: convertMinorUnits(749, labelDecimals),
          })}
        />
        <LegendRow
          symbol="W"
          meaning={t('settings.labelPatterns.legend.weight', { example: 1.25 })}
        />
        <LegendRow
          symbol="X"
          meaning={t('settings.labelPatterns.legend.ignored')}
        />
        <LegendRow
          symbol="C"
          meaning={t('settings.labelPatterns.legend.checkDigit')}
        />
      </RowGroup>
    </ScreenLayout>
  );
}
