import type { ReactElement } from 'react';

import { RowGroup, ScreenLayout, ValueRow } from '@app/components';
import { NotSavedBanner } from '@app/features/notices/components/NotSavedBanner';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import type { ScreenProps } from '@app/navigation/routes';
import { useAppSelector } from '@app/redux/hooks';

import { SettingSwitchRow } from '../components/SettingSwitchRow';
import { selectSettings } from '../selectors';

/** The rules that most counts do not need. */
export function MoreRulesScreen({
  navigation,
}: ScreenProps<'MoreRules'>): ReactElement {
  const { t, formatNumber } = useLocalizer();
  const { departments, labelPatterns } = useAppSelector(selectSettings);
  return (
    <ScreenLayout
      title={t('settings.moreRules.title')}
      onBack={navigation.goBack}
    >
      <NotSavedBanner />
      <RowGroup
        footer={t('settings.moreRules.decimalsFooter', { example: 12.5 })}
      >
        <SettingSwitchRow name="allowDecimalQuantities" />
      </RowGroup>
      <RowGroup footer={t('settings.moreRules.departmentsFooter')}>
        <ValueRow
          label={t('departments.list.title')}
          value={
            departments.length === 0
              ? t('settings.moreRules.noDepartments')
              : formatNumber(departments.length)
          }
          onPress={() => navigation.navigate('Departments')}
        />
      </RowGroup>
      <RowGroup footer={t('settings.moreRules.labelsFooter')}>
        <ValueRow
          label={t('settings.labelPatterns.title')}
          value={
            labelPatterns.length === 0
              ? t('settings.moreRules.labelsOff')
              : t('settings.moreRules.patternCount', {
                  count: labelPatterns.length,
                })
          }
          onPress={() => navigation.navigate('LabelPatterns')}
        />
      </RowGroup>
    </ScreenLayout>
  );
}
