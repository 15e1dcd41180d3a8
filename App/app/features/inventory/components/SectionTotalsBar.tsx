import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getPricedAmount } from '@shelftally/data/totals/totals';

import { AppText } from '@app/components';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useFocusedSelector } from '@app/redux/hooks';

import { selectCurrentSectionTotals } from '../selectors';

/** The most characters of both figures that fit a 360-point display at full size. */
const MAX_LARGE_FIGURE_LENGTH = 18;

export function SectionTotalsBar(): ReactElement {
  const { t, formatAmount, formatNumber } = useLocalizer();
  const totals = useFocusedSelector(selectCurrentSectionTotals);
  const quantity = formatNumber(totals.quantity);
  const amount = formatAmount(getPricedAmount(totals));
  const variant =
    quantity.length + amount.length > MAX_LARGE_FIGURE_LENGTH
      ? 'headline'
      : 'figure';
  return (
    <View
      accessible
      aria-label={t('inventory.panel.runningTotal', {
        count: totals.quantity,
        amount,
      })}
      style={styles.bar}
    >
      <View>
        <AppText isCompact variant="detail" color="secondaryText">
          {t('inventory.panel.sectionUnits')}
        </AppText>
        <AppText isCompact isFigure variant={variant}>
          {quantity}
        </AppText>
      </View>
      <View style={styles.amount}>
        <AppText isCompact variant="detail" color="secondaryText">
          {t('common.amount')}
        </AppText>
        <AppText isCompact isFigure adjustsFontSizeToFit variant={variant}>
          {amount}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
  },
  amount: { flex: 1, alignItems: 'flex-end' },
});
