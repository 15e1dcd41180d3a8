import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { parsePriceLineCode } from '@shelftally/data/valuation/priceLine';

import { AppText } from '@app/components';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useAppSelector, useFocusedSelector } from '@app/redux/hooks';

import { describeEntry, formatQuantity } from '../describeEntry';
import { selectCatalog, selectNewestEntry } from '../selectors';

/** A longer figure at full size would leave no width for the description. */
const MAX_LARGE_QUANTITY_LENGTH = 5;

export function NewestEntryPanel(): ReactElement {
  const entry = useFocusedSelector(selectNewestEntry);
  const catalog = useAppSelector(selectCatalog);
  const localizer = useLocalizer();
  const { t, formatNumber, formatPrice } = localizer;
  if (!entry) {
    return (
      <View style={styles.panel}>
        <AppText
          isCompact
          numberOfLines={2}
          color="secondaryText"
          style={styles.emptyText}
        >
          {t('inventory.panel.empty')}
        </AppText>
      </View>
    );
  }

  const { name, isUnknown, unit, unitPrice } = describeEntry(
    entry,
    catalog,
    localizer,
  );
  const quantity = formatNumber(entry.quantity);
  return (
    <View
      accessible
      aria-live="polite"
      aria-label={t('inventory.panel.newestEntry', {
        quantity: formatQuantity(entry.quantity, unit, localizer),
        name: name ?? entry.code,
      })}
      style={styles.panel}
    >
      <View style={styles.description}>
        <AppText
          isCompact
          numberOfLines={2}
          isCode={name === null}
          variant="title"
          color={isUnknown ? 'amber' : 'text'}
        >
          {name ?? entry.code}
        </AppText>
        {name !== null && (
          <View style={styles.details}>
            <AppText
              isCompact
              isCode
              variant="footnote"
              color="secondaryText"
              ellipsizeMode="middle"
              style={styles.code}
            >
              {entry.code}
            </AppText>
            {unitPrice !== null && !parsePriceLineCode(entry.code) && (
              <AppText
                isCompact
                isFigure
                variant="footnote"
                style={styles.price}
              >
                {formatPrice(unitPrice)}
              </AppText>
            )}
          </View>
        )}
      </View>
      <View style={styles.quantity}>
        <AppText
          isCompact
          isFigure
          variant={
            quantity.length <= MAX_LARGE_QUANTITY_LENGTH ? 'display' : 'figure'
          }
        >
          {quantity}
        </AppText>
        {unit !== null && (
          <AppText
            isCompact
            variant="headline"
            color="secondaryText"
            style={styles.unit}
          >
            {unit}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    paddingHorizontal: 12,
  },
  emptyText: { textAlign: 'center' },
  description: { flex: 1, gap: 2 },
  details: { flexDirection: 'row', alignItems: 'baseline', gap: 8 },
  code: { flexShrink: 1 },
  price: { flexShrink: 0 },
  quantity: { flexDirection: 'row', alignItems: 'baseline', gap: 4 },
  unit: { maxWidth: 64 },
});
