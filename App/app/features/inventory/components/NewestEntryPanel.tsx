import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatAmount, formatNumber } from '@shelftally/data/format/numbers';

import { AppText } from '@app/components';
import { selectCatalog } from '@app/features/item-master/selectors';
import { useAppSelector, useFocusedSelector } from '@app/redux/hooks';

import { describeEntry } from '../describeEntry';
import { selectNewestEntry } from '../selectors';

/** A longer figure at full size would leave no width for the description. */
const MAX_LARGE_QUANTITY = 9999;

export function NewestEntryPanel(): ReactElement {
  const entry = useFocusedSelector(selectNewestEntry);
  const catalog = useAppSelector(selectCatalog);
  if (!entry) {
    return (
      <View style={styles.panel}>
        <AppText isCompact color="secondaryText">
          The last item counted shows here
        </AppText>
      </View>
    );
  }

  const { name, isUnknown, priceCents } = describeEntry(entry, catalog);
  const quantity = formatNumber(entry.quantity);
  return (
    <View
      accessible
      aria-label={`Newest entry: ${quantity} of ${name ?? entry.code}`}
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
            {priceCents !== null && (
              <AppText
                isCompact
                isFigure
                variant="footnote"
                style={styles.price}
              >
                {formatAmount(priceCents)}
              </AppText>
            )}
          </View>
        )}
      </View>
      <AppText
        isCompact
        isFigure
        variant={entry.quantity <= MAX_LARGE_QUANTITY ? 'display' : 'figure'}
      >
        {quantity}
      </AppText>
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
  description: { flex: 1, gap: 2 },
  details: { flexDirection: 'row', alignItems: 'baseline', gap: 8 },
  code: { flexShrink: 1 },
  price: { flexShrink: 0 },
});
